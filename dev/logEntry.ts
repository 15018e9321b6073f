import type { PushMessage } from "../domain/push";

/** Something that would have left the phone or the server. `text` and `push` come from the server. */
export type LogEntry = {
  kind:
    | "text"
    | "push"
    | "composer"
    | "call"
    | "link"
    | "share"
    | "notification"
    | "haptic"
    | "review"
    | "error";
  to: string;
  text: string;
  /** Real time, for ordering. */
  loggedAt: number;
  pushMessage?: PushMessage;
};
