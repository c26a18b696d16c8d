// Sources: FAA Private Pilot Airplane ACS (FAA-S-ACS-6C) and 14 CFR 61.109(a).
import { createTemplate, FLIGHT_LESSON, REGULATORY } from "./createTemplate";
import {
  CHECKRIDE_ROWS,
  DUAL_CROSS_COUNTRY_ROWS,
  FIRST_SOLO_ROWS,
  PRE_SOLO_ROWS,
  SOLO_CROSS_COUNTRY_ROWS,
  TEST_PREPARATION_ROWS,
} from "./privateRows";

export const PRIVATE_PART_61_TEMPLATE = createTemplate({
  id: "private-part61",
  name: "Private Pilot",
  pathType: "part61",
  description: "From first lesson to checkride in a single-engine airplane, with every ACS task and sign-off.",
  rating: "private",
  rows: [
    ...PRE_SOLO_ROWS,
    ...FIRST_SOLO_ROWS,
    ...DUAL_CROSS_COUNTRY_ROWS,
    ...SOLO_CROSS_COUNTRY_ROWS,
    ["long-solo-xc", FLIGHT_LESSON, "150 NM solo cross-country", "§ 61.109(a)(5)"],
    ["solo-xc-hours", REGULATORY, "5 hours of solo cross-country", "§ 61.109(a)(5)"],
    ["solo-hours", REGULATORY, "10 hours of solo flight", "§ 61.109(a)(5)"],
    ...TEST_PREPARATION_ROWS,
    ["preparation-hours", REGULATORY, "3 hours of private checkride prep", "§ 61.109(a)(4)"],
    ["total-hours", REGULATORY, "40 hours of total flight time", "§ 61.109(a)"],
    ...CHECKRIDE_ROWS,
  ],
});
