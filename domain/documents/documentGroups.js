import { DOCUMENT_TYPE_LABELS } from "../../constants/labels";
import { compareStrings } from "../text";

const TYPE_ORDER = Object.keys(DOCUMENT_TYPE_LABELS);

/** Orders by type, medicals first, then newest first. */
function compareDocuments(left, right) {
  return TYPE_ORDER.indexOf(left.type) - TYPE_ORDER.indexOf(right.type) || compareStrings(right.addedAt, left.addedAt);
}

export function isSupersededOrClosed({ status }) {
  return status === "superseded" || status === "closed";
}

/** statuses is the result of getDocumentStatuses. An expired document stays active, because it needs attention. */
export function groupDocuments(documents, statuses) {
  const sortedDocuments = [...documents].sort(compareDocuments);
  return {
    activeDocuments: sortedDocuments.filter(({ id }) => !isSupersededOrClosed(statuses.get(id))),
    earlierDocuments: sortedDocuments.filter(({ id }) => isSupersededOrClosed(statuses.get(id))),
  };
}
