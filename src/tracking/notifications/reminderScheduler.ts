import { Mutex } from "async-mutex";
import { shallow } from "zustand/vanilla/shallow";

import { listReminders, type Reminder } from "./reminders";
import type { IssuedReminder } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

/** Keeps the OS's notifications equal to the trips' reminders. Its methods never reject. */
export function createReminderScheduler(context: AccountContext) {
  const { tripStore, notifications, clock, crashReports } = context;
  const mutex = new Mutex();

  async function issueReminder({ dueAt, ...notification }: Reminder): Promise<IssuedReminder> {
    const delayMs = dueAt === null ? 0 : Math.max(0, dueAt - clock.now());
    // One failure must not leave the others unrecorded, or they would never be cancelled.
    await notifications
      .scheduleNotification({ ...notification, delayMs })
      .catch(crashReports.captureError);
    return { id: notification.id, dueAt, body: notification.body, isShown: delayMs === 0 };
  }

  /** Returns `issued` itself if it is up to date, and null if the reminder is not to be shown. */
  async function updateReminder(
    reminder: Reminder,
    issued: IssuedReminder | undefined,
    shouldReissue: boolean,
  ): Promise<IssuedReminder | null> {
    if (reminder.dueAt !== null && reminder.dueAt > clock.now()) {
      // `isShown` is true here only if a clock that was ahead showed the reminder early.
      const isUpToDate = issued?.body === reminder.body && !issued.isShown && !shouldReissue;
      return isUpToDate ? issued : issueReminder(reminder);
    }
    if (issued?.isShown) return issued;
    if (reminder.dueAt === null) return issueReminder(reminder);

    // Its time had already passed when this ETA was set.
    if (!issued) return null;
    // Android can run an alarm an hour late.
    const isLate = await notifications.isScheduled(reminder.id);
    return isLate ? issueReminder(reminder) : { ...issued, isShown: true };
  }

  async function reconcileReminders(shouldReissue: boolean): Promise<void> {
    const { trips, issuedReminders: previousReminders } = tripStore.getState();
    const issuedReminders: IssuedReminder[] = [];
    for (const reminder of trips.flatMap((trip) => listReminders(trip, clock.now()))) {
      const previous = previousReminders.find(
        ({ id, dueAt }) => id === reminder.id && dueAt === reminder.dueAt,
      );
      const issued = await updateReminder(reminder, previous, shouldReissue);
      if (issued) issuedReminders.push(issued);
    }
    for (const previous of previousReminders) {
      if (!issuedReminders.some(({ id }) => id === previous.id))
        await notifications.cancelNotification(previous.id);
    }
    if (!shallow(issuedReminders, previousReminders))
      await tripStore.applyUpdate((state) => ({ ...state, issuedReminders }));
  }

  function runExclusive(shouldReissue: boolean): Promise<void> {
    return mutex
      .runExclusive(() => reconcileReminders(shouldReissue))
      .catch(crashReports.captureError);
  }

  return {
    updateReminders: () => runExclusive(false),
    /** For when the OS may have dropped or mistimed them: a force stop, a permission or clock change. */
    reissueReminders: () => runExclusive(true),
  };
}
