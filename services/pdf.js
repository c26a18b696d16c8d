import { base64 } from "@scure/base";
import { findEndorsement } from "../domain/endorsements/history";
import { AppError } from "../domain/errors";
import { buildInstructorRecord } from "../domain/instructorRecord/entries";
import { getPrintedSignatureId, renderEndorsementsPdf } from "../domain/pdf/endorsementsPdf";
import { buildPdfFileName } from "../domain/pdf/fileName";
import { renderInstructorRecordPdf } from "../domain/pdf/instructorRecordPdf";
import { renderStudentRecordPdf } from "../domain/pdf/studentRecordPdf";
import { getDisplayName } from "../domain/students/studentName";
import { getAssignment } from "./checklist/assignment";

/** Prints records as PDFs and opens the share sheet. Each method resolves with "shared" or "cancelled". */
export function createPdfService({ adapters, store, calendar, media, cacheFiles }) {
  const { crypto, printer, share } = adapters;

  async function sharePdf(html, { personName, documentName }) {
    // On Android the receiving app reads a PDF after shareFile resolves, so it cannot be removed then.
    await cacheFiles.removeFilesOfKind("pdf");
    const fileName = buildPdfFileName({
      personName,
      documentName,
      today: calendar.getToday(),
      exportId: crypto.createId(),
    });
    const uri = await printer.printToFile({ html, fileName });
    await cacheFiles.trackFile("pdf", uri);
    return share.shareFile({ uri, mimeType: "application/pdf", title: "Save PDF" });
  }

  /** Returns a Map from image id to data: URI. A signature that is on another device has no entry. */
  async function loadSignatures(endorsements) {
    const dataUris = new Map();
    for (const imageId of new Set(endorsements.map(getPrintedSignatureId).filter(Boolean))) {
      const bytes = await media.getThumbnailBytes(imageId);
      if (bytes) dataUris.set(imageId, `data:image/jpeg;base64,${base64.encode(bytes)}`);
    }
    return dataUris;
  }

  async function shareEndorsementsPdf(studentId, endorsementIds) {
    const { studentRecords } = getAssignment(store, studentId);
    const endorsements = endorsementIds.map((id) => findEndorsement(studentRecords, id));
    if (endorsements.includes(undefined)) {
      throw new AppError("record/not-found", `Student ${studentId} lacks one of endorsementIds ${endorsementIds}`);
    }
    const signatureDataUris = await loadSignatures(endorsements);
    const html = renderEndorsementsPdf({ studentRecords, endorsements, signatureDataUris, today: calendar.getToday() });
    const documentName = endorsements.length === 1 ? "endorsement" : "endorsements";
    return sharePdf(html, { personName: getDisplayName(studentRecords.student), documentName });
  }

  async function shareStudentRecordPdf(studentId) {
    const { studentRecords, template } = getAssignment(store, studentId);
    const html = renderStudentRecordPdf({
      studentRecords,
      template,
      instructor: store.getInstructor(),
      today: calendar.getToday(),
    });
    return sharePdf(html, { personName: getDisplayName(studentRecords.student), documentName: "training-record" });
  }

  async function shareInstructorRecordPdf() {
    const instructor = store.getInstructor();
    const record = buildInstructorRecord(store.listStudentRecords());
    const html = renderInstructorRecordPdf({ instructor, record, today: calendar.getToday() });
    return sharePdf(html, { personName: instructor.name, documentName: "instructor-record" });
  }

  return { shareEndorsementsPdf, shareStudentRecordPdf, shareInstructorRecordPdf };
}
