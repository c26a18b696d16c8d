import { BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";
import { calculateCompletion } from "../../domain/checklist/completion";
import { listEarlierTraining } from "../../domain/checklist/earlierTraining";
import { createTemplateDraft } from "../../domain/templates/templateDraft";
import { buildItemProgress, buildStudent, buildTemplate, STUDENT_ID, TEMPLATE_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const TEMPLATE = buildTemplate({ itemCount: 3 });
const DRAFT = createTemplateDraft(TEMPLATE);
const [FIRST_ITEM, SECOND_ITEM, THIRD_ITEM] = DRAFT.items;
const PROGRESS = [
  buildItemProgress(FIRST_ITEM),
  buildItemProgress(SECOND_ITEM, { complete: false, note: "More right rudder" }),
];

async function setUpServices() {
  const seed = { templates: [TEMPLATE], students: [buildStudent({ templateId: TEMPLATE_ID })], itemProgress: PROGRESS };
  const { services } = await createTestServices({ seed });
  const saveItems = (items) => services.templates.updateTemplate(TEMPLATE_ID, DRAFT, { ...DRAFT, items });
  const listTitles = () => services.store.getTemplate(TEMPLATE_ID).items.map((item) => item.title);
  return { ...services, saveItems, listTitles };
}

test("saves added, renamed, moved and removed items", async () => {
  const { templates, saveItems, listTitles } = await setUpServices();
  await saveItems([THIRD_ITEM, templates.createDraftItem({ title: "Taxi" }), { ...FIRST_ITEM, title: "Run-up" }]);
  expect(listTitles()).toEqual(["Item 3", "Taxi", "Run-up"]);
});

test("increments the version on save", async () => {
  const { saveItems } = await setUpServices();
  await expect(saveItems([FIRST_ITEM])).resolves.toMatchObject({ version: 2 });
});

test("counts an added item in the student's completion", async () => {
  const { store, templates, saveItems } = await setUpServices();
  await saveItems([...DRAFT.items, templates.createDraftItem({ title: "Taxi" })]);
  expect(calculateCompletion(store.getStudentRecords(STUDENT_ID), store.getTemplate(TEMPLATE_ID)).percentage).toBe(25);
});

test("keeps the progress and notes of removed items as earlier training", async () => {
  const { store, saveItems } = await setUpServices();
  await saveItems([THIRD_ITEM]);
  expect(listEarlierTraining(store.getStudentRecords(STUDENT_ID), store.getTemplate(TEMPLATE_ID))).toEqual(PROGRESS);
});

test("keeps the progress and notes of a deleted template as earlier training", async () => {
  const { store, templates } = await setUpServices();
  await templates.deleteTemplate(TEMPLATE_ID);
  expect(listEarlierTraining(store.getStudentRecords(STUDENT_ID), store.getTemplate(TEMPLATE_ID))).toEqual(PROGRESS);
});

test("keeps the edits that were saved after the draft was opened", async () => {
  const { templates, saveItems, listTitles } = await setUpServices();
  await saveItems([{ ...FIRST_ITEM, title: "Run-up" }, SECOND_ITEM, templates.createDraftItem({ title: "Taxi" })]);
  await saveItems([FIRST_ITEM, { ...SECOND_ITEM, title: "Stalls" }, THIRD_ITEM]);
  expect(listTitles()).toEqual(["Run-up", "Stalls", "Taxi"]);
});

test.each([
  ["adds an item at the end", (newItem) => [...DRAFT.items, newItem], ["Item 1", "Item 3", "Item 2", "Taxi"]],
  ["adds an item at the start", (newItem) => [newItem, ...DRAFT.items], ["Taxi", "Item 1", "Item 3", "Item 2"]],
  ["removes an item", () => [SECOND_ITEM, THIRD_ITEM], ["Item 3", "Item 2"]],
])(
  "keeps a move that was saved after the draft was opened, when the draft %s",
  async (_, editItems, expectedTitles) => {
    const { templates, saveItems, listTitles } = await setUpServices();
    await saveItems([FIRST_ITEM, THIRD_ITEM, SECOND_ITEM]);
    await saveItems(editItems(templates.createDraftItem({ title: "Taxi" })));
    expect(listTitles()).toEqual(expectedTitles);
  },
);

test("copies a built-in template with its rating, references and endorsement codes, under new item ids", async () => {
  const { store, templates } = await setUpServices();
  const builtIn = BUILT_IN_TEMPLATES_BY_ID["private-part141"];
  const { id } = await templates.addTemplate(templates.createDraftCopy(builtIn));
  expect(store.getTemplate(id)).toMatchObject({
    name: "Private Pilot (Part 141) copy",
    rating: "private",
    items: builtIn.items.map((item) => ({ ...item, id: expect.not.stringContaining(item.id) })),
  });
});

test("numbers the name of a second copy", async () => {
  const { templates } = await setUpServices();
  await templates.addTemplate(templates.createDraftCopy(TEMPLATE));
  expect(templates.createDraftCopy(TEMPLATE).name).toBe("School syllabus copy 2");
});
