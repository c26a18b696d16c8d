import { formatDate } from "../dates";
import { getResultChip, NO_TEST_CHIP, VOID_CHIP } from "../instructorRecord/chips";
import { formatCertificate } from "../signer";
import { formatCount } from "../text";
import { markup } from "./markup";
import { renderChip, renderDocument, renderNote } from "./page";
import { renderTable } from "./table";

const renderStudent = ({ studentName }) => markup`<b>${studentName}</b>`;
const renderIssueDate = ({ issuedAt }) => formatDate(issuedAt);

function renderResults({ isVoid, attempts }) {
  if (isVoid) return renderChip(VOID_CHIP);
  if (attempts.length === 0) return renderChip(NO_TEST_CHIP);
  return attempts.map(({ result, date }) => markup`<p>${renderChip(getResultChip(result))} ${formatDate(date)}</p>`);
}

const SOLO_COLUMNS = [
  { title: "Endorsed", widthPercent: 15, renderCell: renderIssueDate },
  { title: "Student", widthPercent: 25, renderCell: renderStudent },
  {
    title: "Endorsement",
    widthPercent: 48,
    renderCell: ({ title, isVoid }) => [title, " ", isVoid && renderChip(VOID_CHIP)],
  },
  { title: "AC 61-65K", widthPercent: 12, renderCell: ({ acNumbers }) => acNumbers },
];

const TEST_COLUMNS = [
  { title: "Endorsed", widthPercent: 15, renderCell: renderIssueDate },
  { title: "Student", widthPercent: 25, renderCell: renderStudent },
  { title: "Kind of test", widthPercent: 32, renderCell: ({ title, acNumbers }) => [title, renderNote(acNumbers)] },
  { title: "Result", widthPercent: 28, renderCell: renderResults },
];

function renderEntries(title, columns, rows) {
  const detail = formatCount(rows.length, "entry", "entries");
  return renderTable({ title, detail, columns, rows, emptyMessage: "None on file." });
}

/** Returns the HTML of record, a result of buildInstructorRecord. */
export function renderInstructorRecordPdf({ instructor, record: { soloEntries, testEntries }, today }) {
  return renderDocument({
    title: "Instructor record",
    personName: instructor.name || "Flight instructor",
    details: formatCertificate(instructor),
    today,
    content: [
      markup`<p class="introduction">Kept for at least 3 years under 14 CFR 61.189. Newest first.</p>`,
      renderEntries("Test endorsements", TEST_COLUMNS, testEntries),
      renderEntries("Solo endorsements", SOLO_COLUMNS, soloEntries),
    ],
  });
}
