import { loadLog } from "../../services/log";
import { createFakeAdapters } from "../fakes/createFakeAdapters";

const flushWrites = () => new Promise(setImmediate);

test("keeps the last 2,000 entries across a restart", async () => {
  const adapters = createFakeAdapters();
  const log = await loadLog({ adapters });
  for (let entryNumber = 1; entryNumber <= 2_005; entryNumber += 1) log.info("Entry", { entryNumber });
  await flushWrites();
  const lines = (await loadLog({ adapters })).exportText().split("\n");
  expect(lines).toHaveLength(2_000);
  expect(lines[0]).toMatch(/entryNumber=6$/);
});

test.each([
  ["a text detail", { name: "Okafor" }],
  ["an object detail", { student: { lastName: "Okafor" } }],
  ["an error message", { error: new Error("Cannot write Okafor.pdf") }],
  ["an error code that is free text", { error: { code: "Okafor" } }],
  ["a thrown string", { error: "Okafor" }],
])("omits %s", async (_description, details) => {
  const log = await loadLog({ adapters: createFakeAdapters() });
  log.error("Export failed", details);
  expect(log.exportText()).not.toContain("Okafor");
});

test("records counts and error codes", async () => {
  const log = await loadLog({ adapters: createFakeAdapters() });
  log.warn("Sync failed", { recordCount: 3, error: { code: "permission-denied" } });
  expect(log.exportText()).toMatch(/WARN Sync failed recordCount=3 error=permission-denied$/);
});
