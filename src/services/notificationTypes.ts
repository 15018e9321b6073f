export type NotificationAction = "open" | "extend30Min" | "extend1Hour" | "endTrip";

export type LocalNotification = {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  tripId: string;
  title: string;
  body: string;
  /** A delay, not an instant, because the phone's clock may be wrong. 0 shows it now. */
  delayMs: number;
  /** Adds the "+30 min", "+1 hour" and "End trip" buttons. */
  hasTripActions: boolean;
};

export type NotificationResponse = { action: NotificationAction; tripId: string };

export type NotificationService = {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** True until the OS has shown the notification. */
  isScheduled(id: string): Promise<boolean>;
  /** Cancels the notification if it is scheduled, and dismisses it if it is showing. */
  cancelNotification(id: string): Promise<void>;
  /** Also reports, once, the response that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
};
