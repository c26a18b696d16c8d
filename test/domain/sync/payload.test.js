import { strToU8 } from "fflate";
import { purgeRecord } from "../../../domain/records/merge";
import { createRecord } from "../../../domain/records/versionedRecord";
import { parsePayload, PAYLOAD_FORMAT_VERSION, serializePayload } from "../../../domain/sync/payload";
import { buildEndorsement, buildStudent } from "../../support/builders";

const EDIT_CONTEXT = { timestampMs: 1_000, createId: () => "tag-1" };
const STUDENT = createRecord("student", buildStudent(), EDIT_CONTEXT);
const ENDORSEMENT = createRecord("endorsement", buildEndorsement({ imageIds: ["image-1"] }), EDIT_CONTEXT);

function buildPayload(overrides) {
  const { record, version } = STUDENT;
  return strToU8(JSON.stringify({ formatVersion: PAYLOAD_FORMAT_VERSION, record, version, ...overrides }));
}

test.each([
  ["a student", STUDENT],
  ["an endorsement with a set field", ENDORSEMENT],
  ["a tombstone", purgeRecord(ENDORSEMENT, 2_000)],
])("parses the payload of %s", (_description, versionedRecord) => {
  const result = parsePayload(versionedRecord.recordType, serializePayload(versionedRecord));
  expect(result).toEqual({ status: "readable", versionedRecord });
});

test("gives its default to a field that an earlier release did not write", () => {
  const payload = buildPayload({ record: { ...STUDENT.record, isMedicalRequired: undefined } });
  expect(parsePayload("student", payload).versionedRecord).toEqual(STUDENT);
});

test.each([
  ["a greater formatVersion", "student", { formatVersion: PAYLOAD_FORMAT_VERSION + 1 }],
  ["an unknown record type", "aircraft", {}],
  ["an unknown field", "student", { record: { ...STUDENT.record, homeAirport: "KPAO" } }],
  ["an unknown enumeration value", "student", { record: { ...STUDENT.record, status: "onLeave" } }],
])("treats %s as newer", (_description, recordType, overrides) => {
  expect(parsePayload(recordType, buildPayload(overrides))).toEqual({ status: "newer" });
});

test.each([
  ["text that is not JSON", strToU8("{")],
  ["null", strToU8("null")],
  ["a record without a required field", buildPayload({ record: { ...STUDENT.record, id: null } })],
  ["a payload without a version", buildPayload({ version: null })],
])("treats %s as unreadable", (_description, bytes) => {
  expect(parsePayload("student", bytes)).toEqual({ status: "unreadable" });
});
