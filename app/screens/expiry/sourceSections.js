/** The section of Student Detail that shows each sourceType of expiry item. */
export const SOURCE_SECTIONS = { endorsement: "endorsements", document: "documents", knowledgeTest: "events" };
