import { MAX_PAYLOAD_BYTES } from "../../domain/sync/payload";
import { encryptRecords } from "./encryption";

const PUSH_BATCH_SIZE = 200;
/** Keeps a commit of long records within the timeout on a slow connection, and under Firestore's 10 MiB limit. */
export const MAX_BATCH_BYTES = 512 * 1024;

/** Resolves with the next [{ versionedRecord, document }] to commit. Adds each oversize record to excludedIds. */
async function buildBatch({ adapters, store, session, log }, excludedIds) {
  const versionedRecords = store
    .listDirtyRecords(PUSH_BATCH_SIZE + excludedIds.size)
    .filter(({ record }) => !excludedIds.has(record.id))
    .slice(0, PUSH_BATCH_SIZE);
  const documents = await encryptRecords(adapters.crypto, session.encryptionKey, versionedRecords);

  // The rules would refuse the whole commit, and a refusal stops sync until the next launch.
  const oversizeDocuments = documents.filter(({ payload }) => payload.length > MAX_PAYLOAD_BYTES);
  if (oversizeDocuments.length > 0) {
    oversizeDocuments.forEach(({ id }) => excludedIds.add(id));
    log.warn("Records exceed the payload limit", { recordCount: oversizeDocuments.length });
    return buildBatch({ adapters, store, session, log }, excludedIds);
  }

  const batch = [];
  let byteCount = 0;
  for (const [index, document] of documents.entries()) {
    byteCount += document.payload.length;
    if (byteCount > MAX_BATCH_BYTES) break;
    batch.push({ versionedRecord: versionedRecords[index], document });
  }
  return batch;
}

async function commitBatch({ adapters, cloud, store, checkpoints, session, log }, batch) {
  const { cursor, skippedRecords } = checkpoints.getCheckpoint();
  const firstUpdatedAt = Math.max(adapters.clock.getNow().getTime(), cursor) + 1;
  const documents = batch.map(({ document }, index) => ({ ...document, updatedAt: firstUpdatedAt + index }));
  const isCommitted = await cloud.commitDocuments(session.userId, cursor, documents);
  if (!isCommitted) return false;

  await store.markSynced(batch.map(({ versionedRecord }) => versionedRecord));
  const remainingSkippedRecords = { ...skippedRecords };
  documents.forEach(({ id }) => delete remainingSkippedRecords[id]);
  await checkpoints.updateCheckpoint({ cursor: documents.at(-1).updatedAt, skippedRecords: remainingSkippedRecords });
  log.info("Pushed records", { recordCount: documents.length });
  return true;
}

/**
 * Uploads the dirty records, except those whose cloud copy a newer release wrote: they stay dirty until an update can
 * merge them. Resolves with false when another device moved the head, in which case the caller must pull first.
 */
export async function pushRecords(context) {
  const { store, checkpoints, onProgress } = context;
  const { skippedRecords } = checkpoints.getCheckpoint();
  const excludedIds = new Set(Object.keys(skippedRecords).filter((id) => skippedRecords[id] === "newer"));

  let completedCount = 0;
  let batch = await buildBatch(context, excludedIds);
  while (batch.length > 0) {
    onProgress({ direction: "upload", completedCount, totalCount: completedCount + store.countDirtyRecords() });
    const isCommitted = await commitBatch(context, batch);
    if (!isCommitted) return false;
    completedCount += batch.length;
    batch = await buildBatch(context, excludedIds);
  }
  return true;
}
