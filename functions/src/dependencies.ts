import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { PushService } from "../../domain/push";

export type SmsGatewaySettings = {
  /** Example: `smtps://user:password@smtp.example.com`. */
  smtpUrl: string;
  fromAddress: string;
  /** `{number}` stands for the mobile number's digits, without `+`: `+{number}@sms.example.com`. */
  addressTemplate: string;
  subject: string;
};

export type Dependencies = {
  firestore: Firestore;
  auth: Auth;
  push: Pick<PushService, "send">;
  getCurrentTime(): Promise<number>;
  /** Holds the build's `website/`, `follower/` and `data/nearby/` directories. */
  assetsDirectory: string;
  /** The origins that the website calls for Firebase Auth. */
  authOrigins: string[];
  /** Secrets that a function must declare before it calls `getSmsGatewaySettings`. */
  smsGatewaySecretNames: string[];
  // Settings are functions because deployment parameters have values only during an invocation.
  getSmsGatewaySettings(): SmsGatewaySettings;
  /** The public address under which the functions are served, without a trailing slash. */
  getFunctionsUrl(): string;
  getMapsSettings(): { browserKey: string; mapId: string };
  getFirebaseApiKey(): string;
};
