import { formatDate } from "../dates";
import { formatCertificate } from "../instructor/signer";
import { getResultChip, NO_TEST_CHIP, VOID_CHIP } from "../instructorRecord/chips";
import { getFullName } from "../students/studentName";
import { formatCount } from "../text";
import { markup } from "./markup";
import { renderChip, renderDocument } from "./page";
import { renderTable } from "./table";

function renderResults({ isVoid, attempts }) {
  if (isVoid) return renderChip(VOID_CHIP);
  if (attempts.length === 0) return renderChip(NO_TEST_CHIP);
  return attempts.map(({ result, date }) => markup`<p>${renderChip(getResultChip(result))} ${formatDate(date)}</p>`);
}

function renderAcNumbers({ endorsements }) {
  return endorsements.flatMap(({ acNumber }) => acNumber ?? []).join(", ");
}

function renderSoloTitle({ title, isVoid }) {
  return [title, " ", isVoid && renderChip(VOID_CHIP)];
}

const DATE_AND_NAME_COLUMNS = [
  { title: "Endorsed", widthPercent: 14, renderCell: ({ issuedAt }) => formatDate(issuedAt) },
  { title: "Student", widthPercent: 21, renderCell: ({ student }) => markup`<b>${getFullName(student)}</b>` },
];
const AC_COLUMN = { title: "AC no.", widthPercent: 9, renderCell: renderAcNumbers };

const SOLO_COLUMNS = [
  ...DATE_AND_NAME_COLUMNS,
  AC_COLUMN,
  { title: "Endorsement", widthPercent: 56, renderCell: renderSoloTitle },
];

const TEST_COLUMNS = [
  ...DATE_AND_NAME_COLUMNS,
  AC_COLUMN,
  { title: "Kind of test", widthPercent: 29, renderCell: ({ title }) => title },
  { title: "Result", widthPercent: 27, renderCell: renderResults },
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
