import {
  INSTRUCTOR_FORM_SCHEMA,
  toInstructorFields,
  toInstructorFormValues,
} from "../../../domain/instructor/instructorForm";
import { buildInstructor } from "../../support/builders";

const buildValues = (overrides) => ({ ...toInstructorFormValues(buildInstructor()), ...overrides });

test.each(["1234567CFI", " 1234567 cfi ", "#1234567Cfi", "\u202a1234567\u00a0CFI\u202c"])(
  "stores the certificate number %j as 1234567CFI",
  (certNumber) => {
    expect(toInstructorFields(buildValues({ certNumber })).certNumber).toBe("1234567CFI");
  },
);

test("drops the date when the kind is none", () => {
  expect(toInstructorFields(buildValues({ certExpiryKind: "none" })).certExpiry).toBeNull();
});

test("needs no date when the kind is none", () => {
  expect(INSTRUCTOR_FORM_SCHEMA.isValidSync(buildValues({ certExpiryKind: "none", certExpiry: null }))).toBe(true);
});

test.each([
  [{ name: "  " }, "Enter your name."],
  [{ name: "a".repeat(61) }, "Use 60 characters or fewer."],
  [{ certNumber: "# " }, "Enter your certificate number."],
  [{ certExpiry: null }, "Choose the date"],
  [{ certExpiry: null, certExpiryKind: "expiration" }, "Choose the date"],
])("refuses %j", (overrides, expectedMessage) => {
  expect(() => INSTRUCTOR_FORM_SCHEMA.validateSync(buildValues(overrides))).toThrow(expectedMessage);
});
