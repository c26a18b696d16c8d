import { findDuplicateStudent } from "../../../domain/students/duplicates";
import { buildStudent } from "../../support/builders";

const NAME = { firstName: "Ana", middleName: "María", lastName: "de la Cruz" };
const EXISTING_STUDENT = buildStudent({ ...NAME, email: "ana@example.com", phone: "(555) 010-0142" });

test.each([
  [{ email: "ANA@example.com" }, "email"],
  [{ phone: "+1 555 010 0142 x12" }, "phone"],
  [{ firstName: "ANA", lastName: "Delacruz" }, "name"],
  [{ firstName: "Ana Maria", lastName: "de la Cruz" }, "name"],
  [{ ...NAME, middleName: "M." }, "name"],
])("matches %j by %s", (overrides, expected) => {
  expect(findDuplicateStudent(buildStudent(overrides), [EXISTING_STUDENT]).matchedFields).toEqual([expected]);
});

test.each([{ ...NAME, middleName: "Lucía" }, { firstName: "Ana" }, { phone: "(556) 010-0142" }, { phone: "0142" }])(
  "does not match %j",
  (overrides) => {
    expect(findDuplicateStudent(buildStudent(overrides), [EXISTING_STUDENT])).toBeNull();
  },
);

test("does not match two students that both lack an email and a phone", () => {
  expect(findDuplicateStudent(buildStudent(), [buildStudent(NAME)])).toBeNull();
});

test("returns the student with the most matching fields", () => {
  const sibling = buildStudent({ phone: EXISTING_STUDENT.phone });
  expect(findDuplicateStudent({ ...EXISTING_STUDENT }, [sibling, EXISTING_STUDENT]).student).toBe(EXISTING_STUDENT);
});
