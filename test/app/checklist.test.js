import { fireEvent, screen } from "@testing-library/react-native";
import ItemRow from "../../app/screens/checklist/ItemRow";
import { buildInstructor, buildItemProgress, buildTemplate } from "../support/builders";
import { chooseDate, enterText, pressButton, pressByRole, pressRadio } from "../support/interactions";
import { openStudentDetail } from "../support/openStudentDetail";

// Wraps the real component, to count its renders.
jest.mock("../../app/screens/checklist/ItemRow", () =>
  jest.fn(jest.requireActual("../../app/screens/checklist/ItemRow").default),
);

const template = buildTemplate({ itemCount: 4 });

function openChecklist(seed) {
  return openStudentDetail({ template, itemProgress: [buildItemProgress(template.items[0])], ...seed });
}

const listItemTitles = (options) =>
  screen.queryAllByRole("checkbox", options).map((row) => row.props.accessibilityLabel);
const listRenderedTitles = () => [...new Set(ItemRow.mock.calls.map(([props]) => props.item.title))];

describe("marking", () => {
  test("a tap marks the item with today's date and a light haptic", async () => {
    const { adapters } = await openChecklist();

    await pressByRole("checkbox", "Item 3");

    expect(screen.getByRole("checkbox", { name: "Item 3", checked: true })).toHaveTextContent(/Mar 1/);
    expect(adapters.haptics.getImpactCount()).toBe(1);
  });

  test("Undo brings back the original date", async () => {
    await openChecklist();

    await pressByRole("checkbox", "Item 1");
    await pressButton("Undo");

    expect(screen.getByRole("checkbox", { name: "Item 1", checked: true })).toHaveTextContent(/Feb 1/);
  });

  test("Mark everything up to here can be undone", async () => {
    await openChecklist();

    await pressButton("Options for Item 3");
    await pressButton(/^Mark everything up to here/);
    expect(listItemTitles({ checked: true })).toEqual(["Item 1", "Item 2", "Item 3"]);

    await pressButton("Undo");
    expect(listItemTitles({ checked: true })).toEqual(["Item 1"]);
  });

  test("a failed write marks nothing until a retry succeeds", async () => {
    const { adapters } = await openChecklist();
    adapters.storage.failNextWrite();

    await pressByRole("checkbox", "Item 2");
    expect(screen.getByRole("heading", { name: "Not saved" })).toBeOnTheScreen();
    expect(listItemTitles({ checked: true, includeHiddenElements: true })).toEqual(["Item 1"]);

    await pressButton("Try again");
    expect(listItemTitles({ checked: true })).toEqual(["Item 1", "Item 2"]);
  });
});

describe("rendering", () => {
  test("re-renders only the marked row", async () => {
    await openStudentDetail({ template });
    ItemRow.mockClear();

    await pressByRole("checkbox", "Item 3");

    expect(listRenderedTitles()).toEqual(["Item 3"]);
  });

  test("also re-renders the row that becomes the next item", async () => {
    await openStudentDetail({ template });
    ItemRow.mockClear();

    await pressByRole("checkbox", "Item 1");

    expect(listRenderedTitles()).toEqual(["Item 1", "Item 2"]);
  });
});

describe("browsing", () => {
  test.each([
    ["To do 3", ["Item 2", "Item 3", "Item 4"]],
    ["Done 1", ["Item 1"]],
  ])("the filter %s lists %j", async (filterName, expectedTitles) => {
    await openChecklist();

    await pressRadio(filterName);

    expect(listItemTitles().sort()).toEqual(expectedTitles);
  });

  test("a category collapses", async () => {
    await openChecklist();

    await pressButton("Flight, 1 of 4");

    expect(listItemTitles()).toEqual([]);
  });

  test("Next up expands the category of the next item", async () => {
    await openChecklist();
    await pressButton("Flight, 1 of 4");

    await pressButton("Next up: Item 2");

    expect(await screen.findByRole("checkbox", { name: "Item 2" })).toHaveTextContent(/Next up/);
  });
});

describe("the item sheet", () => {
  test("opens on a long press and saves the note and date", async () => {
    const { adapters } = await openChecklist();

    fireEvent(screen.getByRole("checkbox", { name: "Item 1" }), "longPress");
    await enterText("Note", "More right rudder");
    await chooseDate(adapters, "Completed on", "2027-01-20");
    await pressButton("Save");

    expect(await screen.findByRole("checkbox", { name: "Item 1" })).toHaveTextContent(/Jan 20.*More right rudder/);
  });

  test("keeps a typed note when the user declines to discard it", async () => {
    await openChecklist();
    await pressButton("Options for Item 2");
    await enterText("Note", "More right rudder");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("More right rudder");
  });

  test("opens the item's endorsement for the template's rating", async () => {
    const items = [{ ...template.items[0], endorsementCode: "practicalTestPrerequisites" }];
    await openStudentDetail({ template: { ...template, rating: "commercial", items }, instructor: buildInstructor() });

    await pressButton("Options for Item 1");
    await pressButton(/^Issue endorsement/);

    expect(await screen.findByDisplayValue("Commercial Pilot Airplane Single-Engine Land")).toBeOnTheScreen();
  });
});

describe("reassigning", () => {
  async function pickFlightReview() {
    await openChecklist();
    await pressButton("More options");
    await pressButton("Assign template");
    await pressRadio("Flight Review");
  }

  test("keeps unmatched progress under Earlier training", async () => {
    await pickFlightReview();

    await pressButton("Switch template");
    await pressRadio("Done 0");
    await pressButton("Earlier training, 1 item");

    expect(screen.getByText("Item 1")).toBeOnTheScreen();
  });

  test("changes nothing when cancelled", async () => {
    await pickFlightReview();

    await pressButton("Cancel");

    expect(screen.getByRole("progressbar", { name: "Checklist completion" })).toHaveTextContent("25%");
  });
});
