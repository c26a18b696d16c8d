import { findItemCountError, findPasteError, moveItem, TEMPLATE_SCHEMA } from "../../../domain/templates/templateDraft";

test("requires a name", () => {
  expect(() => TEMPLATE_SCHEMA.validateSync({ name: "  " })).toThrow("Enter a name.");
});

test.each([
  [0, "Add at least one item."],
  [1, undefined],
  [500, undefined],
  [501, "A template holds up to 500 items."],
])("validates an item count of %i", (itemCount, expected) => {
  expect(findItemCountError(itemCount)).toBe(expected);
});

test.each([
  ["b", -1, "bac"],
  ["b", 1, "acb"],
  ["a", -1, "abc"],
  ["c", 1, "abc"],
])("moves item %s by %i", (itemId, offset, expected) => {
  const items = moveItem([{ id: "a" }, { id: "b" }, { id: "c" }], itemId, offset);
  expect(items.map((item) => item.id).join("")).toBe(expected);
});

test.each([
  ["Paste or type one item per line.", [], 0],
  [`Shorten “${"a".repeat(30)}…” to 200 characters or fewer.`, ["Taxi", "a".repeat(201)], 0],
  ["A template holds up to 500 items. Remove 1 line.", ["Taxi", "Run-up"], 499],
  [undefined, ["Taxi"], 499],
])("returns the paste error %j", (expected, titles, itemCount) => {
  expect(findPasteError(titles, itemCount)).toBe(expected);
});
