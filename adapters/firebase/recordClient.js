// Uses the lite SDK, whose calls reject offline. The full SDK's writes never settle offline,
// and its queries resolve with no documents.
import {
  Bytes,
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
} from "firebase/firestore/lite";
import { getHeadPath, getRecordsPath } from "./paths";

const readHead = (snapshot) => snapshot.get("updatedAt") ?? 0;

function readDocument(snapshot) {
  return {
    id: snapshot.id,
    recordType: snapshot.get("recordType"),
    updatedAt: snapshot.get("updatedAt"),
    deleted: snapshot.get("deleted"),
    // A getter, so that the caller can decode the base64 of a large page in chunks without blocking the UI.
    get payload() {
      return snapshot.get("payload").toUint8Array();
    },
  };
}

/** A document is `{ id, recordType, updatedAt, deleted, payload: Uint8Array }`. */
export function createRecordClient(app, emulators) {
  const firestore = getFirestore(app);
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);

  return {
    /** Resolves with the greatest updatedAt among the user's documents; 0 when there are none. */
    async getHead(userId) {
      return readHead(await getDoc(doc(firestore, getHeadPath(userId))));
    },

    /** Resolves with the first pageSize documents whose updatedAt exceeds cursor, in ascending order. */
    async listDocuments(userId, cursor, pageSize) {
      const records = collection(firestore, getRecordsPath(userId));
      const page = await getDocs(
        query(records, where("updatedAt", ">", cursor), orderBy("updatedAt"), limit(pageSize)),
      );
      return page.docs.map(readDocument);
    },

    /**
     * Atomically writes documents and sets the head to the updatedAt of the last one, then resolves with true.
     * Writes nothing and resolves with false when the head differs from expectedHead.
     */
    commitDocuments(userId, expectedHead, documents) {
      const records = collection(firestore, getRecordsPath(userId));
      const headReference = doc(firestore, getHeadPath(userId));
      return runTransaction(firestore, async (transaction) => {
        if (readHead(await transaction.get(headReference)) !== expectedHead) return false;
        for (const { id, payload, ...fields } of documents) {
          transaction.set(doc(records, id), { ...fields, payload: Bytes.fromUint8Array(payload) });
        }
        transaction.set(headReference, { updatedAt: documents.at(-1).updatedAt });
        return true;
      });
    },
  };
}
