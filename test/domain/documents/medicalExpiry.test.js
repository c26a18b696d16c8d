import { calculateMedicalExpiry } from "../../../domain/documents/medicalExpiry";

test.each([
  ["under 40", { expiryBasis: "under40", examDate: "2027-03-14" }, "2032-03-31"],
  ["40 or older", { expiryBasis: "atLeast40", examDate: "2027-03-15" }, "2029-03-31"],
  ["a period that ends on a leap day", { expiryBasis: "atLeast40", examDate: "2026-02-01" }, "2028-02-29"],
  [
    "BasicMed, course first",
    { expiryBasis: "basicMed", examDate: "2025-01-15", courseDate: "2025-02-03" },
    "2027-02-28",
  ],
  ["BasicMed, exam first", { expiryBasis: "basicMed", examDate: "2025-01-15", courseDate: "2027-02-03" }, "2029-01-31"],
])("calculates the last valid day for %s", (_, values, expectedDate) => {
  expect(calculateMedicalExpiry(values)).toBe(expectedDate);
});

test.each([
  ["the age", { expiryBasis: null, examDate: "2027-01-12" }],
  ["the exam date", { expiryBasis: "under40", examDate: null }],
  ["the BasicMed course date", { expiryBasis: "basicMed", examDate: "2027-01-12", courseDate: null }],
])("returns null without %s", (_, values) => {
  expect(calculateMedicalExpiry(values)).toBeNull();
});
