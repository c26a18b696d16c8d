/**
 * The certificates and ratings that test endorsements and test events name. Every code is a built-in wording's code.
 *
 * - knowledgeTestCodes: one wording for each knowledge test that the rating requires.
 * - preparationCode: the wording that attests the checkride preparation of 14 CFR 61.39(a)(6).
 * - recommendationCodes: alternative checkride recommendations; the first is the default.
 * - defaultValues: initial placeholder values, for single-engine airplanes. testName omits "knowledge" and "practical"
 *   because wordings for both tests share it; see formatRetestName.
 */
export const RATINGS = [
  {
    id: "private",
    label: "Private Pilot",
    knowledgeTestCodes: ["privateKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["privatePracticalTest"],
    defaultValues: {
      certificateSought: "Private Pilot Airplane Single-Engine Land",
      testName: "Private Pilot Airplane",
    },
  },
  {
    id: "instrument",
    label: "Instrument Rating",
    knowledgeTestCodes: ["instrumentKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "instrumentPracticalTestPrerequisites",
    recommendationCodes: ["instrumentPracticalTest"],
    defaultValues: {
      certificateSought: "Instrument Airplane",
      testName: "Instrument Airplane",
      instrumentRating: "Instrument Airplane",
    },
  },
  {
    id: "commercial",
    label: "Commercial Pilot",
    knowledgeTestCodes: ["commercialKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["commercialPracticalTest"],
    defaultValues: {
      certificateSought: "Commercial Pilot Airplane Single-Engine Land",
      testName: "Commercial Pilot Airplane",
    },
  },
  {
    id: "flightInstructor",
    label: "Flight Instructor",
    knowledgeTestCodes: ["instructorFundamentalsKnowledgeTest", "instructorKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["instructorPracticalTest"],
    defaultValues: {
      certificateSought: "Flight Instructor Airplane Single-Engine",
      testName: "Flight Instructor Airplane",
      categoryClass: "Airplane Single-Engine",
      regulationParagraph: "61.185(a)(2)",
    },
  },
  {
    id: "instrumentInstructor",
    label: "Instrument Instructor",
    knowledgeTestCodes: ["instructorKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["instrumentInstructorPracticalTest"],
    defaultValues: {
      certificateSought: "Flight Instructor Instrument Airplane",
      testName: "Flight Instructor Instrument Airplane",
      instrumentRating: "Instrument Airplane",
      regulationParagraph: "61.185(a)(3)",
    },
  },
  {
    id: "sport",
    label: "Sport Pilot",
    knowledgeTestCodes: ["sportKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: false,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["sportPracticalTest"],
    defaultValues: { certificateSought: "Sport Pilot Airplane Single-Engine Land", testName: "Sport Pilot Airplane" },
  },
  {
    id: "recreational",
    label: "Recreational Pilot",
    knowledgeTestCodes: ["recreationalKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["recreationalPracticalTest"],
    defaultValues: {
      certificateSought: "Recreational Pilot Airplane Single-Engine Land",
      testName: "Recreational Pilot Airplane",
    },
  },
  {
    id: "sportInstructor",
    label: "Sport Instructor",
    knowledgeTestCodes: ["sportInstructorFundamentalsKnowledgeTest", "sportInstructorKnowledgeTest"],
    requiresKnowledgeTest: true,
    requiresMedical: false,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["sportInstructorPracticalTest"],
    defaultValues: {
      certificateSought: "Flight Instructor Sport Airplane Single-Engine Land",
      testName: "Flight Instructor Sport Airplane",
      categoryClass: "Airplane Single-Engine Land",
    },
  },
  {
    id: "additionalCategoryClass",
    label: "Added Category or Class",
    knowledgeTestCodes: [],
    requiresKnowledgeTest: false,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: ["additionalCategoryClass"],
    defaultValues: { certificateSought: "Additional Aircraft Rating", testName: "Additional Aircraft Rating" },
  },
  {
    id: "typeRating",
    label: "Type Rating",
    knowledgeTestCodes: [],
    requiresKnowledgeTest: false,
    requiresMedical: true,
    preparationCode: "practicalTestPrerequisites",
    recommendationCodes: [
      "typeRating",
      "typeRatingWithCategoryClass",
      "atpTypeRating",
      "atpTypeRatingWithCategoryClass",
    ],
    defaultValues: { certificateSought: "Aircraft Type Rating", testName: "Aircraft Type Rating" },
  },
];

export const RATINGS_BY_ID = Object.fromEntries(RATINGS.map((rating) => [rating.id, rating]));

/** The values of a retest endorsement's values.testKind. */
export const TEST_KIND_LABELS = { knowledge: "Knowledge test", practical: "Checkride" };
export const TEST_KINDS_BY_EVENT_TYPE = { knowledgeTest: "knowledge", checkride: "practical" };

/** Returns testName for the retest wording, whose body serves both tests. testKind is "knowledge" or "practical". */
export function formatRetestName(rating, testKind) {
  return `${rating.defaultValues.testName} ${testKind}`;
}
