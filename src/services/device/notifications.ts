import * as Notifications from "expo-notifications";

import type {
  NotificationAction,
  NotificationResponse,
  NotificationService,
} from "../notificationTypes";

const CHANNEL_ID = "trip";
const CATEGORY_ID = "tripActions";

const TRIP_ACTIONS: { identifier: NotificationAction; buttonTitle: string }[] = [
  { identifier: "extend30Min", buttonTitle: "+30 min" },
  { identifier: "extend1Hour", buttonTitle: "+1 hour" },
  { identifier: "endTrip", buttonTitle: "End trip" },
];

/** Both calls are idempotent. Android shows no permission prompt until a channel exists. */
async function registerChannelAndActions(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "ETA reminders and overdue alerts",
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
  });
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    // An action that does not open the app is lost when the app has been killed.
    TRIP_ACTIONS.map((action) => ({ ...action, options: { opensAppToForeground: true } })),
  );
}

function toResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    action:
      TRIP_ACTIONS.find(({ identifier }) => identifier === actionIdentifier)?.identifier ?? "open",
    tripId: String(notification.request.content.data?.tripId),
  };
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await registerChannelAndActions();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async scheduleNotification({ id, tripId, title, body, delayMs, hasTripActions }) {
      await registerChannelAndActions();
      // Showing a notification now does not replace a scheduled one with its id.
      await Notifications.cancelScheduledNotificationAsync(id);
      // Nor does scheduling one remove a displayed one, whose text names the previous ETA.
      if (delayMs > 0) await Notifications.dismissNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { tripId },
          sound: true,
          interruptionLevel: "timeSensitive",
          ...(hasTripActions && { categoryIdentifier: CATEGORY_ID }),
        },
        trigger:
          delayMs > 0
            ? {
                type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
                seconds: Math.ceil(delayMs / 1000),
                channelId: CHANNEL_ID,
              }
            : { channelId: CHANNEL_ID },
      });
    },
    async isScheduled(id) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === id);
    },
    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    onResponse(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would extend the ETA a second time.
        Notifications.clearLastNotificationResponse();
        listener(toResponse(response));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
