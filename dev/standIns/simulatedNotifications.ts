import { createEmitter } from "./emitter";
import { appendPhoneLog, type PhoneStore } from "./phoneState";
import type {
  LocalNotification,
  NotificationResponse,
  NotificationService,
} from "../../src/services/notificationTypes";
import type { ClockService } from "../../src/services/types";

type ScheduledNotification = LocalNotification & { dueAt: number; cancelTimer(): void };

export function createSimulatedNotifications(store: PhoneStore, clock: ClockService) {
  const scheduled = new Map<string, ScheduledNotification>();
  const responses = createEmitter<NotificationResponse>();
  const hasPermission = async () => store.getState().hasNotificationPermission;

  function cancelNotification(id: string): void {
    scheduled.get(id)?.cancelTimer();
    scheduled.delete(id);
  }

  function showNotification({ id, title, body }: LocalNotification): void {
    scheduled.delete(id);
    if (store.getState().hasNotificationPermission)
      appendPhoneLog(store, "notification", title, body);
  }

  const service: NotificationService = {
    hasPermission,
    requestPermission: hasPermission,
    async scheduleNotification(notification) {
      const { id, delayMs } = notification;
      cancelNotification(id);
      if (delayMs === 0) return showNotification(notification);
      const cancelTimer = clock.setTimer(() => showNotification(notification), delayMs);
      scheduled.set(id, { ...notification, dueAt: clock.now() + delayMs, cancelTimer });
    },
    isScheduled: async (id) => scheduled.has(id),
    cancelNotification: async (id) => cancelNotification(id),
    onResponse: responses.subscribe,
  };

  return { service, listScheduled: () => [...scheduled.values()], emitResponse: responses.emit };
}
