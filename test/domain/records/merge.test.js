import { array, assert, boolean, constantFrom, integer, oneof, property, record, subarray, tuple } from "fast-check";
import { mergeRecords, purgeRecord } from "../../../domain/records/merge";
import { createRecord, editRecord, recreateRecord } from "../../../domain/records/versionedRecord";
import { buildEndorsement, buildInstructor, buildItemProgress, buildTemplate } from "../../support/builders";

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 300 };
const textArbitrary = constantFrom("", "a", "b");

let lastTagNumber = 0;

function buildEditContext(timestampMs) {
  return { timestampMs, createId: () => `tag-${(lastTagNumber += 1)}` };
}

function applyOperation(versionedRecord, { kind, changes }, timestampMs) {
  if (kind === "purge") return purgeRecord(versionedRecord, timestampMs);
  if (kind === "edit") return editRecord(versionedRecord, changes, buildEditContext(timestampMs));
  const values = { ...versionedRecord.record, ...changes, deleted: false };
  return recreateRecord(versionedRecord, values, buildEditContext(timestampMs));
}

/** Generates a replica that diverged from one origin. Timestamps are close together, so ties occur. */
function createReplicaArbitrary(recordType, values, changesArbitrary) {
  const origin = createRecord(recordType, values, buildEditContext(1));
  const operation = record({ kind: constantFrom("edit", "edit", "purge", "recreate"), changes: changesArbitrary });
  return array(tuple(operation, integer({ min: 1, max: 2 })), { maxLength: 5 }).map((steps) => {
    let replica = origin;
    let timestampMs = 1;
    for (const [step, elapsedMs] of steps) {
      timestampMs += elapsedMs;
      replica = applyOperation(replica, step, timestampMs);
    }
    return replica;
  });
}

describe.each([
  [
    "itemProgress",
    buildItemProgress(buildTemplate().items[0]),
    oneof(record({ complete: boolean() }), record({ note: textArbitrary })),
  ],
  [
    "endorsement",
    buildEndorsement(),
    oneof(
      record({ imageIds: subarray(["x", "y", "z"]) }),
      record({ voidedAt: constantFrom(null, "2027-03-02T10:00:00.000Z") }),
    ),
  ],
])("mergeRecords on %s", (recordType, values, changesArbitrary) => {
  const replica = createReplicaArbitrary(recordType, values, changesArbitrary);

  test("is commutative", () => {
    assert(
      property(replica, replica, (left, right) => {
        expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("is associative", () => {
    assert(
      property(replica, replica, replica, (first, second, third) => {
        expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
          mergeRecords(first, mergeRecords(second, third)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("is idempotent", () => {
    assert(
      property(replica, (versionedRecord) => {
        expect(mergeRecords(versionedRecord, versionedRecord)).toEqual(versionedRecord);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test("a later empty profile does not overwrite an earlier filled one", () => {
  const filled = createRecord("instructor", buildInstructor(), buildEditContext(1));
  const empty = createRecord("instructor", { id: "instructor" }, buildEditContext(2));
  expect(mergeRecords(filled, empty).record).toEqual(buildInstructor());
});
