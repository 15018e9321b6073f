import { type AxiosAdapter, getAdapter } from "axios";

import type { AuthService } from "../../api/auth/authService";
import type { PushMessage } from "../../domain/push";
import type { ServiceComponents } from "../../src/services/componentTypes";
import type { Services, StorageService } from "../../src/services/types";
import { FUNCTIONS_URL } from "../config";
import { type AdjustableClock, createAdjustableClock } from "./adjustableClock";
import { createEmitter } from "./emitter";
import { createLoggingServices } from "./loggingServices";
import { createMemoryStorage } from "./memoryStorage";
import { createPhoneStore, type PhoneState } from "./phoneState";
import { createSimulatedLocation } from "./simulatedLocation";
import { applyAirplaneMode, createSimulatedNetwork } from "./simulatedNetwork";
import { createSimulatedNotifications } from "./simulatedNotifications";

export type PhoneOptions = {
  auth: AuthService;
  state?: Partial<PhoneState>;
  clock?: AdjustableClock;
  storage?: StorageService;
  components?: ServiceComponents;
  functionsUrl?: string;
  httpAdapter?: AxiosAdapter;
};

const renderNothing = () => null;
const HEADLESS_COMPONENTS = {
  MapView: renderNothing,
  MapMarker: renderNothing,
  MapLine: renderNothing,
  TimePicker: renderNothing,
  SheetTextInput: renderNothing,
};

/** Returns a stand-in for every service, with the controls that the preview and the tests use. */
export function createSimulatedPhone({
  auth,
  state = {},
  clock = createAdjustableClock(),
  storage = createMemoryStorage(),
  components = HEADLESS_COMPONENTS,
  functionsUrl = FUNCTIONS_URL,
  httpAdapter = getAdapter("fetch"),
}: PhoneOptions) {
  const store = createPhoneStore(state);
  const location = createSimulatedLocation(store, clock);
  const notifications = createSimulatedNotifications(store, clock);
  const pushMessages = createEmitter<PushMessage>();

  const services: Services = {
    ...createLoggingServices(store),
    functionsUrl,
    auth: applyAirplaneMode(store, auth),
    battery: {
      getLevelPercent: async () => store.getState().batteryPercent,
      isOptimisationEnabled: async () => store.getState().os === "android",
    },
    clock,
    components,
    location: location.service,
    network: createSimulatedNetwork(store, httpAdapter),
    notifications: notifications.service,
    platform: {
      os: store.getState().os,
      createId: () => crypto.randomUUID(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getCountry: () => "GB",
      isInForeground: () => store.getState().isInForeground,
      onForeground: (listener) =>
        store.subscribe(({ isInForeground }, previous) => {
          if (isInForeground && !previous.isInForeground) listener();
        }),
    },
    push: { register: async () => "simulated-push-token", onMessage: pushMessages.subscribe },
    secureStorage: createMemoryStorage(),
    storage,
  };

  return {
    services,
    store,
    clock,
    deliverFixes: location.deliverFixes,
    deliverPush: pushMessages.emit,
    listScheduledNotifications: notifications.listScheduled,
    respondToNotification: notifications.emitResponse,
  };
}
