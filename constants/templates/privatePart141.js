// Sources: FAA Private Pilot Airplane ACS (FAA-S-ACS-6C) and 14 CFR 141 Appendix B.
// Part 141 fixes no stage count; each school's approved syllabus does (§ 141.55(c)(7)).
import { createTemplate, FLIGHT_LESSON, REGULATORY, STAGE_GATE } from "./createTemplate";
import {
  CHECKRIDE_ROWS,
  DUAL_CROSS_COUNTRY_ROWS,
  FIRST_SOLO_ROWS,
  PRE_SOLO_ROWS,
  SOLO_CROSS_COUNTRY_ROWS,
  TEST_PREPARATION_ROWS,
} from "./privateRows";

export const PRIVATE_PART_141_TEMPLATE = createTemplate({
  id: "private-part141",
  name: "Private Pilot (Part 141)",
  pathType: "part141",
  description:
    "A starting point with three stage checks, not an approved course. Duplicate it to match your school's syllabus.",
  rating: "private",
  rows: [
    ["enrollment", REGULATORY, "Enrolled in the private course", "§ 141.101"],
    ...PRE_SOLO_ROWS,
    ["stage-1", STAGE_GATE, "Stage 1 check", "Part 141 App. B"],
    ...FIRST_SOLO_ROWS,
    ...DUAL_CROSS_COUNTRY_ROWS,
    ["stage-2", STAGE_GATE, "Stage 2 check", "Part 141 App. B"],
    ...SOLO_CROSS_COUNTRY_ROWS,
    ["long-solo-xc", FLIGHT_LESSON, "100 NM solo cross-country", "Part 141 App. B"],
    ["solo-hours", REGULATORY, "5 hours of solo flight", "Part 141 App. B"],
    ["ground-hours", REGULATORY, "35 hours of ground training", "Part 141 App. B"],
    ...TEST_PREPARATION_ROWS,
    // Not shared with Part 61: these hours must be within 60 days of the test, not 2 calendar months.
    ["preparation-hours", REGULATORY, "3 hours of private prep within 60 days", "Part 141 App. B"],
    ["total-hours", REGULATORY, "35 hours of flight training", "Part 141 App. B"],
    ["stage-3", STAGE_GATE, "Stage 3 check", "Part 141 App. B"],
    ["end-of-course-test", REGULATORY, "Private end-of-course test passed", "Part 141 App. B"],
    ["graduation", REGULATORY, "Private course graduation certificate", "§ 61.71(a)"],
    ...CHECKRIDE_ROWS,
  ],
});
