import { buildEvent, STUDENT_ID, STUDENT_STORAGE_KEY, TEMPLATE_ID } from "../support/builders";
import {
  advanceDays,
  createSyncedDevices,
  readCloudText,
  readStorageText,
  relaunchDevice,
  syncInOrder,
} from "../support/syncedServices";

let server;
let phone;
let tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await createSyncedDevices());
});

async function readAllText() {
  return [readStorageText(phone), readStorageText(tablet), await readCloudText(server, phone)].join();
}

async function purgeAfterRetention() {
  advanceDays(31, phone, tablet);
  await phone.services.purge.purgeDueStudents();
}

describe.each([
  ["a field", ({ students }) => students.updateStudent(STUDENT_ID, { notes: "Late edit" })],
  ["a new child", ({ events }) => events.addEvent(STUDENT_ID, buildEvent({ notes: "Late edit" }))],
])("%s that a stale device stamped after the delete", (_description, editStudent) => {
  beforeEach(async () => {
    await phone.services.students.deleteStudent(STUDENT_ID);
    advanceDays(1, phone, tablet);
    await editStudent(tablet.services);
  });

  test("is erased when it syncs before the purge", async () => {
    await syncInOrder(phone, tablet, phone);
    await purgeAfterRetention();
    await syncInOrder(phone, tablet);
    expect(await readAllText()).not.toContain("Late edit");
  });

  test("is erased when it syncs after the purge", async () => {
    await purgeAfterRetention();
    await syncInOrder(phone, tablet, phone);
    expect(await readAllText()).not.toContain("Late edit");
  });
});

test("a deleted event is erased", async () => {
  const [event] = phone.services.store.getStudentRecords(STUDENT_ID).events;
  await phone.services.events.deleteEvent(STUDENT_ID, event.id);
  await syncInOrder(phone, tablet);
  expect(await readAllText()).not.toContain(event.examiner);
});

test("a stale edit of a deleted event is erased", async () => {
  const [event] = phone.services.store.getStudentRecords(STUDENT_ID).events;
  await phone.services.events.deleteEvent(STUDENT_ID, event.id);
  advanceDays(1, tablet);
  await tablet.services.events.updateEvent(STUDENT_ID, event.id, { notes: "Late edit" });
  await syncInOrder(phone, tablet, phone);
  expect(await readAllText()).not.toContain("Late edit");
});

test("a deleted template is erased with its items", async () => {
  await phone.services.templates.deleteTemplate(TEMPLATE_ID);
  await syncInOrder(phone, tablet);
  expect(await readAllText()).not.toMatch(/School syllabus|Item 4/);
});

test.each([
  [
    "a quarantined copy of the student",
    (values) => values.set(STUDENT_STORAGE_KEY, values.get(STUDENT_STORAGE_KEY).slice(0, -1)),
  ],
  [
    "the copy that a killed restore wrote",
    (values) => values.set(STUDENT_STORAGE_KEY.replace("/1/", "/2/"), values.get(STUDENT_STORAGE_KEY)),
  ],
])("%s does not outlast the purge", async (_description, changeStorage) => {
  changeStorage(phone.adapters.storage.values);
  phone = await relaunchDevice(phone);
  await syncInOrder(phone);
  await phone.services.students.deleteStudent(STUDENT_ID);
  await purgeAfterRetention();
  expect(readStorageText(phone)).not.toContain("Okafor");
});

test("the children of a recovered student are kept when they are pulled before the student", async () => {
  await phone.services.students.deleteStudent(STUDENT_ID);
  await syncInOrder(phone, tablet);
  await tablet.services.students.undeleteStudent(STUDENT_ID);
  await purgeAfterRetention();
  const [student, ...children] = ["student", "endorsement"].map((type) =>
    tablet.services.store.listDirtyRecords().find(({ recordType }) => recordType === type),
  );
  await phone.services.store.mergeRemoteRecords(children);
  await phone.services.store.mergeRemoteRecords([student]);
  expect(phone.services.store.getStudentRecords(STUDENT_ID).endorsements).toEqual([children[0].record]);
});

test.each([
  ["a PDF", () => phone.services.pdf.shareStudentRecordPdf(STUDENT_ID)],
  [
    "the picker's copy of a photo",
    () => {
      const uri = phone.adapters.files.addFile("original.heic", Uint8Array.of(1));
      phone.adapters.imagePicker.setNextResult({ status: "picked", uri });
      return phone.services.photoPicker.pickPhoto("camera", { kind: "signature" });
    },
  ],
])("%s leaves the cache at the first launch after a day", async (_description, createFile) => {
  await createFile();
  advanceDays(2, phone);
  (await relaunchDevice(phone)).services.cacheFiles.start();
  expect(phone.adapters.files.listUris()).toEqual([]);
});
