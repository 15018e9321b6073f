import type { LogEntry } from "./logEntry";
import type { AuthService } from "../api/auth/authService";
import type { PushMessage } from "../domain/push";

/** The app's half of the fake push: it picks the signed-in user's pushes out of the server's log. */
export function createPushFeed(auth: AuthService, deliverPush: (message: PushMessage) => void) {
  const deliveredIds = new Set<string>();
  let userId: string | undefined;
  auth.onUserChanged((user) => {
    userId = user?.id;
  });

  return {
    deliverNewPushes(log: LogEntry[]): void {
      for (const { to, pushMessage } of log) {
        if (!pushMessage || to !== userId || deliveredIds.has(pushMessage.id)) continue;
        deliveredIds.add(pushMessage.id);
        deliverPush(pushMessage);
      }
    },
  };
}
