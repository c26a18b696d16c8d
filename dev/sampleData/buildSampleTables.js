import { BUILT_IN_TEMPLATES } from "../../constants/templates";
import { getCalendarMonthsEnd } from "../../domain/dates";
import { RECORD_TYPES } from "../../domain/records/schema";
import { buildInstructor, buildSigner } from "../../test/support/builders";
import { buildStudentTables } from "./buildStudentTables";
import { SAMPLE_TEMPLATE } from "./template";

const TEMPLATES = [...BUILT_IN_TEMPLATES, SAMPLE_TEMPLATE];

/** Returns `{ [recordType]: records }` for the sample instructor and the student `descriptions`, dated from `today`. */
export function buildSampleTables(descriptions, today, addImage = () => null) {
  const profile = { certExpiry: getCalendarMonthsEnd(today, 15), signatureImageId: addImage("signature") };
  const signer = buildSigner(profile);
  const { items, ...templateRecord } = SAMPLE_TEMPLATE;
  const partialTables = [
    { instructor: [buildInstructor(profile)], template: [templateRecord], templateItem: items },
    ...descriptions.map((description) => {
      const template = TEMPLATES.find(({ id }) => id === description.student.templateId);
      return buildStudentTables(description, { template, signer, today, addImage });
    }),
  ];
  return Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, partialTables.flatMap((tables) => tables[recordType] ?? [])]),
  );
}
