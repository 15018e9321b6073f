import { describeErrorCode } from "../../../api/describeError";
import { summariseVessel } from "../../../domain/account/vessel";
import { LIMITS } from "../../../domain/limits";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { useAccount } from "../../hooks/account/useAccount";
import type { ScreenProps } from "../../navigation/types";

export function VesselsScreen({ navigation }: ScreenProps<"Vessels">) {
  const { vessels } = useAccount();

  return (
    <Screen
      header={<ScreenHeader title="Vessels" />}
      footer={
        vessels.length < LIMITS.vessels ? (
          <Button
            icon="add"
            label="Add a vessel"
            onPress={() => navigation.navigate("VesselEdit", {})}
          />
        ) : (
          <Notice
            tone="primary"
            title="Your list is full"
            message={describeErrorCode("vesselLimitReached")}
          />
        )
      }
    >
      {vessels.length === 0 ? (
        <EmptyState
          illustration="sailboat"
          title="No vessels"
          message="Add your boat, kayak or board before you start a trip."
        />
      ) : (
        <ListCard>
          {vessels.map((vessel) => (
            <ListRow
              key={vessel.id}
              icon="boat"
              title={vessel.name}
              subtitle={summariseVessel(vessel)}
              onPress={() => navigation.navigate("VesselEdit", { vesselId: vessel.id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
