import { buildEndorsement, buildStudent, buildTemplate, STUDENT_ID, TEMPLATE_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";

const NAME = { firstName: "Tom", lastName: "Varga" };

async function setUpServices() {
  const seed = {
    students: [buildStudent({ status: "soloed" })],
    endorsements: [buildEndorsement()],
    templates: [buildTemplate({ pathType: "part141" })],
  };
  const { adapters, services } = await createTestServices({ seed });
  return { adapters, ...services };
}

describe("default training", () => {
  test("is Part 61 and Private Pilot at first", async () => {
    const { students } = await setUpServices();
    expect(students.getDefaultTraining()).toEqual({ trainingPath: "part61", templateId: "private-part61" });
  });

  test.each(["instrument", null])("keeps the last used templateId %j after a restart", async (templateId) => {
    const { adapters, students } = await setUpServices();
    await students.addStudent({ ...NAME, trainingPath: "other", templateId });
    const { services } = await createTestServices({ adapters });
    expect(services.students.getDefaultTraining()).toEqual({ trainingPath: "other", templateId });
  });

  test("replaces a deleted template with one for the same path", async () => {
    const { students, templates } = await setUpServices();
    await students.addStudent({ ...NAME, trainingPath: "part141", templateId: TEMPLATE_ID });
    await templates.deleteTemplate(TEMPLATE_ID);
    expect(students.getDefaultTraining().templateId).toBe("private-part141");
  });

  test("prefers an own template for a path to a built-in one", async () => {
    const { students } = await setUpServices();
    expect(students.findTemplateIdForPath("part141")).toBe(TEMPLATE_ID);
  });

  test("prefers the last used template for its path", async () => {
    const { students } = await setUpServices();
    await students.addStudent({ ...NAME, templateId: "instrument" });
    expect(students.findTemplateIdForPath("part61")).toBe("instrument");
  });
});

test("reports a saved student even when the last used training fails to store", async () => {
  const { adapters, students } = await setUpServices();
  adapters.storage.failNthWrite(2);
  await expect(students.addStudent(NAME)).resolves.toMatchObject(NAME);
});

test.each(["archiveStudent", "deleteStudent"])("finds a duplicate after %s", async (methodName) => {
  const { students } = await setUpServices();
  await students[methodName](STUDENT_ID);
  expect(students.findDuplicate(buildStudent()).student.id).toBe(STUDENT_ID);
});

test("restores the earlier status on unarchive, even after a repeated archive", async () => {
  const { students } = await setUpServices();
  await Promise.all([students.archiveStudent(STUDENT_ID), students.archiveStudent(STUDENT_ID)]);
  await expect(students.unarchiveStudent(STUDENT_ID)).resolves.toMatchObject({ status: "soloed" });
});

test("rejects an edit of a deleted student", async () => {
  const { students } = await setUpServices();
  await students.deleteStudent(STUDENT_ID);
  await expect(students.archiveStudent(STUDENT_ID)).rejects.toMatchObject({ code: "record/not-found" });
});

test("restores a deleted student with the children", async () => {
  const { students, store } = await setUpServices();
  const { endorsements } = store.getStudentRecords(STUDENT_ID);
  await students.deleteStudent(STUDENT_ID);
  await students.undeleteStudent(STUDENT_ID);
  expect(store.getStudentRecords(STUDENT_ID)).toMatchObject({ student: { status: "soloed" }, endorsements });
});
