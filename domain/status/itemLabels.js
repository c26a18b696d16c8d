import { formatShortDate } from "../dates";
import { joinDetails } from "../text";
import { PREPARATION_GROUP, PROFICIENCY_CHECK_GROUP, SOLO_GROUP } from "./scope";

const GROUP_NAMES = {
  [SOLO_GROUP]: "Solo",
  [PREPARATION_GROUP]: "Checkride preparation",
  [PROFICIENCY_CHECK_GROUP]: "Instrument currency",
  soloCrossCountryFlight: "Cross-country flight",
};

const DOCUMENT_NAMES = {
  medical: "Medical",
  studentPilotCert: "Temporary certificate",
  logbookPage: "Logbook page",
  endorsement: "Endorsement copy",
  other: "Document",
};

/** Examples: "Solo", "Medical". */
export function getExpiryItemName({ sourceType, record }) {
  switch (sourceType) {
    case "endorsement":
      return GROUP_NAMES[record.supersessionGroup] ?? record.title;
    case "document":
      return DOCUMENT_NAMES[record.type];
    case "knowledgeTest":
      return "Knowledge test";
    default:
      return record.certExpiryKind === "expiration" ? "Instructor certificate" : "Recent experience";
  }
}

/** Returns what tells the item apart from others of its name: its aircraft, airspace or airport. */
function getItemQualifier({ sourceType, record }) {
  if (sourceType !== "endorsement") return null;
  const { makeModel, airspace, airport } = record.values;
  if (record.scopeFields.includes("makeModel")) return makeModel;
  return airspace || airport;
}

/** Example: "Solo • Cessna 172S". */
export function getExpiryItemTitle(item) {
  return joinDetails(getExpiryItemName(item), getItemQualifier(item));
}

export function getExpiryItemVerb({ record, status }) {
  if (status === "expired") return "expired";
  return record.supersessionGroup === PROFICIENCY_CHECK_GROUP ? "may end" : "ends";
}

/** Examples: "Solo in Cessna 172S ends May 30", "Medical expired Apr 30". */
export function describeExpiryItem(item, today) {
  const qualifier = getItemQualifier(item);
  const suffix = item.record.supersessionGroup === SOLO_GROUP ? ` in ${qualifier}` : ` (${qualifier})`;
  return `${getExpiryItemName(item)}${qualifier ? suffix : ""} ${getExpiryItemVerb(item)} ${formatShortDate(item.expiresAt, today)}`;
}
