import { BUILT_IN_TEMPLATES, BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import publishedItemIds from "../fixtures/builtInTemplateItemIds.json";
import { getItems, getItemsBefore } from "../support/builtInTemplateItems";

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
