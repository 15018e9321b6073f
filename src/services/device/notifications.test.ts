import * as Notifications from "expo-notifications";

import { createNotificationService } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = {
  id: "eta",
  tripId: "trip",
  title: "Due",
  body: "Due now",
  delayMs: 400,
  hasTripActions: true,
};

it("schedules a time-sensitive notification at least one second ahead", async () => {
  await createNotificationService().scheduleNotification(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "eta",
    content: { interruptionLevel: "timeSensitive" },
    trigger: { seconds: 1 },
  });
});

it("dismisses the displayed notification whose id is scheduled again", async () => {
  await createNotificationService().scheduleNotification({ ...REMINDER, id: "displayed" });

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("displayed");
});

it("opens the app for every action", async () => {
  await createNotificationService().scheduleNotification(REMINDER);

  const [, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(actions.map(({ options }) => options.opensAppToForeground)).toEqual([true, true, true]);
});

it("reports the response that launched the app only once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "extend1Hour",
    notification: { request: { content: { data: { tripId: "trip" } } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const service = createNotificationService();
  const listener = jest.fn();

  service.onResponse(listener);
  service.onResponse(listener);

  expect(listener.mock.calls).toEqual([[{ action: "extend1Hour", tripId: "trip" }]]);
});
