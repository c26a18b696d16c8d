export const GROUND_TASK = { kind: "task", category: "ground", stageGate: false };
export const GROUND_LESSON = { kind: "lesson", category: "ground", stageGate: false };
export const FLIGHT_TASK = { kind: "task", category: "flight", stageGate: false };
export const FLIGHT_LESSON = { kind: "lesson", category: "flight", stageGate: false };
export const REGULATORY = { kind: "regulatory", category: "regulatory", stageGate: false };
export const STAGE_GATE = { kind: "lesson", category: "flight", stageGate: true };

/**
 * Creates a built-in template. Each of `rows` is [slug, itemType, title, reference?, endorsementCode?], where itemType
 * is one of the constants above. Rows are in teaching order across categories.
 *
 * An item's id is `${id}-${slug}`. Stored progress refers to it, so never change, remove or reuse a slug.
 * Progress carries over between templates on category, title and reference, so a requirement that each rating repeats
 * needs the rating in its title.
 */
export function createTemplate({ id, name, pathType, description, rating, rows }) {
  const items = rows.map((row) => createItem(id, row));
  return { id, name, pathType, description, rating, version: 1, builtIn: true, items };
}

function createItem(templateId, [slug, itemType, title, reference, endorsementCode]) {
  const item = { id: `${templateId}-${slug}`, title, ...itemType };
  if (reference) item.reference = reference;
  if (endorsementCode) item.endorsementCode = endorsementCode;
  return item;
}
