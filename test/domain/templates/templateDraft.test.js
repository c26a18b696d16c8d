import { createDraft, findPasteError, moveItem, TEMPLATE_SCHEMA } from "../../../domain/templates/templateDraft";
import { buildTemplate } from "../../support/builders";

test.each([
  ["Enter a name.", { name: "  " }],
  ["Add at least one item.", { itemCount: 0 }],
  ["A template holds up to 500 items.", { itemCount: 501 }],
])("reports %j", (expected, overrides) => {
  expect(() => TEMPLATE_SCHEMA.validateSync(createDraft(buildTemplate(overrides)))).toThrow(expected);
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
