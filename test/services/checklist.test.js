import { listEarlierTraining } from "../../domain/checklist/earlierTraining";
import { buildItemProgress, buildStudent, buildTemplate, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const TODAY = "2027-03-01";
const template = buildTemplate();
const [firstItem, secondItem, thirdItem] = template.items;

async function setUpChecklist(itemProgress = []) {
  const seed = { templates: [template], students: [buildStudent({ templateId: template.id })], itemProgress };
  const { adapters, services } = await createTestServices({ seed });
  const listProgress = () => services.store.getStudentRecords(STUDENT_ID).itemProgress;
  const getProgress = (item) => listProgress().find((progress) => progress.templateItemId === item.id);
  const listCompletedItems = () => template.items.filter((item) => getProgress(item)?.complete);
  return { adapters, checklist: services.checklist, listProgress, getProgress, listCompletedItems };
}

describe("setItemComplete", () => {
  test("records today's date", async () => {
    const { checklist, getProgress } = await setUpChecklist();

    await checklist.setItemComplete(STUDENT_ID, firstItem.id, true);

    expect(getProgress(firstItem)).toMatchObject({ complete: true, completedAt: TODAY, titleSnapshot: "Item 1" });
  });

  test("stores a record only for the touched item", async () => {
    const { checklist, listProgress } = await setUpChecklist();

    await checklist.setItemComplete(STUDENT_ID, firstItem.id, true);

    expect(listProgress().map((progress) => progress.id)).toEqual([`${STUDENT_ID}_${firstItem.id}`]);
  });

  test("keeps the date of an item that is already complete", async () => {
    const { checklist, getProgress } = await setUpChecklist([buildItemProgress(firstItem)]);

    await checklist.setItemComplete(STUDENT_ID, firstItem.id, true);

    expect(getProgress(firstItem).completedAt).toBe("2027-02-01");
  });

  test("keeps the note of an item marked incomplete", async () => {
    const { checklist, getProgress } = await setUpChecklist([buildItemProgress(firstItem, { note: "Good" })]);

    await checklist.setItemComplete(STUDENT_ID, firstItem.id, false);

    expect(getProgress(firstItem)).toMatchObject({ complete: false, note: "Good" });
  });

  test("rejects an item outside the assigned template", async () => {
    const { checklist } = await setUpChecklist();

    await expect(checklist.setItemComplete(STUDENT_ID, "other", true)).rejects.toMatchObject({
      code: "record/not-found",
    });
  });

  test("changes nothing when the write fails", async () => {
    const { adapters, checklist, listProgress } = await setUpChecklist();
    adapters.storage.failNextWrite();

    await expect(checklist.setItemComplete(STUDENT_ID, firstItem.id, true)).rejects.toMatchObject({
      code: "storage/write-failed",
    });

    expect(listProgress()).toEqual([]);
  });
});

describe("completeItemsThrough", () => {
  test("marks the item and every item before it", async () => {
    const { checklist, listCompletedItems } = await setUpChecklist();

    await checklist.completeItemsThrough(STUDENT_ID, thirdItem.id);

    expect(listCompletedItems()).toEqual([firstItem, secondItem, thirdItem]);
  });

  test("keeps the dates of completed items", async () => {
    const { checklist, getProgress } = await setUpChecklist([buildItemProgress(secondItem)]);

    await checklist.completeItemsThrough(STUDENT_ID, thirdItem.id);

    expect(getProgress(secondItem).completedAt).toBe("2027-02-01");
  });
});

describe("restoreCompletions", () => {
  test("brings back the original date", async () => {
    const { checklist, getProgress } = await setUpChecklist([buildItemProgress(firstItem)]);

    await checklist.restoreCompletions(await checklist.setItemComplete(STUDENT_ID, firstItem.id, false));

    expect(getProgress(firstItem)).toMatchObject({ complete: true, completedAt: "2027-02-01" });
  });

  test("clears only the items that completeItemsThrough marked", async () => {
    const { checklist, listCompletedItems } = await setUpChecklist([buildItemProgress(secondItem)]);

    await checklist.restoreCompletions(await checklist.completeItemsThrough(STUDENT_ID, thirdItem.id));

    expect(listCompletedItems()).toEqual([secondItem]);
  });
});

test("updateItemProgress saves a note without completing the item", async () => {
  const { checklist, getProgress } = await setUpChecklist();

  await checklist.updateItemProgress(STUDENT_ID, firstItem.id, { note: "More right rudder" });

  expect(getProgress(firstItem)).toMatchObject({ complete: false, note: "More right rudder" });
});

test.each([
  ["completion", secondItem, { complete: true, completedAt: TODAY }],
  ["corrected date", firstItem, { completedAt: "2027-01-20" }],
  ["edited note", firstItem, { note: "Much better" }],
])("a %s from an offline device survives a later reassignment", async (_description, item, changes) => {
  const copy = buildTemplate({ id: "copy" });
  const itemProgress = [buildItemProgress(firstItem, { note: "Needs work" })];
  const seed = { templates: [template, copy], students: [buildStudent({ templateId: template.id })], itemProgress };
  const { adapters, services: online } = await createTestServices({ seed });
  const { services: offline } = await createTestServices();
  await offline.store.mergeRemoteRecords(online.store.listDirtyRecords());
  await offline.checklist.updateItemProgress(STUDENT_ID, item.id, changes);
  adapters.clock.advanceTime(60_000);
  await online.checklist.assignTemplate(STUDENT_ID, copy.id);

  await online.store.mergeRemoteRecords(offline.store.listDirtyRecords());

  expect(listEarlierTraining(online.store.getStudentRecords(STUDENT_ID), copy)).toMatchObject([changes]);
});
