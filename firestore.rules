rules_version = '2';

// Paths without a match, including users/{uid} itself, are denied. The field lists are closed,
// so a client cannot store a role, a plan or any other field. A missing field fails its type check.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // recordType is not an enumeration, so a release can add a type without a rules deployment.
    function isValidRecord(data) {
      return data.size() == 4
        && data.recordType.matches('[A-Za-z]{1,40}')
        && data.updatedAt is int
        && data.deleted is bool
        && data.payload is bytes && data.payload.size() <= 262144; // 256 KiB
    }

    function isValidHead(data) {
      return data.size() == 1 && data.updatedAt is int;
    }

    match /users/{uid}/records/{recordId} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidRecord(request.resource.data);
    }

    match /users/{uid}/sync/head {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidHead(request.resource.data);
    }
  }
}
