rules_version = '2';

// Clients reach the database only through the callables, which take the owner's uid from the ID token.
// Plan, usage, Points and upload status are therefore written by the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
