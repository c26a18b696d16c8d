rules_version = '2';

// Paths without a match, including users/{uid} itself, are denied. The field lists are closed,
// so a client cannot store a role, a plan or any other field.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    // recordType is not an enumeration, so a release can add a type without a rules deployment.
    function isValidRecord(data) {
      return hasExactFields(data, ['recordType', 'updatedAt', 'deleted', 'payload'])
        && data.recordType is string && data.recordType.matches('[A-Za-z]{1,40}')
        && data.updatedAt is int && data.updatedAt > 0
        && data.deleted is bool
        && data.payload is bytes && data.payload.size() <= 256 * 1024;
    }

    function isValidHead(data) {
      return hasExactFields(data, ['updatedAt']) && data.updatedAt is int && data.updatedAt > 0;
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
