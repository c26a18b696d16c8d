import { groupByPartition } from "../../domain/records/partition";
import { createServices } from "../../services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";

function listSeedEntries({ instructor, wordings = [], templates = [], students = [], ...children }) {
  const tables = {
    instructor: instructor ? [instructor] : [],
    wording: wordings,
    template: templates.map(({ items, ...template }) => template),
    templateItem: templates.flatMap((template) => template.items),
    student: students,
    itemProgress: children.itemProgress ?? [],
    endorsement: children.endorsements ?? [],
    document: children.documents ?? [],
    event: children.events ?? [],
  };
  return Object.entries(tables).flatMap(([recordType, records]) => records.map((record) => ({ recordType, record })));
}

/** seed is { instructor, wordings, templates, students, itemProgress, endorsements, documents, events }, all optional. */
export async function seedStore(store, seed) {
  for (const entries of groupByPartition(listSeedEntries(seed)).values()) {
    await store.edit((transaction) => {
      for (const { recordType, record } of entries) transaction.create(recordType, record);
    });
  }
}

/** Returns { adapters, services }: the real services, not started, on fakes. Pass adapters again to simulate a restart. */
export async function createTestServices({ adapters = createFakeAdapters(), seed = {} } = {}) {
  const services = await createServices(adapters);
  await seedStore(services.store, seed);
  return { adapters, services };
}
