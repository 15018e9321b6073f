import { GRACE_PERIOD_MS } from "../../../domain/trip/eta";
import { MINUTE_MS } from "../../../domain/units";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { DataCredits } from "../../components/profile/DataCredits";
import { SafetyLimits } from "../../components/profile/SafetyLimits";
import { Section } from "../../components/profile/Section";

export function SafetyInformationScreen() {
  return (
    <Screen header={<ScreenHeader title="Safety and credits" />}>
      <SafetyLimits />
      <Section title="How alerts work">
        <ListCard>
          <ListRow
            icon="shield-checkmark"
            title="Check that your plan is registered"
            subtitle="That needs a signal. From then on, the alert no longer depends on your phone."
          />
          <ListRow
            icon="time"
            title="End your trip or extend the ETA"
            subtitle={`Otherwise your contacts get a text ${GRACE_PERIOD_MS / MINUTE_MS} minutes after it. If your phone dies, use the website from another.`}
          />
          <ListRow
            icon="navigate"
            title="Track only never alerts anyone"
            subtitle="It records your position and nothing more."
          />
          <ListRow
            icon="battery-half"
            title="GPS drains the battery"
            subtitle="Tracking runs in the background. Take a power bank on a long trip."
          />
        </ListCard>
      </Section>
      <DataCredits />
    </Screen>
  );
}
