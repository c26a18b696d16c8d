import { decryptDocuments } from "./encryption";

const PULL_PAGE_SIZE = 1_000;

/** Stores the records before the cursor, so that an interrupted page is pulled again. */
async function mergePage({ adapters, store, checkpoints, session, log }, documents) {
  const results = await decryptDocuments(adapters.crypto, session.encryptionKey, documents);
  const skippedRecords = { ...checkpoints.getCheckpoint().skippedRecords };
  const versionedRecords = [];
  for (const { id, status, versionedRecord } of results) {
    if (status !== "readable") {
      skippedRecords[id] = status;
    } else if (store.hasNewerPartition(versionedRecord)) {
      skippedRecords[id] = "newer";
    } else {
      versionedRecords.push(versionedRecord);
      delete skippedRecords[id];
    }
  }
  await store.mergeRemoteRecords(versionedRecords);
  await checkpoints.updateCheckpoint({ cursor: documents.at(-1).updatedAt, skippedRecords });
  const mergedCount = versionedRecords.length;
  log.info("Pulled records", { mergedCount, skippedCount: documents.length - mergedCount });
}

/** Merges every cloud document after the cursor into the store. */
export async function pullRecords(context) {
  const { cloud, checkpoints, session, onProgress } = context;
  const getCursor = () => checkpoints.getCheckpoint().cursor;

  let head = await cloud.getHead(session.userId);
  // A head below the cursor means that the cloud lost documents, so this device uploads its copies again.
  if (head < getCursor()) await checkpoints.resetCheckpoint(session.userId);

  let completedCount = 0;
  while (getCursor() < head) {
    const documents = await cloud.listDocuments(session.userId, getCursor(), PULL_PAGE_SIZE);
    if (documents.length === 0) {
      // The latest documents were deleted outside the app. A cursor below the head would fail every push.
      await checkpoints.updateCheckpoint({ cursor: head });
      return;
    }
    await mergePage(context, documents);
    // A document that another device rewrote meanwhile has moved past the head, and would be left out.
    if (documents.length === PULL_PAGE_SIZE) head = await cloud.getHead(session.userId);
    completedCount += documents.length;
    onProgress({ direction: "download", completedCount });
  }
}
