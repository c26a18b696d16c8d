import { buildTemplate } from "../../test/support/builders";

const ITEMS = [
  { title: "Tailwheel handling and ground loops", kind: "lesson", category: "ground" },
  { title: "Taxiing and S-turns", kind: "lesson" },
  { title: "Normal takeoffs and three-point landings", reference: "14 CFR 61.31(i)(1)(i)" },
  { title: "Crosswind takeoffs and landings", reference: "14 CFR 61.31(i)(1)(i)" },
  { title: "Wheel landings", reference: "14 CFR 61.31(i)(1)(ii)" },
  { title: "Go-arounds", reference: "14 CFR 61.31(i)(1)(iii)" },
  { title: "Club checkout", kind: "lesson", stageGate: true },
  { title: "Tailwheel endorsement", kind: "regulatory", category: "regulatory", reference: "14 CFR 61.31(i)" },
];

const template = buildTemplate({
  id: "sample-tailwheel",
  name: "Tailwheel transition",
  pathType: "other",
  itemCount: ITEMS.length,
});

/** The sample instructor's own template. */
export const SAMPLE_TEMPLATE = {
  ...template,
  items: template.items.map((item, index) => ({ ...item, ...ITEMS[index] })),
};
