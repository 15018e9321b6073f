import { EventLog } from "./EventLog";
import { PhoneControls } from "./PhoneControls";
import { TripControls } from "./TripControls";
import type { Tracker } from "../../../src/tracking/trackerTypes";
import { FUNCTIONS_URL } from "../../config";
import { SEED_LOGIN } from "../../seed/login";
import type { Simulator } from "../../simulator";

type Props = { simulator: Simulator; tracker: Tracker };

export function SimulatorPanel({ simulator, tracker }: Props) {
  return (
    <>
      <section>
        <h2>Simulator</h2>
        <span>
          Sign in as <code>{SEED_LOGIN.email}</code> with <code>{SEED_LOGIN.password}</code>
        </span>
        <a href={`${FUNCTIONS_URL}/website/`} target="_blank">
          Website
        </a>
      </section>
      <TripControls simulator={simulator} tracker={tracker} />
      <PhoneControls store={simulator.phone.store} />
      <EventLog simulator={simulator} />
    </>
  );
}
