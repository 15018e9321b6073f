import { useNavigation } from "@react-navigation/native";

import { formatTime } from "../../../domain/format/localTime";
import { formatFirstNames } from "../../../domain/format/words";
import type { PlanError } from "../../../domain/plan/resolvePlan";
import { getEarlyEtaWarning, type Schedule } from "../../../domain/plan/schedule";
import { calculateAlertAt } from "../../../domain/trip/eta";
import { useAccount } from "../../hooks/account/useAccount";
import { Notice } from "../common/Notice";

type Props = { schedule: Schedule | null; error: PlanError | null; now: number };

const ERROR_REMEDIES = {
  vessel: { title: "Which boat are you taking?", label: "Choose a vessel", screen: "PlanDetails" },
  route: { title: "Your route isn’t finished", label: "Set the route", screen: "PlanRoute" },
  eta: { title: "Check your ETA", label: "Change the ETA", screen: "PlanEta" },
} as const;

/** Says what prevents Start, or else who is texted and when. */
export function SummaryNotice({ schedule, error, now }: Props) {
  const navigation = useNavigation();
  const { contacts } = useAccount();

  if (error) {
    const { title, label, screen } = ERROR_REMEDIES[error.field];
    const action = { label, onPress: () => navigation.navigate(screen) };
    return <Notice tone="warning" title={title} message={error.message} actions={[action]} />;
  }
  if (!schedule) return null;

  const recipientsText = `${formatFirstNames(contacts)} ${contacts.length === 1 ? "gets" : "get"}`;
  const alertTime = formatTime(calculateAlertAt(schedule.etaAt), now);
  const message = `Once this plan is registered, which needs a signal, ${recipientsText} a text at ${alertTime} unless you end the trip.`;
  const warning = getEarlyEtaWarning(schedule, now);

  return warning ? (
    <Notice tone="warning" title="Your ETA looks too early" message={`${message} ${warning}`} />
  ) : (
    <Notice tone="primary" icon="chatbubble-ellipses" title="If you’re late" message={message} />
  );
}
