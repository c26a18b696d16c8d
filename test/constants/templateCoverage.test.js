import { getItems, getItemsBefore } from "../support/builtInTemplateItems";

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
