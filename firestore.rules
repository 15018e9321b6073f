rules_version = '2';

// Clients reach Firestore only through the Cloud Functions, which take the owner from the verified
// ID token and alone write server-side fields. No direct read or write is allowed, even to the owner.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
