import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import {
  buildFix,
  flushPromises,
  START_AT,
  startTracker,
} from "../../../tests/support/trackerHarness";

function listDueMinutes(app) {
  return app.phone
    .listScheduledNotifications()
    .map(({ dueAt }) => (dueAt - START_AT) / MINUTE_MS)
    .sort((a, b) => a - b);
}

const listTitles = (app) => app.listPhoneLog("notification").map(({ to }) => to);

async function startPlan(state = {}, overrides = {}) {
  const app = await startTracker({ state });
  return Object.assign(app, { tripId: await app.startTrip(overrides) });
}

it("schedules reminders before, at and after the ETA, and when the alert is due", async () => {
  const app = await startPlan();

  expect(listDueMinutes(app)).toEqual([45, 60, 70, 75]);
});

it("says who is texted and when, and offers the trip's actions", async () => {
  const app = await startPlan();

  expect(app.phone.listScheduledNotifications()[0]).toMatchObject({
    body: "Sam will get an overdue text at 12:15 unless you end your trip or add time.",
    hasTripActions: true,
  });
});

it("promises no alert for an unregistered plan", async () => {
  const app = await startPlan({ isConnected: false });

  await app.advanceTime(45 * MINUTE_MS);

  expect(app.listPhoneLog("notification")[0].text).toContain("Your plan isn’t registered");
});

it("warns that an unregistered plan raises an alert if it is registered late", async () => {
  const app = await startPlan({ isConnected: false });

  await app.advanceTime(75 * MINUTE_MS);

  expect(app.listPhoneLog("notification").at(-1).text).toContain(
    "If it gets through after 12:15, your contacts get an overdue text at once",
  );
});

it("schedules again the reminders that a wrong clock showed early", async () => {
  const app = await startPlan();

  app.clockErrorMs = 2 * HOUR_MS;
  await app.setPhoneState({ isConnected: false });
  await app.runLocationTask(MINUTE_MS, MINUTE_MS);
  app.clockErrorMs = 0;
  await app.runLocationTask(MINUTE_MS, MINUTE_MS);

  expect(listDueMinutes(app)).toEqual([45, 60, 70, 75]);
});

it("schedules nothing for a track-only trip", async () => {
  const app = await startPlan({}, { mode: "trackOnly" });

  expect(listDueMinutes(app)).toEqual([]);
});

it.each([
  ["an acknowledged ETA change", true],
  ["the local ETA until the plan is registered", false],
])("follows %s", async (_eta, isConnected) => {
  const app = await startPlan({ isConnected });

  await app.runAction("editTrip", { etaAt: START_AT + 2 * HOUR_MS });

  expect(listDueMinutes(app)).toEqual([105, 120, 130, 135]);
});

it("keeps the old times, and says why, while a new ETA is unsent", async () => {
  const app = await startPlan();
  await app.setPhoneState({ isConnected: false });

  await app.runAction("editTrip", { etaAt: START_AT + 2 * HOUR_MS });

  expect(listDueMinutes(app)).toEqual([45, 60, 70, 75]);
  expect(app.phone.listScheduledNotifications()[0].body).toContain("hasn’t got through");
});

it("skips a reminder that an earlier ETA puts in the past", async () => {
  const app = await startPlan();

  await app.runAction("editTrip", { etaAt: START_AT + 10 * MINUTE_MS });

  expect(listDueMinutes(app)).toEqual([10, 20, 25]);
  expect(listTitles(app)).toEqual([]);
});

it("cancels the reminders once End is acknowledged", async () => {
  const app = await startPlan();

  await app.runAction("endTrip");
  await app.advanceTime(2 * HOUR_MS);

  expect(listTitles(app)).toEqual([]);
});

it("cancels the other reminders after one could not be scheduled", async () => {
  const app = await startTracker();
  const { notifications } = app.phone.services;
  const { scheduleNotification } = notifications;
  notifications.scheduleNotification = (notification) =>
    notification.id.endsWith("atAlert")
      ? Promise.reject(new Error("Refused"))
      : scheduleNotification(notification);
  await app.startTrip();

  await app.runAction("endTrip");

  expect(listDueMinutes(app)).toEqual([]);
});

it("warns when End is still unsent after 2 minutes", async () => {
  const app = await startPlan();
  await app.setPhoneState({ isConnected: false });

  await app.runAction("endTrip");
  await app.advanceTime(2 * MINUTE_MS);

  expect(app.listPhoneLog("notification")).toMatchObject([
    {
      to: "The end of your trip hasn’t been sent",
      text: "Sam may still get an overdue text at 12:15. Find a signal or text them.",
    },
  ]);
});

it("shows each reminder once while the location task runs", async () => {
  const app = await startPlan();

  await app.runLocationTask(90 * MINUTE_MS, MINUTE_MS);

  expect(listTitles(app)).toEqual([
    "Your ETA is in 15 minutes",
    "You’re due now",
    "You’re 10 minutes past your ETA",
    "You’re overdue",
  ]);
});

it("shows a reminder from the location task in place of a late alarm", async () => {
  const app = await startPlan({ os: "android" });

  // Setting the time directly runs no timer, like an alarm that the OS defers.
  app.now += 46 * MINUTE_MS;
  await app.phone.deliverFixes();

  expect(listTitles(app)).toEqual(["Your ETA is in 15 minutes"]);
  expect(listDueMinutes(app)).toEqual([60, 70, 75]);
});

it("prompts once to end the trip on arrival between two reports", async () => {
  const app = await startPlan({}, { intervalSec: 1800 });
  await app.advanceTime(20 * MINUTE_MS);

  await app.setPhoneState({ position: buildFix(app.now, { lat: 50.766, lon: -1.297 }) });
  await app.runLocationTask(3 * MINUTE_MS, MINUTE_MS);
  await app.restartApp();

  expect(app.getState().activeTrip.hasArrived).toBe(true);
  expect(listTitles(app)).toEqual(["Arrived? End your trip"]);
});

it("tells the skipper when the server refuses the plan", async () => {
  const app = await startPlan({ isConnected: false });
  app.network.refuseOnce("registerTrip", "registrationIncomplete");

  await app.setPhoneState({ isConnected: true });

  expect(listTitles(app)).toEqual(["Your plan wasn’t accepted"]);
});

it("shows a push once, though responses repeat it and the app restarts", async () => {
  const app = await startPlan();
  const pushMessage = { id: "alert-1", tripId: app.tripId, title: "Overdue", body: "Sam knows" };
  Object.assign(app.server.trips.get(app.tripId), { status: "overdue", pushMessage });

  app.phone.deliverPush(pushMessage);
  await flushPromises();
  await app.restartApp();

  expect(listTitles(app)).toEqual(["Overdue"]);
});
