import { STUDENT_FORM_SCHEMA, toStudentFields, toStudentFormValues } from "../../../domain/students/studentForm";
import { buildStudent } from "../../support/builders";

const VALUES = toStudentFormValues(buildStudent());
const PASTED_VALUES = {
  firstName: " \u200eMaya\n",
  lastName: "Okafor\u00a0",
  email: "Maya Okafor <maya@example.com> ",
  phone: "tel:555\u20110142",
  certNumber: "\t4412987 ",
};

test.each([{}, PASTED_VALUES, { lastName: "𠮷".repeat(60) }, { email: "  ", phone: "  " }, { phone: "٥٥٥٠١٤٢" }])(
  "accepts %j",
  (overrides) => {
    expect(STUDENT_FORM_SCHEMA.isValidSync({ ...VALUES, ...overrides })).toBe(true);
  },
);

test.each([
  ["Enter a first name.", { firstName: " \u200b " }],
  ["Enter a last name.", { lastName: undefined }],
  ["Use 60 characters or fewer.", { middleName: "a".repeat(61) }],
  ["Enter an email address like name@example.com.", { email: "maya@gmail" }],
  ["Enter an email address like name@example.com.", { email: "A <a@example.com>, B <b@example.com>" }],
  ["Enter a phone number, or leave this blank.", { phone: "none" }],
  ["Use 10,000 characters or fewer.", { notes: "a".repeat(10_001) }],
])("reports %j", (expected, overrides) => {
  expect(() => STUDENT_FORM_SCHEMA.validateSync({ ...VALUES, ...overrides })).toThrow(expected);
});

test("stores pasted values like clean ones", () => {
  expect(toStudentFields({ ...VALUES, ...PASTED_VALUES })).toMatchObject({
    firstName: "Maya",
    lastName: "Okafor",
    email: "maya@example.com",
    phone: "555-0142",
    certNumber: "4412987",
  });
});

test("stores a blank email, phone and certificate number as null", () => {
  expect(toStudentFields(VALUES)).toMatchObject({ email: null, phone: null, certNumber: null });
});
