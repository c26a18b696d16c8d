export const SIMPLIFIED_CONTROLS_WORDINGS = [
  {
    code: "simplifiedControls",
    acNumber: "A.95",
    title: "Aircraft with simplified flight controls",
    citations: ["14 CFR 61.31(l)", "14 CFR 61.45(h)(1)"],
    body: "I certify that {studentName}, holder of {pilotCertificateGrade} certificate number {pilotCertificateNumber}, has completed the model-specific training of 14 CFR §§ 61.31(l) and 61.45(h)(1) in the {makeModel}, an aircraft with simplified flight controls in the {categoryClass} category and class. I find the pilot proficient in operating that make and model and its simplified flight controls.",
    validity: { kind: "none" },
    supersessionGroup: "simplifiedControls",
    scopeFields: ["makeModel"],
    requiredGroups: [],
    retentionCategory: null,
  },
];
