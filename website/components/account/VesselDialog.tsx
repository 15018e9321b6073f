import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { EditorDialog } from "./EditorDialog";
import { deleteVessel } from "../../../api/vessels/deleteVessel";
import { saveVessel } from "../../../api/vessels/saveVessel";
import { toVesselFormValues, vesselFormSchema } from "../../../domain/account/forms/vesselForm";
import { type Vessel, VESSEL_TYPE_LABELS } from "../../../domain/account/vessel";
import { getBeaconRegisterUrl } from "../../../domain/country";
import { ChipField } from "../common/ChipField";
import { TextField } from "../common/TextField";

const IDENTIFIER_PROPS = { autoComplete: "off", autoCapitalize: "characters", spellCheck: false };

type Props = { vessel?: Vessel; country: string; onClose(): void };

export function VesselDialog({ vessel, country, onClose }: Props) {
  const [newId] = useState(() => crypto.randomUUID());
  const form = useForm({
    resolver: zodResolver(vesselFormSchema),
    defaultValues: toVesselFormValues(vessel, newId),
  });

  return (
    <EditorDialog
      title={vessel ? "Edit vessel" : "New vessel"}
      form={form}
      endpoint={saveVessel}
      onClose={onClose}
      deletion={vessel && { label: "Delete vessel", record: vessel, endpoint: deleteVessel }}
    >
      <TextField name="name" label="Name" autoComplete="off" autoCapitalize="words" />
      <ChipField name="type" label="Type" labelsByValue={VESSEL_TYPE_LABELS} />
      <div className="field-pair">
        <TextField name="lengthM" label="Length in metres" inputMode="decimal" autoComplete="off" />
        <TextField name="hullColour" label="Hull colour" autoComplete="off" />
      </div>
      <h3>If you have them</h3>
      <div className="field-pair">
        <TextField name="sailNumber" label="Sail number" {...IDENTIFIER_PROPS} />
        <TextField name="callSign" label="Call sign" {...IDENTIFIER_PROPS} />
      </div>
      <TextField
        name="mmsi"
        label="MMSI"
        hint="The 9 digits on your radio licence."
        inputMode="numeric"
        {...IDENTIFIER_PROPS}
      />
      <TextField
        name="beaconHexId"
        label="Beacon ID"
        hint={
          <>
            The 15 characters on your EPIRB or PLB.{" "}
            <a href={getBeaconRegisterUrl(country)} target="_blank" rel="noreferrer">
              Register your beacon
            </a>
          </>
        }
        {...IDENTIFIER_PROPS}
      />
    </EditorDialog>
  );
}
