import { formatDate, formatLogbookDate, toLocalDate } from "../dates";
import { isOwnAndNotVoid } from "../endorsements/history";
import { splitIssuedText } from "../endorsements/issuedText";
import { formatReference } from "../endorsements/labels";
import { formatCertificate } from "../instructor/signer";
import { getEndorsementStatuses } from "../status/endorsementStatus";
import { formatValidity } from "../status/statusLabels";
import { getFullName } from "../students/studentName";
import { markup } from "./markup";
import { renderDocument, renderNote } from "./page";

// A half-width box is about 3.7 inches wide. Past this many lines it would be taller than a logbook page.
const HALF_WIDTH_LINE_LENGTH = 55;
const MAX_HALF_WIDTH_LINE_COUNT = 16;

function estimateLineCount(text) {
  return text.split("\n").reduce((count, line) => count + 1 + Math.floor(line.length / HALF_WIDTH_LINE_LENGTH), 0);
}

/** Returns null for a void endorsement and for one that another instructor signed. */
export function getPrintedSignatureId(endorsement) {
  return isOwnAndNotVoid(endorsement) ? endorsement.signer.signatureImageId : null;
}

function renderSegment({ name, text }) {
  return name ? markup`<b>${text}</b>` : text;
}

function renderCutout(endorsement, { status, studentName, signatureDataUri }) {
  const { signer, text, voidedAt } = endorsement;
  const isWide = estimateLineCount(text) > MAX_HALF_WIDTH_LINE_COUNT;
  return markup`
    <div class="cutout ${isWide && "wide"}">
      <article>
        ${endorsement.acNumber && renderNote(formatReference(endorsement))}
        <h3>${endorsement.title}</h3>
        <p class="text">${splitIssuedText(endorsement).map(renderSegment)}</p>
        <p class="cutout-row cutout-summary"><span>${studentName}</span><b>${voidedAt ? `Voided ${formatDate(toLocalDate(voidedAt))}` : formatValidity(status)}</b></p>
        <p class="signature">
          ${signatureDataUri && markup`<img src="${signatureDataUri}" alt="Signature">`}
          <span>${formatLogbookDate(endorsement.issuedAt)}</span>
        </p>
        <p class="cutout-row"><b>${signer.name}</b><span>${formatCertificate(signer)}</span></p>
        ${signer.isOtherInstructor && renderNote("Copy of an endorsement signed by another instructor.")}
        ${voidedAt && markup`${renderNote(endorsement.voidReason)}<p class="void-mark">VOID</p>`}
      </article>
    </div>`;
}

/** Returns the HTML of endorsements as boxes to cut out. signatureDataUris maps an image id to its data: URI. */
export function renderEndorsementsPdf({ studentRecords, endorsements, signatureDataUris, today }) {
  const { student } = studentRecords;
  const statuses = getEndorsementStatuses(studentRecords, today);
  const studentName = getFullName(student);
  const cutouts = endorsements.map((endorsement) =>
    renderCutout(endorsement, {
      status: statuses.get(endorsement.id),
      studentName,
      signatureDataUri: signatureDataUris.get(getPrintedSignatureId(endorsement)),
    }),
  );
  const needsSignature = endorsements.some(isOwnAndNotVoid);
  return renderDocument({
    title: endorsements.length === 1 ? "Logbook endorsement" : "Logbook endorsements",
    personName: studentName,
    details: student.certNumber && `Certificate ${student.certNumber}`,
    today,
    content: markup`
      ${needsSignature && markup`<p class="introduction">Cut along the dashed line, sign, and attach to the logbook.</p>`}
      <div class="cutouts">${cutouts}</div>`,
  });
}
