import { add, boat, checkmark, people, person } from "ionicons/icons";
import { useState } from "react";

import type { EditorTarget } from "./AccountEditor";
import type { Account } from "../../../domain/account/account";
import { listRegistrationSteps } from "../../../domain/account/registrationSteps";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";

const STEP_ICONS = { profile: person, vessel: boat, contact: people };

type Props = { account: Account; onEdit(target: EditorTarget): void };

export function RegistrationProgress({ account, onEdit }: Props) {
  const steps = listRegistrationSteps(account);
  const missingSteps = steps.filter(({ isComplete }) => !isComplete);
  const [nextStep] = missingSteps;
  const [wasCompleteAtSignIn] = useState(!nextStep);

  if (!nextStep) {
    return wasCompleteAtSignIn ? null : (
      <Notice tone="success" title="Registration complete">
        Go back to the Shoreward app to plan your first trip.
      </Notice>
    );
  }

  return (
    <section className="card stack" aria-label="Registration">
      <div>
        <h2>Finish registering</h2>
        <p className="secondary muted" role="status">
          {steps.length - missingSteps.length} of {steps.length} done. You need them all to start a
          trip.
        </p>
        <ol className="rows">
          {steps.map(({ id, title, description, isComplete }) => (
            <ListRow
              key={id}
              icon={isComplete ? checkmark : STEP_ICONS[id]}
              tone={isComplete ? "success" : "primary"}
              title={title}
              subtitle={isComplete ? `Done · ${description}` : description}
            />
          ))}
        </ol>
      </div>
      <Button
        icon={add}
        label={`Add ${nextStep.title.toLowerCase()}`}
        onClick={() => onEdit({ kind: nextStep.id })}
      />
    </section>
  );
}
