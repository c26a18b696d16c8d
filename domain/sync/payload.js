// A payload is the UTF-8 JSON of { formatVersion, record, version }, before encryption.
import { strFromU8, strToU8 } from "fflate";
import { tryParseJson } from "../json";
import { isObject } from "../records/fieldTypes";
import { applyDefaults, RECORD_SCHEMAS } from "../records/schema";
import { isValidVersionedRecord } from "../records/verification";

export const PAYLOAD_FORMAT_VERSION = 1;
/** The limit on an encrypted payload in firestore.rules. */
export const MAX_PAYLOAD_BYTES = 256 * 1024;

export function serializePayload({ record, version }) {
  return strToU8(JSON.stringify({ formatVersion: PAYLOAD_FORMAT_VERSION, record, version }));
}

/** A tombstone holds the default even in a required field, so each default is accepted. */
function matchesSchema(recordType, record) {
  if (!Object.hasOwn(RECORD_SCHEMAS, recordType)) return false;
  const { fields, defaults } = RECORD_SCHEMAS[recordType];
  return Object.entries(record).every(
    ([name, value]) => Object.hasOwn(fields, name) && (value === defaults[name] || fields[name].isValid(value)),
  );
}

/**
 * Returns { status: "readable", versionedRecord }, { status: "newer" } or { status: "unreadable" }. An unknown type,
 * field or value counts as newer at any formatVersion, because a merge would drop it.
 */
export function parsePayload(recordType, bytes) {
  const { formatVersion, record, version } = tryParseJson(strFromU8(bytes)) ?? {};
  if (formatVersion > PAYLOAD_FORMAT_VERSION) return { status: "newer" };
  if (!isObject(record)) return { status: "unreadable" };
  if (!matchesSchema(recordType, record)) return { status: "newer" };
  const versionedRecord = { recordType, record: applyDefaults(recordType, record), version };
  return isValidVersionedRecord(versionedRecord) ? { status: "readable", versionedRecord } : { status: "unreadable" };
}
