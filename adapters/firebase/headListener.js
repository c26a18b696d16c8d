// The only user of the full SDK: the lite SDK has no onSnapshot.
import { connectFirestoreEmulator, doc, getFirestore, onSnapshot } from "firebase/firestore";
import { getHeadPath } from "./paths";

export function createHeadListener(app, emulators) {
  const firestore = getFirestore(app);
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);

  return {
    /** Calls onHead(head) with the server's current head and each later one. The subscription ends after onError. */
    subscribeToHead(userId, onHead, onError) {
      function handleSnapshot(snapshot) {
        if (!snapshot.metadata.fromCache) onHead(snapshot.get("updatedAt") ?? 0);
      }
      return onSnapshot(doc(firestore, getHeadPath(userId)), { includeMetadataChanges: true }, handleSnapshot, onError);
    },
  };
}
