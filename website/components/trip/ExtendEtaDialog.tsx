import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import {
  createExtensionFormSchema,
  CUSTOM_EXTENSION,
  DEFAULT_EXTENSION_VALUES,
  EXTENSION_LABELS,
} from "./extensionForm";
import { formatZonedTime } from "../../../domain/format/zonedTime";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { useSetEta } from "../../hooks/useActiveTrip";
import { useServerTime } from "../../hooks/useServerTime";
import { Button } from "../common/Button";
import { ChipField } from "../common/ChipField";
import { Dialog } from "../common/Dialog";
import { ErrorNotice } from "../common/ErrorNotice";
import { Form } from "../common/Form";
import { Notice } from "../common/Notice";
import { TextField } from "../common/TextField";

type Props = { trip: SailPlanTrip; onClose(): void };

export function ExtendEtaDialog({ trip, onClose }: Props) {
  const now = useServerTime();
  const setEta = useSetEta();
  // Fixed at opening, so that a retry after a lost response does not extend twice.
  const [initialEtaAt] = useState(trip.etaAt);
  const schema = createExtensionFormSchema(initialEtaAt, now);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: DEFAULT_EXTENSION_VALUES });
  const values = useWatch({ control: form.control });
  const newEtaAt = schema.safeParse(values).data?.etaAt;

  function handleSubmit({ etaAt }: { etaAt: number }) {
    setEta.mutate(
      { tripId: trip.id, etaAt },
      {
        onSuccess({ trip: savedTrip }) {
          if (savedTrip.mode === "sailPlan" && savedTrip.etaAt === etaAt) onClose();
        },
      },
    );
  }

  return (
    <Dialog title="Extend ETA" onClose={onClose}>
      <Form form={form} onSubmit={handleSubmit}>
        <ChipField name="choice" label="How much longer?" labelsByValue={EXTENSION_LABELS} />
        {values.choice === CUSTOM_EXTENSION && (
          <TextField name="hours" label="Hours" inputMode="decimal" autoComplete="off" />
        )}
        {newEtaAt && (
          <div role="status">
            <p className="caption">New ETA</p>
            <p className="readout">{formatZonedTime(newEtaAt, trip.timeZone, now)}</p>
          </div>
        )}
        <ErrorNotice title="Your new ETA isn’t confirmed" error={setEta.error} />
        {setEta.isSuccess && (
          <Notice tone="warning" title="Another device changed the ETA">
            It stands at {formatZonedTime(trip.etaAt, trip.timeZone, now)}. Save again to replace
            it.
          </Notice>
        )}
        <Button label="Save new ETA" isLoading={setEta.isPending} />
      </Form>
    </Dialog>
  );
}
