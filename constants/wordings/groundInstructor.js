export const GROUND_INSTRUCTOR_WORDINGS = [
  {
    code: "groundInstructorRecency",
    acNumber: "A.59",
    title: "Ground instructor recency",
    citations: ["14 CFR 61.217(d)"],
    body: "I certify that {studentName} has shown me knowledge of the subjects in 14 CFR § 61.213(a)(3) and (a)(4) that apply to the {groundInstructorRating} ground instructor rating. I make this endorsement under § 61.217(d).",
    validity: { kind: "calendarMonths", periodCount: 12, anchorField: "issueDate", citation: "61.217" },
    supersessionGroup: "groundInstructorRecency",
    scopeFields: [],
    requiredGroups: [],
    retentionCategory: null,
  },
];
