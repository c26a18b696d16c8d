const SEED = 20270301;
const FIRST_NAMES =
  "Aiko Amara Ben Carlos Chloé Dev Elena Farid Grace Hank Ines Jamal Kira Liam Maya Noah Omar Priya Rosa Tom".split(
    " ",
  );
const LAST_NAMES =
  "Abbott Brooks Chen Díaz Evans Fischer Gupta Haddad Ito Jones Kim López Moreau Nair Okafor Petrov Quinn Reyes Silva".split(
    " ",
  );
const ENDORSEMENT_CODES = [
  "tsaCitizenship",
  "preSoloKnowledge",
  "preSoloFlightTraining",
  "soloInitial",
  "soloCrossCountryTraining",
  "soloCrossCountryFlight",
  "privateKnowledgeTest",
  "soloRenewal",
];
const DAYS_PER_ENDORSEMENT = 20;

const GENERATED_TEMPLATE_ID = "private-part141";
const GENERATED_ITEM_COUNT = 100;

/** Returns a Park-Miller generator of integers from `min` to `max` inclusive. */
function createRandomIntegerGenerator(seed) {
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
}

/**
 * Returns `studentCount` student descriptions (see students.js), the same ones on every call. Each has 100 completed
 * items, 8 endorsements, 3 documents and 4 events.
 */
export function generateStudents(studentCount) {
  const getRandomInteger = createRandomIntegerGenerator(SEED);
  return Array.from({ length: studentCount }, (_, index) => {
    const firstEndorsementDay = getRandomInteger(-240, -145);
    return {
      student: {
        id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
        firstName: FIRST_NAMES[index % FIRST_NAMES.length],
        lastName: LAST_NAMES[index % LAST_NAMES.length],
        email: `student${index}@example.com`,
        phone: `(555) 010-${getRandomInteger(1000, 9999)}`,
        certNumber: String(getRandomInteger(3000000, 4999999)),
        trainingPath: "part141",
        status: "soloed",
        templateId: GENERATED_TEMPLATE_ID,
      },
      completedItemCount: GENERATED_ITEM_COUNT,
      lastItemDay: getRandomInteger(-30, -1),
      lastItemNote: "Review before the checkride",
      endorsements: ENDORSEMENT_CODES.map((code, codeIndex) => ({
        code,
        day: firstEndorsementDay + codeIndex * DAYS_PER_ENDORSEMENT,
      })),
      documents: [
        { type: "medical", day: -300, expiryDay: getRandomInteger(-20, 700) },
        { type: "studentPilotCert", day: -280 },
        { type: "logbookPage", day: -60 },
      ],
      events: [
        { type: "stageCheck", stage: 1, day: -190, result: "pass", examiner: "R. Santos" },
        { type: "stageCheck", stage: 2, day: -80, result: "pass", examiner: "R. Santos" },
        { type: "stageCheck", stage: 3, day: -10, result: getRandomInteger(1, 10) === 1 ? "fail" : "pass" },
        { type: "checkride", day: getRandomInteger(1, 120), examiner: "L. Whitfield" },
      ],
    };
  });
}
