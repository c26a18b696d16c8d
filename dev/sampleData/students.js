// `day` and `expiryDay` are day offsets from today; buildStudentTables.js turns these descriptions into records.
const SKYHAWK = { makeModel: "Cessna 172S" };
const WARRIOR = { makeModel: "Piper PA-28-161" };

function listFirstSoloEndorsements(day, values) {
  return ["preSoloKnowledge", "preSoloFlightTraining", "soloInitial"].map((code) => ({ code, day, values }));
}

export const SAMPLE_STUDENTS = [
  {
    student: {
      id: "sample-maya",
      firstName: "Maya",
      middleName: "T.",
      lastName: "Okafor",
      email: "maya.okafor@example.com",
      phone: "(555) 010-0101",
      certNumber: "4821907",
      trainingPath: "part141",
      status: "soloed",
      templateId: "private-part141",
      notes: "Flies Tuesday and Saturday mornings. Wants the checkride done before the fall semester.",
    },
    completedItemCount: 65,
    lastItemNote: "Stay in ground effect longer",
    endorsements: [
      { code: "tsaCitizenship", day: -200, imageName: "endorsement" },
      { code: "soloInitial", day: -79, values: { makeModel: "Cessna 172N" }, voidReason: "Wrong model entered" },
      ...listFirstSoloEndorsements(-78, SKYHAWK),
      { code: "soloClassBAirspace", day: -14 },
    ],
    documents: [
      { type: "medical", day: -126, expiryDay: 1719, imageName: "medical" },
      { type: "studentPilotCert", day: -110, imageName: "studentPilotCert" },
      { type: "logbookPage", day: -78, imageName: "logbookPage" },
    ],
    events: [
      {
        type: "stageCheck",
        stage: 1,
        day: -90,
        result: "fail",
        examiner: "R. Santos",
        notes: "Late go-around decision.",
      },
      { type: "stageCheck", stage: 1, day: -82, result: "pass", examiner: "R. Santos" },
    ],
  },
  {
    student: {
      id: "sample-daniel",
      firstName: "Daniel",
      lastName: "Brooks",
      email: "dbrooks@example.com",
      phone: "(555) 010-0102",
      certNumber: "3977145",
      trainingPath: "part141",
      templateId: "instrument",
    },
    completedItemCount: 20,
    endorsements: [{ code: "tsaCitizenship", day: -70 }],
    documents: [{ type: "medical", day: -70, expiryDay: -18, imageName: "medical" }],
    events: [{ type: "stageCheck", stage: 2, day: 16, time: [13, 30], examiner: "R. Santos" }],
  },
  {
    student: {
      id: "sample-priya",
      firstName: "Priya",
      lastName: "Nair",
      email: "priya.nair@example.com",
      phone: "(555) 010-0103",
      certNumber: "4790322",
      status: "checkridePending",
      templateId: "private-part61",
    },
    completedItemCount: 97,
    endorsements: [
      ...listFirstSoloEndorsements(-160, WARRIOR),
      { code: "soloRenewal", day: -77, values: WARRIOR },
      { code: "soloCrossCountryTraining", day: -66, values: WARRIOR },
      { code: "soloCrossCountryFlight", day: -60, values: WARRIOR },
      { code: "privateKnowledgeTest", day: -45 },
      { code: "knowledgeTestDeficiencies", day: -6 },
      { code: "practicalTestPrerequisites", day: -6 },
      { code: "privatePracticalTest", day: -6 },
    ],
    documents: [
      { type: "medical", day: -240, expiryDay: 1596, imageName: "medical" },
      { type: "studentPilotCert", day: -220, imageName: "studentPilotCert" },
    ],
    events: [
      { type: "knowledgeTest", day: -38, result: "pass", score: 88 },
      { type: "checkride", day: 9, time: [8, 0], examiner: "L. Whitfield", notes: "Plan KDVT to KFLG." },
    ],
  },
  {
    student: {
      id: "sample-tom",
      firstName: "Tom",
      lastName: "Varga",
      phone: "(555) 010-0104",
      trainingPath: "part141",
      templateId: "private-part141",
    },
    completedItemCount: 43,
    endorsements: [
      { code: "preSoloKnowledge", day: -9, values: SKYHAWK },
      { code: "preSoloFlightTraining", day: -6, values: SKYHAWK },
    ],
    documents: [
      { type: "medical", day: -100, expiryDay: 652 },
      // No image has this id, as if another device had taken the photo.
      { type: "studentPilotCert", day: -80, imageId: "sample-missing-image" },
    ],
  },
  {
    student: {
      id: "sample-elena",
      firstName: "Elena",
      lastName: "Sørensen",
      email: "elena.s@example.com",
      certNumber: "3654410",
      templateId: "commercial",
    },
    completedItemCount: 31,
    endorsements: [{ code: "flightReview", day: -120, values: { pilotCertificateNumber: "3654410" } }],
    documents: [{ type: "medical", day: -120, expiryDay: 227 }],
  },
  {
    student: {
      id: "sample-maximiliana",
      firstName: "Maximiliana Guadalupe",
      lastName: "Featherstonehaugh-Villanueva de los Santos",
      email: "maximiliana.featherstonehaugh-villanueva@students.example.org",
      templateId: "private-part61",
    },
    completedItemCount: 8,
  },
  {
    student: {
      id: "sample-walt",
      firstName: "Walt",
      lastName: "Hendricks",
      phone: "(555) 010-0107",
      trainingPath: "other",
      templateId: "sample-tailwheel",
    },
    completedItemCount: 3,
  },
  { student: { id: "sample-noah", firstName: "Noah", lastName: "Kim" } },
  {
    student: {
      id: "sample-grace",
      firstName: "Grace",
      lastName: "Liu",
      certNumber: "4402178",
      status: "archived",
      statusBeforeArchive: "certificated",
      templateId: "private-part61",
    },
    completedItemCount: 98,
    lastItemDay: -210,
    endorsements: [
      ...listFirstSoloEndorsements(-290, SKYHAWK),
      { code: "privateKnowledgeTest", day: -250 },
      { code: "practicalTestPrerequisites", day: -215 },
      { code: "privatePracticalTest", day: -215 },
    ],
    events: [
      { type: "knowledgeTest", day: -244, result: "pass", score: 100 },
      { type: "checkride", day: -210, result: "pass", examiner: "L. Whitfield" },
    ],
  },
];
