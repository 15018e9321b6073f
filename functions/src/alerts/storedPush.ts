import type { Firestore } from "firebase-admin/firestore";

import type { Dependencies } from "../dependencies";

/** Push without a vendor: the message rests on its trip, and the app shows it at its next sync. */
export function createStoredPush(firestore: Firestore): Dependencies["push"] {
  return {
    async send(_userId, pushMessage) {
      await firestore.collection("trips").doc(pushMessage.tripId).update({ pushMessage });
    },
  };
}
