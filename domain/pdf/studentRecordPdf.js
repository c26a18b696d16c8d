import { DOCUMENT_TYPE_LABELS, STUDENT_STATUS_LABELS, TRAINING_PATH_LABELS } from "../../constants/labels";
import { RATINGS_BY_ID } from "../../constants/ratings";
import { calculateCompletion } from "../checklist/completion";
import { formatDate, toLocalDate } from "../dates";
import { compareEventsByTime, getDisplayDate, getEventTitle } from "../events/events";
import { formatCertificate } from "../instructor/signer";
import { getResultChip, VOID_CHIP } from "../instructorRecord/chips";
import { isInEffect } from "../status/dateStatus";
import { getDocumentStatuses } from "../status/documentStatus";
import { getEndorsementStatuses } from "../status/endorsementStatus";
import { compareEndorsements } from "../status/scope";
import { formatValidity, getRequirementNote, getStatusChip } from "../status/statusLabels";
import { getFullName } from "../students/studentName";
import { compareStrings, joinDetails } from "../text";
import { renderChecklist, renderEarlierTraining } from "./checklistTables";
import { markup } from "./markup";
import { renderChip, renderDocument, renderHeading, renderNote } from "./page";
import { renderTable } from "./table";

/** A printed page outlives today, so it gives the date and flags only what is already out of effect. */
function renderStatus(status, today) {
  if (status.status === "void") return renderChip(VOID_CHIP);
  const chip = status.status === "expired" ? { tone: "error", label: "Expired" } : getStatusChip(status, today);
  if (status.status === "undated") return renderChip(chip);
  return markup`${!isInEffect(status) && renderChip(chip)}<p>${formatValidity(status)}</p>`;
}

function renderDetails(studentRecords, template) {
  const { student } = studentRecords;
  const { completedItemCount, totalItemCount, percentage } = calculateCompletion(studentRecords, template);
  const details = [
    ["Status", STUDENT_STATUS_LABELS[student.status]],
    ["Training path", TRAINING_PATH_LABELS[student.trainingPath]],
    ["Certificate number", student.certNumber],
    ["Email", student.email],
    ["Phone", student.phone],
    ["Medical", !student.isMedicalRequired && "No medical required"],
    ["Checklist", template?.name],
    ["Completed", percentage !== null && joinDetails(`${percentage}%`, `${completedItemCount} of ${totalItemCount}`)],
  ].filter(([, value]) => value);
  return markup`
    <dl>${details.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
    ${student.notes && markup`${renderHeading("Notes")}<p class="text">${student.notes}</p>`}`;
}

function renderEndorsements(studentRecords, today) {
  const statuses = getEndorsementStatuses(studentRecords, today);
  const renderText = ({ title, acNumber, text, signer }) => markup`
    <p><b>${joinDetails(title, acNumber)}</b></p>
    <p class="text">${text}</p>
    ${renderNote(joinDetails(signer.name, formatCertificate(signer)))}`;
  const renderValidity = (endorsement) => {
    const status = statuses.get(endorsement.id);
    return [renderStatus(status, today), renderNote(endorsement.voidReason || getRequirementNote(endorsement, status))];
  };
  return renderTable({
    title: "Endorsements",
    emptyMessage: "No endorsements on file.",
    rows: [...studentRecords.endorsements].sort(compareEndorsements),
    rowsPerGroup: 2,
    columns: [
      { title: "Issued", widthPercent: 15, renderCell: ({ issuedAt }) => formatDate(issuedAt) },
      { title: "Endorsement", widthPercent: 59, renderCell: renderText },
      { title: "Validity", widthPercent: 26, renderCell: renderValidity },
    ],
  });
}

function renderEvents({ events }) {
  const renderTest = (event) =>
    markup`<b>${joinDetails(getEventTitle(event), RATINGS_BY_ID[event.rating]?.label)}</b>${renderNote(event.notes)}`;
  const renderResult = ({ result, score }) => [renderChip(getResultChip(result)), score !== null && ` Score ${score}%`];
  return renderTable({
    title: "Stage checks and tests",
    emptyMessage: "No stage checks or tests on file.",
    rows: [...events].sort(compareEventsByTime),
    columns: [
      { title: "Date", widthPercent: 15, renderCell: (event) => formatDate(getDisplayDate(event)) },
      { title: "Test", widthPercent: 39, renderCell: renderTest },
      { title: "Examiner", widthPercent: 20, renderCell: ({ examiner }) => examiner },
      { title: "Result", widthPercent: 26, renderCell: renderResult },
    ],
  });
}

function renderDocuments(studentRecords, today) {
  const statuses = getDocumentStatuses(studentRecords, today);
  return renderTable({
    title: "Documents",
    emptyMessage: "No documents on file.",
    rows: [...studentRecords.documents].sort((left, right) => compareStrings(left.addedAt, right.addedAt)),
    columns: [
      { title: "Added", widthPercent: 15, renderCell: ({ addedAt }) => formatDate(toLocalDate(addedAt)) },
      { title: "Document", widthPercent: 39, renderCell: ({ type }) => markup`<b>${DOCUMENT_TYPE_LABELS[type]}</b>` },
      { title: "Exam date", widthPercent: 20, renderCell: ({ examDate }) => examDate && formatDate(examDate) },
      { title: "Validity", widthPercent: 26, renderCell: ({ id }) => renderStatus(statuses.get(id), today) },
    ],
  });
}

/** Returns the HTML of everything on file for a student, except the photos. template may be null. */
export function renderStudentRecordPdf({ studentRecords, template, instructor, today }) {
  return renderDocument({
    title: "Student training record",
    personName: getFullName(studentRecords.student),
    details: instructor.name && `Kept by ${instructor.name} ${instructor.certNumber}`.trim(),
    today,
    content: [
      renderDetails(studentRecords, template),
      renderChecklist(studentRecords, template),
      renderEarlierTraining(studentRecords, template),
      renderEndorsements(studentRecords, today),
      renderEvents(studentRecords),
      renderDocuments(studentRecords, today),
    ],
  });
}
