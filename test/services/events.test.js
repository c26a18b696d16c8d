import { indexItemProgress } from "../../domain/checklist/progress";
import { buildItemProgress, buildStudent, buildTemplate, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const template = buildTemplate({ gateNumbers: [1, 2] });
const [firstGate, secondGate] = template.items;
const PASS = {
  type: "stageCheck",
  stage: 1,
  gateItemId: firstGate.id,
  at: "2027-02-21T03:00:00.000Z",
  localDate: "2027-02-20",
  result: "pass",
};

async function setUpEvents(itemProgress = []) {
  const seed = { templates: [template], students: [buildStudent({ templateId: template.id })], itemProgress };
  const { store, events } = (await createTestServices({ seed })).services;
  const getProgress = (item) => indexItemProgress(store.getStudentRecords(STUDENT_ID).itemProgress).get(item.id);
  return { events, getProgress, listEvents: () => store.getStudentRecords(STUDENT_ID).events };
}

test("a pass completes the gate item on the date that was entered", async () => {
  const { events, getProgress } = await setUpEvents();

  await events.addEvent(STUDENT_ID, PASS);

  expect(getProgress(firstGate)).toMatchObject({ complete: true, completedAt: "2027-02-20" });
});

test.each(["pending", "fail"])("the result %s leaves the gate item incomplete", async (result) => {
  const { events, getProgress } = await setUpEvents();

  await events.addEvent(STUDENT_ID, { ...PASS, result });

  expect(getProgress(firstGate).complete).toBe(false);
});

test("a failure keeps a gate item that was marked by hand", async () => {
  const { events, getProgress } = await setUpEvents([buildItemProgress(firstGate)]);

  await events.addEvent(STUDENT_ID, { ...PASS, result: "fail" });

  expect(getProgress(firstGate).complete).toBe(true);
});

test("correcting the date of a pass corrects the gate item's date", async () => {
  const { events, getProgress } = await setUpEvents();
  const { id } = await events.addEvent(STUDENT_ID, PASS);

  await events.updateEvent(STUDENT_ID, id, { at: "2027-02-18T12:00:00.000Z", localDate: "2027-02-18" });

  expect(getProgress(firstGate).completedAt).toBe("2027-02-18");
});

test("correcting a pass to a failure clears the gate item", async () => {
  const { events, getProgress } = await setUpEvents();
  const { id } = await events.addEvent(STUDENT_ID, PASS);

  await events.updateEvent(STUDENT_ID, id, { result: "fail" });

  expect(getProgress(firstGate).complete).toBe(false);
});

test("moving a pass to another gate moves the completion", async () => {
  const { events, getProgress } = await setUpEvents();
  const { id } = await events.addEvent(STUDENT_ID, PASS);

  await events.updateEvent(STUDENT_ID, id, { gateItemId: secondGate.id, stage: 2 });

  expect([firstGate, secondGate].map((gate) => getProgress(gate).complete)).toEqual([false, true]);
});

test("deleting the only pass clears the gate item", async () => {
  const { events, getProgress } = await setUpEvents();
  const { id } = await events.addEvent(STUDENT_ID, PASS);

  await events.deleteEvent(STUDENT_ID, id);

  expect(getProgress(firstGate).complete).toBe(false);
});

test("deleting a duplicate pass keeps the gate item complete", async () => {
  const { events, getProgress } = await setUpEvents();
  await events.addEvent(STUDENT_ID, PASS);
  const { id } = await events.addEvent(STUDENT_ID, PASS);

  await events.deleteEvent(STUDENT_ID, id);

  expect(getProgress(firstGate).complete).toBe(true);
});

test("each attempt is its own event", async () => {
  const { events, listEvents } = await setUpEvents();

  await events.addEvent(STUDENT_ID, { ...PASS, result: "fail" });
  await events.addEvent(STUDENT_ID, PASS);

  expect(listEvents().map((event) => event.result)).toEqual(["fail", "pass"]);
});
