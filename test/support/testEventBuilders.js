import { toLocalInstant } from "../../domain/dates";
import { buildEvent } from "./builders";

/** Returns a pending Private Pilot checkride at noon on date. */
export function buildCheckride(date, overrides) {
  const at = toLocalInstant(date).toISOString();
  return buildEvent({ type: "checkride", rating: "private", at, localDate: date, ...overrides });
}

/** Returns a passed Private Pilot knowledge test at noon on date. */
export function buildKnowledgeTest(date, overrides) {
  return buildCheckride(date, { type: "knowledgeTest", result: "pass", score: 88, ...overrides });
}
