import { COMMERCIAL_TEMPLATE } from "./commercial";
import { FLIGHT_INSTRUCTOR_TEMPLATE } from "./flightInstructor";
import { FLIGHT_REVIEW_TEMPLATE } from "./flightReview";
import { INSTRUMENT_TEMPLATE } from "./instrument";
import { PRIVATE_PART_141_TEMPLATE } from "./privatePart141";
import { PRIVATE_PART_61_TEMPLATE } from "./privatePart61";
import { SPORT_TEMPLATE } from "./sport";

/** Single-engine land airplane checklists. Tasks and requirements are the FAA's; order and types are model-labelled. */
export const BUILT_IN_TEMPLATES = [
  PRIVATE_PART_61_TEMPLATE,
  PRIVATE_PART_141_TEMPLATE,
  INSTRUMENT_TEMPLATE,
  COMMERCIAL_TEMPLATE,
  FLIGHT_INSTRUCTOR_TEMPLATE,
  SPORT_TEMPLATE,
  FLIGHT_REVIEW_TEMPLATE,
];

export const BUILT_IN_TEMPLATES_BY_ID = Object.fromEntries(
  BUILT_IN_TEMPLATES.map((template) => [template.id, template]),
);
