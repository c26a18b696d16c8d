import * as fc from "fast-check";
import { BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";
import { calculateCompletion } from "../../domain/checklist/completion";
import { listEarlierTraining } from "../../domain/checklist/earlierTraining";
import { indexItemProgress, omitTransferredProgress } from "../../domain/checklist/progress";
import { previewReassignment } from "../../domain/checklist/reassignment";
import { getCurrentStage } from "../../domain/checklist/stageGates";
import { getAssignment } from "../../services/checklist/assignment";
import { buildEvent, buildItemProgress, buildStudent, buildTemplate, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const PRIVATE = BUILT_IN_TEMPLATES_BY_ID["private-part141"];

/** A title that starts with "Stage" is a gate. */
function buildCourse(id, titles) {
  const template = buildTemplate({ id, itemCount: titles.length });
  const toItem = (title, index) => ({ ...template.items[index], title, stageGate: title.startsWith("Stage") });
  return { ...template, items: titles.map(toItem) };
}

function buildPass(gateItem) {
  return buildEvent({ type: "stageCheck", stage: 1, gateItemId: gateItem.id, result: "pass" });
}

/** The student starts on the first of templates. */
async function setUpAssignment(templates, children) {
  const students = [buildStudent({ templateId: templates[0].id })];
  const seed = { templates: templates.filter((template) => !template.builtIn), students, ...children };
  const { store, checklist } = (await createTestServices({ seed })).services;
  const evaluateRule = (rule, ...args) => {
    const { studentRecords, template } = getAssignment(store, STUDENT_ID);
    return rule(studentRecords, template, ...args);
  };
  return {
    store,
    checklist,
    evaluateRule,
    assignTemplate: (template) => checklist.assignTemplate(STUDENT_ID, template?.id ?? null),
    updateRecord: (...args) => store.edit((transaction) => transaction.update(...args)),
    getProgress: (item) => indexItemProgress(store.getStudentRecords(STUDENT_ID).itemProgress).get(item.id),
    listEarlierTitles: () => evaluateRule(listEarlierTraining).map((progress) => progress.titleSnapshot),
  };
}

const courseA = buildCourse("a", ["Taxi", "Stalls", "Spins", "Stage 1"]);
const courseB = buildCourse("b", ["stalls", "Taxi", "Slips", "Stage 1"]);
const [taxiA, , spinsA, gateA] = courseA.items;
const [, taxiB] = courseB.items;
const TAXI_PROGRESS = { complete: true, completedAt: "2027-01-15", note: "Rides the brakes" };

function setUpCourses(children) {
  const itemProgress = [buildItemProgress(taxiA, TAXI_PROGRESS), buildItemProgress(spinsA)];
  return setUpAssignment([courseA, courseB], { itemProgress, ...children });
}

describe("a template edit", () => {
  test("adds a new item to the student", async () => {
    const { store, evaluateRule } = await setUpCourses();

    await store.edit((transaction) => transaction.create("templateItem", { templateId: "a", title: "Night" }));

    expect(evaluateRule(calculateCompletion)).toEqual({ completedItemCount: 2, totalItemCount: 5, percentage: 40 });
  });

  test("keeps the progress of a renamed item", async () => {
    const { updateRecord, evaluateRule } = await setUpCourses();

    await updateRecord("templateItem", taxiA, { title: "Ground handling" });

    expect(evaluateRule(calculateCompletion).completedItemCount).toBe(2);
  });

  test("moves a removed item to earlier training with its date and note", async () => {
    const { updateRecord, evaluateRule } = await setUpCourses();

    await updateRecord("templateItem", taxiA, { deleted: true });

    expect(evaluateRule(listEarlierTraining)).toMatchObject([{ titleSnapshot: "Taxi", ...TAXI_PROGRESS }]);
  });
});

describe("reassignment", () => {
  test("carries the date and note to the matching item", async () => {
    const { assignTemplate, getProgress } = await setUpCourses();

    await assignTemplate(courseB);

    expect(getProgress(taxiB)).toMatchObject(TAXI_PROGRESS);
  });

  test("lists only unmatched items as earlier training", async () => {
    const { assignTemplate, listEarlierTitles } = await setUpCourses();

    await assignTemplate(courseB);

    expect(listEarlierTitles()).toEqual(["Spins"]);
  });

  test("matches an item by its current title", async () => {
    const { updateRecord, assignTemplate, listEarlierTitles } = await setUpCourses();
    await updateRecord("templateItem", spinsA, { title: "Slips" });

    await assignTemplate(null);
    await assignTemplate(courseB);

    expect(listEarlierTitles()).toEqual([]);
  });

  test("restores all progress on a return to the first template", async () => {
    const { assignTemplate, getProgress } = await setUpCourses();

    await assignTemplate(courseB);
    await assignTemplate(courseA);

    expect([taxiA, spinsA].map(getProgress)).toMatchObject([TAXI_PROGRESS, { complete: true }]);
  });

  test("keeps a correction on a return to the first template", async () => {
    const { checklist, assignTemplate, getProgress } = await setUpCourses();
    await assignTemplate(courseB);
    await checklist.updateItemProgress(STUDENT_ID, taxiB.id, { complete: false, note: "" });

    await assignTemplate(courseA);

    expect(getProgress(taxiA)).toMatchObject({ complete: false, note: "" });
  });

  test("carries progress across a period without a template", async () => {
    const { assignTemplate, getProgress } = await setUpCourses();

    await assignTemplate(null);
    await assignTemplate(courseB);

    expect(getProgress(taxiB)).toMatchObject(TAXI_PROGRESS);
  });

  test("carries progress and a pass from a deleted template", async () => {
    const itemProgress = [buildItemProgress(taxiA), buildItemProgress(gateA)];
    const { updateRecord, assignTemplate, evaluateRule } = await setUpCourses({
      itemProgress,
      events: [buildPass(gateA)],
    });
    await updateRecord("template", courseA, { deleted: true });

    await assignTemplate(courseB);

    expect([evaluateRule(calculateCompletion).percentage, evaluateRule(getCurrentStage)]).toEqual([50, null]);
  });

  test("keeps both dates of an item that was completed in both templates", async () => {
    const itemProgress = [buildItemProgress(taxiA, TAXI_PROGRESS), buildItemProgress(taxiB)];
    const { assignTemplate, getProgress } = await setUpCourses({ itemProgress });

    await assignTemplate(courseB);

    expect([taxiA, taxiB].map(getProgress)).toMatchObject([TAXI_PROGRESS, { completedAt: "2027-02-01" }]);
  });

  test("rejects a template that does not exist", async () => {
    const { assignTemplate } = await setUpCourses();

    await expect(assignTemplate({ id: "missing" })).rejects.toMatchObject({ code: "record/not-found" });
  });

  test("from Private to Commercial carries no task over", async () => {
    const { commercial } = BUILT_IN_TEMPLATES_BY_ID;
    const itemProgress = PRIVATE.items.map((item) => buildItemProgress(item));
    const { assignTemplate, getProgress } = await setUpAssignment([PRIVATE], { itemProgress });

    await assignTemplate(commercial);

    expect(commercial.items.filter((item) => item.kind === "task" && getProgress(item))).toEqual([]);
  });

  test("from a built-in to its edited copy carries every item and pass", async () => {
    const editedItems = [{ title: "Facility tour" }, ...PRIVATE.items].reverse();
    const items = editedItems.map((item, order) => ({ ...item, id: `copy-${order}`, templateId: "copy", order }));
    const copy = buildTemplate({ id: "copy", items });
    const itemProgress = PRIVATE.items.map((item) => buildItemProgress(item));
    const events = PRIVATE.items.filter((item) => item.stageGate).map(buildPass);
    const { assignTemplate, evaluateRule } = await setUpAssignment([PRIVATE, copy], { itemProgress, events });

    await assignTemplate(copy);

    expect(evaluateRule(calculateCompletion).completedItemCount).toBe(PRIVATE.items.length);
    expect(evaluateRule(listEarlierTraining)).toEqual([]);
    expect(evaluateRule(getCurrentStage)).toBeNull();
  });

  test("to another course clears none of its gates", async () => {
    const instrument = buildCourse("other", ["Holds", "Approaches", "Stage 1"]);
    const children = { itemProgress: courseA.items.map((item) => buildItemProgress(item)), events: [buildPass(gateA)] };
    const { assignTemplate, evaluateRule } = await setUpAssignment([courseA, instrument], children);

    await assignTemplate(instrument);

    expect(evaluateRule(getCurrentStage)).toBe(1);
  });
});

describe("any sequence of reassignments", () => {
  const titles = fc.array(fc.constantFrom("Taxi", "Stalls", "Solo", "Stage 1"), { minLength: 1, maxLength: 6 });
  const sequences = fc.array(fc.nat(3), { minLength: 1, maxLength: 6 });

  /** Completes and annotates the first of three generated courses. Index 3 in the sequence means no template. */
  function checkSequences(checkSequence) {
    const property = fc.asyncProperty(fc.tuple(titles, titles, titles), sequences, async (titleLists, indexes) => {
      const courses = titleLists.map((titleList, index) => buildCourse(`course-${index}`, titleList));
      const itemProgress = courses[0].items.map((item) => buildItemProgress(item, { note: item.id }));
      const templates = indexes.map((index) => courses[index] ?? null);
      await checkSequence({ ...(await setUpAssignment(courses, { itemProgress })), itemProgress, templates });
    });
    return fc.assert(property, { seed: 2, numRuns: 150 });
  }

  test("keeps each completion and note exactly once", () =>
    checkSequences(async ({ store, assignTemplate, itemProgress, templates }) => {
      const listNotes = (records) => records.flatMap(({ complete, note }) => (complete ? [note] : [])).sort();

      for (const template of templates) await assignTemplate(template);

      expect(listNotes(omitTransferredProgress(store.getStudentRecords(STUDENT_ID).itemProgress))).toEqual(
        listNotes(itemProgress),
      );
    }));

  test("has the outcome that its preview states", () =>
    checkSequences(async ({ assignTemplate, evaluateRule, templates }) => {
      for (const template of templates) {
        const preview = evaluateRule(previewReassignment, template);

        await assignTemplate(template);

        expect(preview).toMatchObject({
          completedItemCount: evaluateRule(calculateCompletion).completedItemCount,
          earlierItemCount: evaluateRule(listEarlierTraining).length,
        });
      }
    }));
});
