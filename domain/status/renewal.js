const RENEWABLE_STATUSES = ["current", "expiring", "expired"];

function getDocumentRenewal(document) {
  if (document.type === "medical" || document.type === "studentPilotCert") {
    const menuLabel = document.type === "medical" ? "Add a new medical" : "Add the new certificate";
    return { label: "Add new", menuLabel, fix: { type: "document", initialType: document.type } };
  }
  return { label: "Update", menuLabel: "Update the date", fix: { type: "document", document } };
}

/** Returns { label, menuLabel, fix } for the action that replaces an expiring record, or null when it has none. */
export function getRenewal(sourceType, record, { status, expiresAt, closedReason }) {
  const isRenewable = RENEWABLE_STATUSES.includes(status) || closedReason === "currencyUnknown";
  if (!expiresAt || !isRenewable) return null;
  switch (sourceType) {
    case "endorsement":
      if (record.validity.kind === "singleFlight") return null;
      return { label: "Renew", menuLabel: "Renew", fix: { type: "endorsement", renewedEndorsementId: record.id } };
    case "document":
      return getDocumentRenewal(record);
    case "knowledgeTest": {
      const initialValues = { type: "knowledgeTest", rating: record.rating };
      return { label: "Retake", menuLabel: "Schedule a retake", fix: { type: "event", initialValues } };
    }
    default:
      return { label: "Update", menuLabel: "Update the date", fix: { type: "instructor" } };
  }
}

/** Returns true when "No longer needed" applies: the record has an end date to track, or depends on one that lapsed. */
export function canDismiss({ status, expiresAt, lapsedRequiredGroups = [] }) {
  return RENEWABLE_STATUSES.includes(status) && (expiresAt !== null || lapsedRequiredGroups.length > 0);
}
