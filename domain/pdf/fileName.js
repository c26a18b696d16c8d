/** At up to 4 bytes a character, this keeps a file name under the 255 bytes that both platforms allow. */
const MAX_PERSON_NAME_LENGTH = 40;
const EXPORT_ID_LENGTH = 6;

/** Example: "Zoë-ONeil-endorsement-2027-03-01-4f09c2.pdf". exportId is a uuid that makes each export distinct. */
export function buildPdfFileName({ personName, documentName, today, exportId }) {
  const truncatedName = Array.from(personName.normalize("NFC")).slice(0, MAX_PERSON_NAME_LENGTH).join("");
  const nameWords = truncatedName.replace(/['’]/g, "").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...nameWords, documentName, today, exportId.slice(-EXPORT_ID_LENGTH)].join("-")}.pdf`;
}
