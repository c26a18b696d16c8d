import { toLocalInstant } from "../../domain/dates";
import { createPurgeService } from "../../services/purge";
import { buildEndorsement, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const END_OF_DAY_29 = toLocalInstant("2027-03-30", 23, 59);
const START_OF_DAY_30 = toLocalInstant("2027-03-31", 0, 0);

/** Deletes a student who has a photo and an endorsement, on 2027-03-01. */
async function setUpDeletedStudent({ isKeyLinked = false } = {}) {
  const seed = { students: [buildStudent()], endorsements: [buildEndorsement()] };
  const { adapters, services } = await createTestServices({ seed });
  adapters.clock.setNow(toLocalInstant("2027-03-01", 18));
  await services.students.setPhoto(STUDENT_ID, "file:///cache/maya.png");
  await services.students.deleteStudent(STUDENT_ID);
  const sync = { syncNow: jest.fn().mockResolvedValue(true), getStatus: () => ({ isKeyLinked }) };
  return { ...services, adapters, sync, purge: createPurgeService({ ...services, sync }) };
}

function waitForStoreChange(store) {
  return new Promise((resolve) => store.subscribe(resolve));
}

test("keeps the student and the photo on day 29", async () => {
  const { adapters, store, media, purge } = await setUpDeletedStudent();
  adapters.clock.setNow(END_OF_DAY_29);
  await purge.purgeDueStudents();
  await media.removeUnreferencedImages();
  expect(store.listDeletedStudentRecords()).toHaveLength(1);
  expect(await media.listStoredImageIds()).toHaveLength(1);
});

test("purges the student, the children and the images on day 30", async () => {
  const { adapters, purge } = await setUpDeletedStudent();
  adapters.clock.setNow(START_OF_DAY_30);
  await purge.purgeDueStudents();
  expect([...adapters.storage.values.values()].join()).not.toContain("Okafor");
  expect(adapters.mediaStore.images.size).toBe(0);
});

test("purges at launch", async () => {
  const { adapters, store, purge } = await setUpDeletedStudent();
  adapters.clock.setNow(START_OF_DAY_30);
  purge.start();
  await waitForStoreChange(store);
  expect(store.listDeletedStudentRecords()).toEqual([]);
});

test("purges when day 30 arrives while the app is running", async () => {
  const { adapters, store, calendar, purge } = await setUpDeletedStudent();
  const stopCalendar = calendar.start();
  purge.start();
  adapters.clock.setNow(START_OF_DAY_30);
  adapters.appState.setActive(true);
  stopCalendar();
  await waitForStoreChange(store);
  expect(store.listDeletedStudentRecords()).toEqual([]);
});

test("keeps the photo of a student who is restored during the sync", async () => {
  const { adapters, students, media, sync, purge } = await setUpDeletedStudent();
  adapters.clock.setNow(START_OF_DAY_30);
  sync.syncNow.mockImplementation(() => students.undeleteStudent(STUDENT_ID).then(() => true));
  await purge.purgeDueStudents();
  expect(await media.listStoredImageIds()).toHaveLength(1);
});

test.each([
  ["postpones the purge when other devices can share the records", true, 1],
  ["purges when this is the only device", false, 0],
])("after a failed sync, %s", async (_, isKeyLinked, expectedCount) => {
  const { adapters, store, sync, purge } = await setUpDeletedStudent({ isKeyLinked });
  adapters.clock.setNow(START_OF_DAY_30);
  sync.syncNow.mockResolvedValue(false);
  await purge.purgeDueStudents();
  expect(store.listDeletedStudentRecords()).toHaveLength(expectedCount);
});

test("keeps the photo when the purge fails to write", async () => {
  const { adapters, media, purge } = await setUpDeletedStudent();
  adapters.clock.setNow(START_OF_DAY_30);
  adapters.storage.failNextWrite();
  await purge.purgeDueStudents();
  expect(await media.listStoredImageIds()).toHaveLength(1);
});
