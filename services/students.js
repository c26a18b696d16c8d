import { PRIVATE_PART_61_TEMPLATE } from "../constants/templates/privatePart61";
import { parseContact } from "../domain/contacts";
import { findDuplicateStudent } from "../domain/students/duplicates";
import { findTemplateForPath } from "../domain/templates/templateChoice";

const LAST_USED_PREFERENCE = "lastUsedTraining";
const INITIAL_TRAINING = { trainingPath: "part61", templateId: PRIVATE_PART_61_TEMPLATE.id };

export function createStudentService({ adapters, store, preferences, log, media }) {
  /** getChanges receives the current student, inside the write queue. Rejects with record/not-found if it is deleted. */
  function editStudent(id, getChanges) {
    return store.edit((transaction) => {
      const student = store.getStudentRecords(id)?.student;
      return transaction.update("student", { id }, student ? getChanges(student) : {});
    });
  }

  function updateStudent(id, changes) {
    return editStudent(id, () => changes);
  }

  function getLastUsedTemplateId() {
    return preferences.get(LAST_USED_PREFERENCE)?.templateId;
  }

  function findTemplateIdForPath(trainingPath) {
    return findTemplateForPath(trainingPath, store.getTemplate(getLastUsedTemplateId()), store.listOwnTemplates()).id;
  }

  return {
    updateStudent,
    getLastUsedTemplateId,
    findTemplateIdForPath,

    /** Returns the { trainingPath, templateId } that a new student starts with. */
    getDefaultTraining() {
      const { trainingPath, templateId } = preferences.get(LAST_USED_PREFERENCE) ?? INITIAL_TRAINING;
      const isTemplateDeleted = templateId !== null && store.getTemplate(templateId) === null;
      return { trainingPath, templateId: isTemplateDeleted ? findTemplateIdForPath(trainingPath) : templateId };
    },

    /** Resolves with { status: "picked", contact }, where contact is parsed, or { status: "cancelled" | "denied" }. */
    async pickContact() {
      const result = await adapters.contacts.pickContact();
      return result.status === "picked" ? { ...result, contact: parseContact(result.contact) } : result;
    },

    /** Searches active and archived students first, then recently deleted ones. */
    findDuplicate(fields) {
      const findIn = (allStudentRecords) =>
        findDuplicateStudent(
          fields,
          allStudentRecords.map(({ student }) => student),
        );
      return findIn(store.listStudentRecords()) ?? findIn(store.listDeletedStudentRecords());
    },

    async addStudent(fields) {
      const student = await store.edit((transaction) => transaction.create("student", fields));
      const { trainingPath, templateId } = student;
      // The student is saved, so a rejection here would invite a second save.
      await preferences
        .set(LAST_USED_PREFERENCE, { trainingPath, templateId })
        .catch((error) => log.warn("Failed to store the last used training", { error }));
      return student;
    },

    setPhoto(id, photoUri) {
      return media.saveImage(photoUri, (photoId) => updateStudent(id, { photoId }));
    },

    archiveStudent(id) {
      return editStudent(id, ({ status }) =>
        status === "archived" ? {} : { status: "archived", statusBeforeArchive: status },
      );
    },

    /** Keeps statusBeforeArchive, which an archive on another device still needs if it wins the merge. */
    unarchiveStudent(id) {
      return editStudent(id, ({ status, statusBeforeArchive }) =>
        status === "archived" ? { status: statusBeforeArchive ?? "active" } : {},
      );
    },

    deleteStudent(id) {
      return updateStudent(id, { deleted: true, deletedAt: adapters.clock.getNow().toISOString() });
    },

    undeleteStudent(id) {
      return store.edit((transaction) => transaction.undeleteStudent(id));
    },
  };
}
