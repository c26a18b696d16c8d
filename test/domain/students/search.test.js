import { searchSummaries, sortSummaries } from "../../../domain/students/search";
import { buildStudent } from "../../support/builders";

function buildSummary({ needsAttention = false, ...overrides }) {
  return { student: buildStudent(overrides), needsAttention };
}

function listFirstNames(summaries) {
  return summaries.map((summary) => summary.student.firstName);
}

const SUMMARIES = [
  buildSummary({ firstName: "José", lastName: "O’Neil-Muñoz", email: "j.pilot@example.com", phone: "(555) 010-0142" }),
  buildSummary({ firstName: "Maya", middleName: "Adaeze", certNumber: "FF-4412987" }),
  buildSummary({ firstName: "伟", lastName: "王" }),
];

test.each([
  ["  ", ["José", "Maya", "伟"]],
  ["JOSE", ["José"]],
  ["munoz  jos", ["José"]],
  ["o'neil munoz", ["José"]],
  ["Okafor, Maya", ["Maya"]],
  ["adaeze", ["Maya"]],
  ["王伟", ["伟"]],
  ["j.pilot@", ["José"]],
  ["Joe <j.pilot@example.com>", ["José"]],
  ["0100142", ["José"]],
  ["555.010", ["José"]],
  ["\u202a+1 (555) 010\u20110142\u202c", ["José"]],
  ["jose 0142", ["José"]],
  ["4412987", ["Maya"]],
  ["ff4412", ["Maya"]],
  ["maya munoz", []],
  ["[a-z]*", []],
])("searches for %j", (query, expected) => {
  expect(listFirstNames(searchSummaries(SUMMARIES, query))).toEqual(expected);
});

test("sorts by name, ignoring case and accents", () => {
  const summaries = ["Zoe", "Émile", "adam"].map((firstName) => buildSummary({ firstName }));
  expect(listFirstNames(sortSummaries(summaries))).toEqual(["adam", "Émile", "Zoe"]);
});

test("sorts students who need attention first", () => {
  const summaries = [buildSummary({ firstName: "Adam" }), buildSummary({ firstName: "Zoe", needsAttention: true })];
  expect(listFirstNames(sortSummaries(summaries))).toEqual(["Zoe", "Adam"]);
});
