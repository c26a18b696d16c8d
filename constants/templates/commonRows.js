// One-time requirements whose progress carries over between ratings. Sources: 49 CFR 1552 and 14 CFR 61.
import { REGULATORY } from "./createTemplate";

export const TSA_CHECK_ROW = [
  "tsa",
  REGULATORY,
  "TSA citizenship or eligibility check",
  "49 CFR 1552.7",
  "tsaCitizenship",
];

export const STUDENT_CERTIFICATE_ROW = ["student-certificate", REGULATORY, "Student pilot certificate", "§ 61.83"];
