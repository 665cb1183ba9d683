rules_version = '2';

// Files are written by Cloud Functions and read through signed URLs.
service firebase.storage {
  match /b/{bucket}/o/{path=**} {
    allow read, write: if false;
  }
}
