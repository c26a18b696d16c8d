import { formatDate, formatShortDate } from "../dates";
import { formatCount } from "../text";
import { isOpen } from "./dateStatus";
import { isSuspended } from "./endorsementStatus";
import { PREPARATION_GROUP, SOLO_GROUP } from "./scope";

export const STATUS_STYLES = {
  current: { tone: "success", icon: "checkmark-circle" },
  expiring: { tone: "warning", icon: "time" },
  expired: { tone: "error", icon: "alert-circle" },
  notStarted: { tone: "primary", icon: "calendar" },
  undated: { tone: "warning", icon: "help-circle" },
  superseded: { tone: "neutral", icon: "swap-horizontal" },
  void: { tone: "neutral", icon: "ban" },
  closed: { tone: "neutral", icon: "archive" },
};

export const SOLO_DEPENDENCY_NOTE = "Only while the solo is current";

const MAX_DAYS_PER_YEAR = 366;
const UNMET_REQUIREMENT_STYLE = { tone: "warning", icon: "warning" };

const CLOSED_REASON_LABELS = {
  dismissed: "Marked no longer needed",
  flightPassed: "The flight date has passed",
  checkridePassed: "The checkride is passed",
  certificated: "The student is marked Certificated",
  currencyUnknown: "Check the logbook for instrument currency",
  medicalNotRequired: "No medical required",
};

const REQUIRED_GROUP_NAMES = {
  [SOLO_GROUP]: "solo",
  [PREPARATION_GROUP]: "checkride preparation",
  preSoloKnowledge: "pre-solo test",
  preSoloFlightTraining: "pre-solo training",
  soloCrossCountryTraining: "cross-country training",
};

/** Examples: "12 days left", "Last day", "18 days ago", "Over 4 years left". */
export function formatDaysLeft(daysLeft) {
  if (daysLeft === 0) return "Last day";
  const dayCount = Math.abs(daysLeft);
  const yearCount = Math.floor(dayCount / MAX_DAYS_PER_YEAR);
  const duration = yearCount >= 2 ? `Over ${yearCount} years` : formatCount(dayCount, "day");
  return `${duration} ${daysLeft > 0 ? "left" : "ago"}`;
}

function describeUnmetRequirement({ lapsedRequiredGroups = [], missingRequiredGroups = [], isForFutureUse }) {
  const [group] = [...lapsedRequiredGroups, ...missingRequiredGroups];
  if (!group) return null;
  const name = REQUIRED_GROUP_NAMES[group] ?? "required endorsement";
  if (lapsedRequiredGroups.length === 0) return `No ${name} on file`;
  return `The ${name} ${isForFutureUse ? "will have lapsed by then" : "has lapsed"}`;
}

/** Returns what endorsement depends on, or the dependency that has lapsed or is missing; null when there is none. */
export function getRequirementNote(endorsement, status) {
  const dependsOnSolo = isOpen(status) && endorsement.requiredGroups.includes(SOLO_GROUP);
  return describeUnmetRequirement(status) ?? (dependsOnSolo ? SOLO_DEPENDENCY_NOTE : null);
}

function createNeutralChip(label) {
  return { tone: "neutral", icon: null, label };
}

function getSuspendedLabel({ lapsedRequiredGroups, missingRequiredGroups }) {
  if (lapsedRequiredGroups.includes(SOLO_GROUP)) return "Solo lapsed";
  return missingRequiredGroups.includes(SOLO_GROUP) ? "No solo" : "Not in effect";
}

/** Returns { tone, icon, label } for the chip of a list row. icon is null on a neutral chip. */
export function getStatusChip(recordStatus, today) {
  if (isSuspended(recordStatus)) return { ...UNMET_REQUIREMENT_STYLE, label: getSuspendedLabel(recordStatus) };
  const { status, expiresAt, startsAt, closedReason } = recordStatus;
  const style = STATUS_STYLES[status];
  switch (status) {
    case "current":
      return createNeutralChip(expiresAt ? formatShortDate(expiresAt, today) : "No expiry");
    case "expiring":
      return { ...style, label: formatShortDate(expiresAt, today) };
    case "expired":
      return { ...style, label: `Expired ${formatShortDate(expiresAt, today)}` };
    case "notStarted":
      return { ...style, label: `Starts ${formatShortDate(startsAt, today)}` };
    case "undated":
      return { ...style, label: "No expiry entered" };
    case "superseded":
      return createNeutralChip("Superseded");
    case "void":
      return createNeutralChip("VOID");
    default:
      return createNeutralChip(closedReason === "dismissed" ? "No longer needed" : "Closed");
  }
}

export function getValidityPrefix(isLowerBound) {
  return isLowerBound ? "Current through at least" : "Valid through";
}

/** Example: "Valid through May 30, 2027". */
export function formatValidity({ expiresAt, isLowerBound }) {
  if (!expiresAt) return "No expiry";
  return `${getValidityPrefix(isLowerBound)} ${formatDate(expiresAt)}`;
}

function getStatusText(status) {
  const dayCountText = status.daysLeft === null ? null : formatDaysLeft(status.daysLeft);
  switch (status.status) {
    case "expired":
      return { title: `Expired ${formatDate(status.expiresAt)}`, detail: dayCountText };
    case "notStarted":
      return { title: `Starts ${formatDate(status.startsAt)}`, detail: formatValidity(status) };
    case "undated":
      return { title: "No expiry entered", detail: "Add the date to get reminders" };
    case "superseded":
      return { title: "Superseded", detail: "Another one on file replaces it" };
    case "void":
      return { title: "Void", detail: "Kept in the record" };
    case "closed":
      return { title: "Closed", detail: CLOSED_REASON_LABELS[status.closedReason] };
    default:
      return { title: formatValidity(status), detail: dayCountText };
  }
}

/** Returns { tone, icon, title, detail } for a detail card. A status with an unmet requirement is never green. */
export function describeStatus(status) {
  const text = getStatusText(status);
  const unmetRequirement = describeUnmetRequirement(status);
  if (!unmetRequirement) return { ...STATUS_STYLES[status.status], ...text };
  const title = isSuspended(status) ? "Not in effect" : text.title;
  return { ...UNMET_REQUIREMENT_STYLE, title, detail: unmetRequirement };
}
