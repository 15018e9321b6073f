import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString, projectID } from "firebase-functions/params";

import { createStoredPush } from "./alerts/storedPush";
import { createFunctions } from "./createFunctions";

const REGION = "europe-west2";

// `firebase deploy` prompts for each parameter that has no value, even one with a default.
const smtpUrl = defineSecret("SMS_GATEWAY_SMTP_URL");
const fromAddress = defineString("SMS_GATEWAY_FROM_ADDRESS");
const addressTemplate = defineString("SMS_GATEWAY_ADDRESS_TEMPLATE");
const subject = defineString("SMS_GATEWAY_SUBJECT", { default: "" });
const mapsBrowserKey = defineString("MAPS_BROWSER_KEY");
const mapId = defineString("MAPS_MAP_ID");
const firebaseApiKey = defineString("WEBSITE_FIREBASE_API_KEY");

setGlobalOptions({ region: REGION });
initializeApp();
const firestore = getFirestore();

module.exports = createFunctions({
  firestore,
  auth: getAuth(),
  push: createStoredPush(firestore),
  getCurrentTime: () => Promise.resolve(Date.now()),
  assetsDirectory: __dirname,
  authOrigins: ["https://identitytoolkit.googleapis.com", "https://securetoken.googleapis.com"],
  smsGatewaySecretNames: [smtpUrl.name],
  getSmsGatewaySettings: () => ({
    smtpUrl: smtpUrl.value(),
    fromAddress: fromAddress.value(),
    addressTemplate: addressTemplate.value(),
    subject: subject.value(),
  }),
  getFunctionsUrl: () => `https://${REGION}-${projectID.value()}.cloudfunctions.net`,
  getMapsSettings: () => ({ browserKey: mapsBrowserKey.value(), mapId: mapId.value() }),
  getFirebaseApiKey: () => firebaseApiKey.value(),
});
