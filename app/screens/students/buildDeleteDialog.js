import { DELETED_RETENTION_DAYS } from "../../../constants/limits";
import { formatDate } from "../../../domain/dates";
import { findRetentionRequirement } from "../../../domain/students/retention";
import { getDisplayName } from "../../../domain/students/studentName";
import { formatCount } from "../../../domain/text";

const DELETION_EFFECT = `You have ${DELETED_RETENTION_DAYS} days to restore a deleted student.`;

function describeRetention({ endorsementCount, endDate, hasTsaRecord }) {
  const rule = hasTsaRecord ? "5 years for TSA records" : "3 years, under 14 CFR 61.189";
  const endorsements = formatCount(endorsementCount, "endorsement");
  return `You must keep ${endorsements} in this record through ${formatDate(endDate)} (${rule}).`;
}

/** Returns the showDialog request that confirms a delete. It resolves with "archive", "pdf", "delete" or undefined. */
export default function buildDeleteDialog(studentRecords, today) {
  const { student } = studentRecords;
  const title = `Delete ${getDisplayName(student)}?`;
  const retention = findRetentionRequirement(studentRecords, today);
  const pdfAction = { label: "Save record as PDF", value: "pdf", variant: "tinted" };
  const cancelAction = { label: "Cancel", variant: "text" };

  if (!retention) {
    return {
      title,
      message: `This deletes their checklist, endorsements, documents and events. ${DELETION_EFFECT}`,
      actions: [{ label: "Delete", value: "delete", variant: "destructive" }, pdfAction, cancelAction],
    };
  }

  const deleteAction = { label: "Delete anyway", value: "delete", variant: "destructiveText" };
  return {
    title,
    message: `${describeRetention(retention)}\n\nArchiving keeps everything. ${DELETION_EFFECT}`,
    actions:
      student.status === "archived"
        ? [{ label: "Keep archived" }, pdfAction, deleteAction]
        : [{ label: "Archive instead", value: "archive" }, pdfAction, deleteAction, cancelAction],
  };
}
