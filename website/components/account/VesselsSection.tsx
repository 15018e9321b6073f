import { add, boat, createOutline } from "ionicons/icons";

import type { EditorTarget } from "./AccountEditor";
import { describeErrorCode } from "../../../api/describeError";
import { describeVessel, type Vessel } from "../../../domain/account/vessel";
import { LIMITS } from "../../../domain/limits";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";

type Props = { vessels: Vessel[]; onEdit(target: EditorTarget): void };

export function VesselsSection({ vessels, onEdit }: Props) {
  return (
    <Section title="Vessels">
      {vessels.length === 0 && (
        <EmptyState illustration="sailboat">
          <p className="secondary muted">
            Describe your vessel, so searchers know what to look for.
          </p>
        </EmptyState>
      )}
      <ul className="rows">
        {vessels.map((vessel) => (
          <ListRow
            key={vessel.id}
            icon={boat}
            title={vessel.name}
            subtitle={describeVessel(vessel)}
          >
            <IconButton
              icon={createOutline}
              label={`Edit ${vessel.name}`}
              onClick={() => onEdit({ kind: "vessel", vessel })}
            />
          </ListRow>
        ))}
      </ul>
      {vessels.length < LIMITS.vessels ? (
        <Button
          variant="tinted"
          icon={add}
          label="Add vessel"
          onClick={() => onEdit({ kind: "vessel" })}
        />
      ) : (
        <p className="secondary muted">{describeErrorCode("vesselLimitReached")}</p>
      )}
    </Section>
  );
}
