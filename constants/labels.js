// Each object maps a stored enum value to its label. The first key is the record field's default.

export const TRAINING_PATH_LABELS = { part61: "Part 61", part141: "Part 141", other: "Other" };

export const STUDENT_STATUS_LABELS = {
  active: "Active",
  soloed: "Soloed",
  checkridePending: "Checkride pending",
  certificated: "Certificated",
  archived: "Archived",
};

export const ITEM_KIND_LABELS = { task: "Task", lesson: "Lesson", regulatory: "Regulatory" };

export const ITEM_CATEGORY_LABELS = { ground: "Ground", flight: "Flight", regulatory: "Regulatory" };

export const DOCUMENT_TYPE_LABELS = {
  medical: "Medical",
  studentPilotCert: "Student certificate",
  logbookPage: "Logbook page",
  endorsement: "Endorsement",
  other: "Other",
};

export const EVENT_TYPE_LABELS = { stageCheck: "Stage check", checkride: "Checkride", knowledgeTest: "Knowledge test" };

export const EVENT_RESULT_LABELS = { pending: "Pending", pass: "Pass", fail: "Fail", discontinued: "Discontinued" };

export const CERT_EXPIRY_KIND_LABELS = {
  recentExperience: "Recent experience (RE)",
  expiration: "Expiration (Exp.)",
  none: "No date",
};
