import { BUILT_IN_TEMPLATES, BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import publishedItemIds from "../fixtures/builtInTemplateItemIds.json";

// Single-engine land tasks of FAA-S-ACS-6C, -8C, -7B and -25, one string per area of operation.
const PRIVATE_TASK_CODES = [
  "PA.I.A PA.I.B PA.I.C PA.I.D PA.I.E PA.I.F PA.I.G PA.I.H",
  "PA.II.A PA.II.B PA.II.C PA.II.D PA.II.F",
  "PA.III.A PA.III.B",
  "PA.IV.A PA.IV.B PA.IV.C PA.IV.D PA.IV.E PA.IV.F PA.IV.M PA.IV.N",
  "PA.V.A PA.V.B",
  "PA.VI.A PA.VI.B PA.VI.C PA.VI.D",
  "PA.VII.A PA.VII.B PA.VII.C PA.VII.D",
  "PA.VIII.A PA.VIII.B PA.VIII.C PA.VIII.D PA.VIII.E PA.VIII.F",
  "PA.IX.A PA.IX.B PA.IX.C PA.IX.D",
  "PA.XI.A",
  "PA.XII.A",
];
const INSTRUMENT_TASK_CODES = [
  "IR.I.A IR.I.B IR.I.C",
  "IR.II.A IR.II.B IR.II.C",
  "IR.III.A IR.III.B",
  "IR.IV.A IR.IV.B",
  "IR.V.A IR.V.B",
  "IR.VI.A IR.VI.B IR.VI.C IR.VI.D IR.VI.E",
  "IR.VII.A IR.VII.D",
  "IR.VIII.A",
];
const COMMERCIAL_TASK_CODES = [
  "CA.I.A CA.I.B CA.I.C CA.I.D CA.I.E CA.I.F CA.I.G CA.I.H",
  "CA.II.A CA.II.B CA.II.C CA.II.D CA.II.F",
  "CA.III.A CA.III.B",
  "CA.IV.A CA.IV.B CA.IV.C CA.IV.D CA.IV.E CA.IV.F CA.IV.M CA.IV.N",
  "CA.V.A CA.V.B CA.V.C CA.V.D CA.V.E",
  "CA.VI.A CA.VI.B CA.VI.C CA.VI.D",
  "CA.VII.A CA.VII.B CA.VII.C CA.VII.D CA.VII.E",
  "CA.VIII.A CA.VIII.B",
  "CA.IX.A CA.IX.B CA.IX.C CA.IX.D",
  "CA.XI.A",
];
const INSTRUCTOR_TASK_CODES = [
  "FI.I.A FI.I.B FI.I.C FI.I.D FI.I.E FI.I.F",
  "AI.II.A AI.II.B AI.II.C AI.II.D AI.II.E AI.II.F AI.II.G AI.II.H AI.II.I AI.II.J AI.II.K AI.II.M AI.II.N AI.II.O",
  "AI.III.A AI.III.B AI.III.C",
  "AI.IV.A",
  "AI.V.A AI.V.B AI.V.C AI.V.D AI.V.F",
  "AI.VI.A AI.VI.B",
  "AI.VII.A AI.VII.B AI.VII.C AI.VII.D AI.VII.E AI.VII.F AI.VII.M AI.VII.N AI.VII.O",
  "AI.VIII.A AI.VIII.B AI.VIII.C AI.VIII.D",
  "AI.IX.A AI.IX.B AI.IX.C AI.IX.D AI.IX.E AI.IX.F",
  "AI.X.A AI.X.B AI.X.C AI.X.D AI.X.E AI.X.F AI.X.G AI.X.H AI.X.I",
  "AI.XI.A AI.XI.B AI.XI.C AI.XI.D AI.XI.E",
  "AI.XII.A AI.XII.B AI.XII.C AI.XII.D",
  "AI.XIV.A",
];

const TEMPLATE_IDS = [
  "private-part61",
  "private-part141",
  "instrument",
  "commercial",
  "flight-instructor",
  "sport",
  "flight-review",
];
const ALL_ITEMS = BUILT_IN_TEMPLATES.flatMap((template) => template.items);
const ALL_ITEM_IDS = ALL_ITEMS.map((item) => item.id);

function getItems(templateId) {
  return BUILT_IN_TEMPLATES_BY_ID[templateId].items;
}

function getItemsBefore(templateId, slug) {
  const items = getItems(templateId);
  const index = items.findIndex((item) => item.id === `${templateId}-${slug}`);
  if (index === -1) throw new Error(`Template ${templateId} has no item with slug ${slug}`);
  return items.slice(0, index);
}

function getMatchKey({ category, title, reference }) {
  return [category, title.toLowerCase(), reference].join("|");
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getEndorsementCodes(items) {
  return items.map((item) => item.endorsementCode).filter(Boolean);
}

describe("template list", () => {
  test("lists the templates in display order", () => {
    expect(BUILT_IN_TEMPLATES.map((template) => template.id)).toEqual(TEMPLATE_IDS);
  });

  test.each([
    ["private-part61", "Private Pilot", "part61", "private"],
    ["private-part141", "Private Pilot (Part 141)", "part141", "private"],
    ["instrument", "Instrument Rating", "part61", "instrument"],
    ["commercial", "Commercial Pilot", "part61", "commercial"],
    ["flight-instructor", "Flight Instructor", "part61", "flightInstructor"],
    ["sport", "Sport Pilot", "part61", "sport"],
    ["flight-review", "Flight Review", "other", null],
  ])("looks up %s by id", (id, name, pathType, rating) => {
    expect(BUILT_IN_TEMPLATES_BY_ID[id]).toMatchObject({ id, name, pathType, rating, version: 1, builtIn: true });
  });

  test("describes the Part 141 template as not an approved course", () => {
    expect(BUILT_IN_TEMPLATES_BY_ID["private-part141"].description).toContain("not an approved course");
  });
});

describe("item ids", () => {
  test("are unique across templates", () => {
    expect(findDuplicates(ALL_ITEM_IDS)).toEqual([]);
  });

  test("contain only lowercase letters, digits and hyphens", () => {
    expect(ALL_ITEM_IDS.filter((id) => !/^[a-z0-9-]+$/.test(id))).toEqual([]);
  });

  // Stored progress refers to these ids: add new ones to the fixture, and never edit or remove an entry.
  test("include every published id", () => {
    expect(publishedItemIds.filter((id) => !ALL_ITEM_IDS.includes(id))).toEqual([]);
  });
});

describe.each(TEMPLATE_IDS)("items of %s", (templateId) => {
  const items = getItems(templateId);

  test("have a valid kind, category and stageGate", () => {
    for (const item of items) {
      expect(item).toMatchObject({
        kind: expect.stringMatching(/^(task|lesson|regulatory)$/),
        category: expect.stringMatching(/^(ground|flight|regulatory)$/),
        stageGate: expect.any(Boolean),
      });
    }
  });

  test("have titles of 1 to 41 characters", () => {
    expect(items.filter(({ title }) => title.length < 1 || title.length > 41)).toEqual([]);
  });

  test("differ in category, title or reference", () => {
    expect(findDuplicates(items.map(getMatchKey))).toEqual([]);
  });

  test("refer only to built-in wordings", () => {
    expect(Object.keys(BUILT_IN_WORDINGS_BY_CODE)).toEqual(expect.arrayContaining(getEndorsementCodes(items)));
  });

  test("use each endorsementCode at most once", () => {
    expect(findDuplicates(getEndorsementCodes(items))).toEqual([]);
  });
});

describe("coverage", () => {
  test.each([
    ["private-part61", PRIVATE_TASK_CODES],
    ["private-part141", PRIVATE_TASK_CODES],
    ["instrument", INSTRUMENT_TASK_CODES],
    ["commercial", COMMERCIAL_TASK_CODES],
    ["flight-instructor", INSTRUCTOR_TASK_CODES],
  ])("%s has each task of its standard once", (templateId, codesByArea) => {
    const expectedCodes = codesByArea.flatMap((codes) => codes.split(" "));
    const tasks = getItems(templateId).filter((item) => item.kind === "task");
    expect(tasks.map((task) => task.reference).sort()).toEqual(expectedCodes.sort());
  });

  test.each([
    ["private-part61", "§ 61.105(b)", "knowledge-signoff", 13],
    ["private-part141", "§ 61.105(b)", "knowledge-signoff", 13],
    ["instrument", "§ 61.65(b)", "knowledge-signoff", 10],
    ["commercial", "§ 61.125(b)", "knowledge-signoff", 15],
    ["sport", "§ 61.87(d)", "pre-solo-training", 15],
  ])("%s teaches every paragraph of %s before %s", (templateId, section, slug, paragraphCount) => {
    const expectedReferences = Array.from({ length: paragraphCount }, (_, index) => `${section}(${index + 1})`);
    const references = getItemsBefore(templateId, slug).map((item) => item.reference);
    expect(references).toEqual(expect.arrayContaining(expectedReferences));
  });

  test("sport teaches every paragraph of § 61.309 before knowledge-signoff", () => {
    const expectedReferences = [..."abcdefghijkl"].map((letter) => `§ 61.309(${letter})`);
    const references = getItemsBefore("sport", "knowledge-signoff").map((item) => item.reference);
    expect(references).toEqual(expect.arrayContaining(expectedReferences));
  });

  describe.each(["private-part61", "private-part141"])("%s", (templateId) => {
    test.each([
      [1, "PA.II.A"],
      [2, "PA.II.D"],
      [3, "§ 61.87(d)(3)"],
      [4, "§ 61.87(d)(4)"],
      [5, "§ 61.87(d)(5)"],
      [6, "PA.III.B"],
      [7, "§ 61.87(d)(7)"],
      [8, "§ 61.87(d)(8)"],
      [9, "PA.VII.A"],
      [10, "PA.VII.B"],
      [11, "PA.IX.C"],
      [12, "PA.V.B"],
      [13, "PA.IX.B"],
      [14, "PA.IV.M"],
      [15, "PA.IV.N"],
    ])("teaches § 61.87(d)(%i) as %s before pre-solo-training", (_paragraph, reference) => {
      expect(getItemsBefore(templateId, "pre-solo-training").map((item) => item.reference)).toContain(reference);
    });
  });
});

describe("teaching order", () => {
  describe.each(["private-part61", "private-part141", "sport"])("%s", (templateId) => {
    test.each([
      ["tsa", "preflight"],
      ["student-certificate", "solo-signoff"],
      ["medical", "solo-signoff"],
      ["pre-solo-test", "solo-signoff"],
      ["pre-solo-training", "solo-signoff"],
      ["solo-signoff", "first-solo"],
      ["first-solo", "pilotage"],
      ["pilotage", "xc-signoff"],
      ["xc-signoff", "xc-plan"],
      ["xc-plan", "long-solo-xc"],
    ])("has %s before %s", (earlierSlug, laterSlug) => {
      expect(getItemsBefore(templateId, laterSlug).map((item) => item.id)).toContain(`${templateId}-${earlierSlug}`);
    });
  });

  describe.each(TEMPLATE_IDS.filter((id) => id !== "flight-review"))("%s tests", (templateId) => {
    test.each([
      ["knowledge-signoff", "knowledge-test"],
      ["knowledge-test", "missed-questions"],
      ["missed-questions", "checkride-signoff"],
      ["prerequisites", "checkride-signoff"],
    ])("has %s before %s", (earlierSlug, laterSlug) => {
      expect(getItemsBefore(templateId, laterSlug).map((item) => item.id)).toContain(`${templateId}-${earlierSlug}`);
    });

    test("ends with the checkride", () => {
      expect(getItemsBefore(templateId, "checkride")).toHaveLength(getItems(templateId).length - 1);
    });
  });
});

describe("stage gates", () => {
  test("are the three Part 141 stage checks", () => {
    expect(ALL_ITEMS.filter((item) => item.stageGate)).toMatchObject([
      { id: "private-part141-stage-1", title: "Stage 1 check", category: "flight" },
      { id: "private-part141-stage-2", title: "Stage 2 check", category: "flight" },
      { id: "private-part141-stage-3", title: "Stage 3 check", category: "flight" },
    ]);
  });

  test.each([
    ["solo-signoff", 1],
    ["xc-signoff", 2],
    ["graduation", 3],
  ])("%s follows %i of them", (slug, gateCount) => {
    expect(getItemsBefore("private-part141", slug).filter((item) => item.stageGate)).toHaveLength(gateCount);
  });
});

describe("matching items", () => {
  test("Part 61 private items match Part 141 except where the requirements differ", () => {
    const part141Keys = getItems("private-part141").map(getMatchKey);
    const unmatchedItems = getItems("private-part61").filter((item) => !part141Keys.includes(getMatchKey(item)));
    expect(unmatchedItems.map((item) => item.title)).toEqual([
      "150 NM solo cross-country",
      "5 hours of solo cross-country",
      "10 hours of solo flight",
      "3 hours of private checkride prep",
      "40 hours of total flight time",
    ]);
  });

  const itemsOfDistinctRatings = TEMPLATE_IDS.filter((id) => id !== "private-part141").flatMap(getItems);

  test("no task matches across ratings", () => {
    const tasks = itemsOfDistinctRatings.filter((item) => item.kind === "task");
    expect(findDuplicates(tasks.map(getMatchKey))).toEqual([]);
  });

  test("only one-time requirements match across ratings", () => {
    const requirements = itemsOfDistinctRatings.filter((item) => item.kind === "regulatory");
    expect(new Set(findDuplicates(requirements.map(getMatchKey)))).toEqual(
      new Set([
        "regulatory|tsa citizenship or eligibility check|49 CFR 1552.7",
        "regulatory|student pilot certificate|§ 61.83",
      ]),
    );
  });
});
