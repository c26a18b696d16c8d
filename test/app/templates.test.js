import { act, screen } from "@testing-library/react-native";
import { buildStudent, buildTemplate, TEMPLATE_ID } from "../support/builders";
import { enterText, pressButton, pressByRole, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const SEED = { templates: [buildTemplate({ itemCount: 3 })], students: [buildStudent({ templateId: TEMPLATE_ID })] };

async function openFromTab(buttonName, seed) {
  const { services } = await renderApp({ seed });
  await pressTab("Templates");
  await pressButton(buttonName);
  const getLastTemplate = () => services.store.listOwnTemplates().at(-1);
  return { services, getLastTemplate, listTitles: () => getLastTemplate().items.map((item) => item.title) };
}

async function chooseItemOption(title, label) {
  await pressButton(`Move or remove ${title}`);
  await pressButton(label);
}

test("requires a name and an item", async () => {
  await openFromTab("Create template");
  await pressButton("Save");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Add at least one item.")).toBeOnTheScreen();
});

test("creates a template from a pasted list", async () => {
  const { getLastTemplate } = await openFromTab("Create template");
  await enterText("Name", "Tailwheel");
  await pressButton("Paste a list");
  await enterText("One item per line", "1. Ground loops\r\n\r\n2. 61.31 review\r\n");
  await pressRadio("Ground");
  await pressButton("Add 2 items");
  await pressButton("Save");
  expect(getLastTemplate().items).toMatchObject([
    { title: "Ground loops", category: "ground" },
    { title: "61.31 review", category: "ground" },
  ]);
});

test("adds a stage gate", async () => {
  const { getLastTemplate } = await openFromTab(/^School syllabus/, SEED);
  await pressButton("Add item");
  await enterText("Title", "Stage 1 check");
  await pressByRole("checkbox", "Stage gate");
  await pressButton("Add to template");
  await pressButton("Save");
  expect(getLastTemplate().items[3]).toMatchObject({ title: "Stage 1 check", stageGate: true });
});

test("says how many students a save affects", async () => {
  await openFromTab(/^School syllabus/, SEED);
  await enterText("Name", "Club syllabus");
  await pressButton("Save");
  expect(screen.getByText("Saved as version 2. Updated for 1 student.")).toBeOnTheScreen();
});

test.each([
  ["Move up", ["Item 2", "Item 1", "Item 3"]],
  ["Move down", ["Item 1", "Item 3", "Item 2"]],
  ["Duplicate item", ["Item 1", "Item 2", "Item 2", "Item 3"]],
  ["Remove item", ["Item 1", "Item 3"]],
])("saves the result of %s", async (label, expected) => {
  const { listTitles } = await openFromTab(/^School syllabus/, SEED);
  await chooseItemOption("Item 2", label);
  await pressButton("Save");
  expect(listTitles()).toEqual(expected);
});

test("returns a removed item to its index on Undo", async () => {
  await openFromTab(/^School syllabus/, SEED);
  await chooseItemOption("Item 2", "Remove item");
  await pressButton("Undo");
  expect(screen.getByRole("button", { name: /^2\. Item 2/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^3\. Item 3/ })).toBeOnTheScreen();
});

test("duplicates a read-only built-in template", async () => {
  const { getLastTemplate } = await openFromTab(/^Flight Review/);
  expect(screen.queryByLabelText("Name")).toBeNull();
  await pressButton("Duplicate");
  await pressButton("Save");
  expect(getLastTemplate().name).toBe("Flight Review copy");
});

test("deletes a template in use after naming the effect", async () => {
  const { getLastTemplate } = await openFromTab(/^School syllabus/, SEED);
  await pressButton("More options");
  await pressButton("Delete template");
  expect(screen.getByText(/^1 student will have no template/)).toBeOnTheScreen();
  await pressButton("Delete template");
  expect(getLastTemplate()).toBeUndefined();
});

test("saves the edits as a new template when the original is deleted meanwhile", async () => {
  const { services, listTitles } = await openFromTab(/^School syllabus/, SEED);
  await chooseItemOption("Item 2", "Move up");
  await act(() => services.templates.deleteTemplate(TEMPLATE_ID));
  await pressButton("Save");
  expect(listTitles()).toEqual(["Item 2", "Item 1", "Item 3"]);
});
