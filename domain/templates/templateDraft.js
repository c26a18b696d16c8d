// A draft is a template in the editor: { name, pathType, rating, items }. Each item has its final id, and no order.
import { object } from "yup";
import { MAX_NAME_LENGTH, MAX_TEMPLATE_ITEM_COUNT, MAX_TITLE_LENGTH } from "../../constants/limits";
import { foldText, formatCount } from "../text";
import { createLineSchema } from "../textLength";

export const EMPTY_DRAFT = { name: "", pathType: "part61", rating: null, items: [] };

const ITEM_LIMIT_MESSAGE = `A template holds up to ${MAX_TEMPLATE_ITEM_COUNT} items.`;

export const TEMPLATE_SCHEMA = object({
  name: createLineSchema(MAX_NAME_LENGTH).required("Enter a name."),
});

export const TEMPLATE_ITEM_SCHEMA = object({
  title: createLineSchema(MAX_TITLE_LENGTH).required("Enter a title."),
});

export function createDraftItem({
  id,
  title = "",
  kind = "lesson",
  category = "flight",
  stageGate = false,
  reference = null,
  endorsementCode = null,
}) {
  return { id, title, kind, category, stageGate, reference, endorsementCode };
}

export function createTemplateDraft({ name, pathType, rating, items }) {
  return { name, pathType, rating, items: items.map(createDraftItem) };
}

/** Returns a draft copy of template, with new item ids and a name that none of ownTemplates has. */
export function createDraftCopy(template, ownTemplates, createId) {
  const items = template.items.map((item) => ({ ...item, id: createId() }));
  return createTemplateDraft({ ...template, name: createCopyName(template.name, ownTemplates), items });
}

function createCopyName(name, ownTemplates) {
  const usedNames = new Set(ownTemplates.map((template) => foldText(template.name)));
  let copyName = `${name} copy`;
  for (let copyNumber = 2; usedNames.has(foldText(copyName)); copyNumber += 1) copyName = `${name} copy ${copyNumber}`;
  return copyName;
}

export function insertItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem(items, itemId) {
  return items.filter((item) => item.id !== itemId);
}

/** Moves the item by offset positions. Returns items itself when the destination is outside the list. */
export function moveItem(items, itemId, offset) {
  const index = items.findIndex((item) => item.id === itemId);
  if (index === -1 || !items[index + offset]) return items;
  return insertItem(removeItem(items, itemId), index + offset, items[index]);
}

/** Returns the reason why a template cannot have itemCount items, or undefined when it can. */
export function findItemCountError(itemCount) {
  if (itemCount === 0) return "Add at least one item.";
  return itemCount > MAX_TEMPLATE_ITEM_COUNT ? ITEM_LIMIT_MESSAGE : undefined;
}

/** Returns the reason why the pasted titles cannot join itemCount existing items, or undefined when they can. */
export function findPasteError(titles, itemCount) {
  if (titles.length === 0) return "Paste or type one item per line.";
  const longTitle = titles.find((title) => title.length > MAX_TITLE_LENGTH);
  if (longTitle) return `Shorten “${longTitle.slice(0, 30)}…” to ${MAX_TITLE_LENGTH} characters or fewer.`;
  const excessCount = itemCount + titles.length - MAX_TEMPLATE_ITEM_COUNT;
  return excessCount > 0 ? `${ITEM_LIMIT_MESSAGE} Remove ${formatCount(excessCount, "line")}.` : undefined;
}
