import { strToU8 } from "fflate";
import { splitIntoBatches } from "../../domain/collections";
import { parsePayload, serializePayload } from "../../domain/sync/payload";
import { yieldToEventLoop } from "../yieldToEventLoop";

const BATCH_SIZE = 50;

/** Binds a payload to its document, so that it does not decrypt under another type or id. */
const getAdditionalData = (recordType, id) => strToU8(`${recordType}/${id}`);

/** Maps items with the async mapItem, and yields to the event loop between batches so that the UI can respond. */
async function mapInBatches(items, mapItem) {
  const results = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    if (results.length > 0) await yieldToEventLoop();
    results.push(...(await Promise.all(batch.map(mapItem))));
  }
  return results;
}

/** Resolves with one cloud document, without updatedAt, for each of versionedRecords. */
export function encryptRecords(crypto, encryptionKey, versionedRecords) {
  return mapInBatches(versionedRecords, async (versionedRecord) => {
    const { recordType, record } = versionedRecord;
    const additionalData = getAdditionalData(recordType, record.id);
    const payload = await crypto.encrypt(encryptionKey, serializePayload(versionedRecord), additionalData);
    return { id: record.id, recordType, deleted: record.deleted, payload };
  });
}

/** Resolves with the id and the parsePayload result of each document. One that does not decrypt is "unreadable". */
export function decryptDocuments(crypto, encryptionKey, documents) {
  return mapInBatches(documents, ({ id, recordType, payload }) =>
    crypto.decrypt(encryptionKey, payload, getAdditionalData(recordType, id)).then(
      (plaintext) => ({ id, ...parsePayload(recordType, plaintext) }),
      () => ({ id, status: "unreadable" }),
    ),
  );
}
