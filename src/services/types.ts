import type { ServiceComponents } from "./componentTypes";
import type { LocationService } from "./locationTypes";
import type { NotificationService } from "./notificationTypes";
import type { AuthService } from "../../api/auth/authService";
import type { HttpAdapter } from "../../api/client";
import type { PushService } from "../../domain/push";

type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export type StorageService = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export type SecureStorageService = Pick<StorageService, "getItem" | "setItem" | "removeItem">;

export type ClockService = {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
};

export type NetworkService = {
  /** Connectivity triggers a retry. It never blocks a request, since the OS can be wrong. */
  onConnectivityChanged(listener: (isConnected: boolean) => void): Unsubscribe;
  httpAdapter: HttpAdapter;
};

type SmsService = {
  /** Settles when the composer closes, and rejects if it cannot open. Android gives `unknown`. */
  openComposer(phoneNumbers: string[], text: string): Promise<"sent" | "cancelled" | "unknown">;
};

type LinkingService = {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
};

type HapticsService = { playFeedback(kind: "selection" | "success" | "warning"): void };

type BatteryService = {
  /** Null when the OS does not know. */
  getLevelPercent(): Promise<number | null>;
  /** True on Android unless the user exempted the app from battery optimisation. */
  isOptimisationEnabled(): Promise<boolean>;
};

export type SharingService = {
  shareText(text: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
};

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** System alerts. */
export type DialogService = {
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
};

type StoreReviewService = {
  /** Shows the OS's in-app stars if the OS agrees to. Not for a button. */
  requestReview(): Promise<void>;
  openStorePage(): Promise<void>;
};

export type CrashReportService = { captureError(error: unknown): void };

export type PlatformService = {
  os: "ios" | "android";
  createId(): string;
  getTimeZone(): string;
  /** ISO 3166-1 alpha-2, from the device's region setting. */
  getCountry(): string;
  isInForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
};

/** Everything that the app needs from the phone and from hosted services. An entry point creates it. */
export type Services = {
  functionsUrl: string;
  auth: AuthService;
  battery: BatteryService;
  clock: ClockService;
  components: ServiceComponents;
  crashReports: CrashReportService;
  dialogs: DialogService;
  haptics: HapticsService;
  linking: LinkingService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  platform: PlatformService;
  push: Pick<PushService, "register" | "onMessage">;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  sms: SmsService;
  storage: StorageService;
  storeReview: StoreReviewService;
};
