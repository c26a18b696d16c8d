import { getDisplayName, getFullName, getInitials } from "../../../domain/students/studentName";
import { buildStudent } from "../../support/builders";

test("omits the middle name from the display name", () => {
  expect(getDisplayName(buildStudent({ middleName: "Adaeze" }))).toBe("Maya Okafor");
});

test.each([
  ["Adaeze", "Maya Adaeze Okafor"],
  ["", "Maya Okafor"],
])("builds the full name with the middle name %j", (middleName, expected) => {
  expect(getFullName(buildStudent({ middleName }))).toBe(expected);
});

test.each([
  ["Maya", "Okafor", "MO"],
  ["Ana María", "de la Cruz", "AC"],
  ["élodie", "martin", "ÉM"],
  ["伟", "王", "伟王"],
  ["太郎", "𠮷田", "太𠮷"],
  ["", "", ""],
])("returns the initials of %j %j", (firstName, lastName, expected) => {
  expect(getInitials({ firstName, lastName })).toBe(expected);
});
