import { generateStudents } from "../../dev/sampleData/generateStudents";
import { loadSampleData } from "../../dev/sampleData/loadSampleData";
import { SAMPLE_STUDENTS } from "../../dev/sampleData/students";
import { createServices } from "../../services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";

async function loadStore(adapters) {
  await loadSampleData({ adapters });
  return (await createServices(adapters)).store;
}

test("dates the sample records relative to today", async () => {
  const store = await loadStore(createFakeAdapters({ now: new Date(2031, 0, 1, 10) }));

  const { endorsements } = store.getStudentRecords("sample-maya");

  expect(endorsements).toContainEqual(expect.objectContaining({ code: "soloInitial", expiresAt: "2031-01-13" }));
});

test("loading the sample data twice does not duplicate students", async () => {
  const adapters = createFakeAdapters();
  await loadStore(adapters);

  const store = await loadStore(adapters);

  expect(store.listStudentRecords()).toHaveLength(SAMPLE_STUDENTS.length);
});

test("generates the same students on every call", () => {
  expect(generateStudents(30)).toEqual(generateStudents(30));
});
