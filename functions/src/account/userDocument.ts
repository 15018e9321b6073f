import type { CollectionReference, Firestore } from "firebase-admin/firestore";

import { type Account, EMPTY_ACCOUNT, type Profile } from "../../../domain/account/account";

/** `users/{userId}`. The limits on its arrays keep it far below Firestore's document size. */
export type UserDocument = Account & { formatVersion: 1; profile: Profile };

export function getUserRef(firestore: Firestore, userId: string) {
  return (firestore.collection("users") as CollectionReference<UserDocument>).doc(userId);
}

export function toAccount(document: UserDocument | undefined): Account {
  const { profile, vessels, contacts, checklist } = document ?? EMPTY_ACCOUNT;
  return { profile, vessels, contacts, checklist };
}
