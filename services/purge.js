import { isPurgeDue } from "../domain/students/retention";

/** Once started, purges deleted students whose 30 days have ended: at launch, at midnight and on foreground. */
export function createPurgeService({ store, calendar, log, media, sync }) {
  function listDueStudentIds() {
    const now = calendar.getNow();
    return store
      .listDeletedStudentRecords()
      .filter(({ student }) => isPurgeDue(student, store.getDeletion(student.id), now))
      .map(({ student }) => student.id);
  }

  /** Checks again inside the write queue, because a restore may be queued ahead of the purge. */
  function purgeStudentIfDue(studentId) {
    return store.edit((transaction) => {
      if (listDueStudentIds().includes(studentId)) transaction.purgeStudent(studentId);
    });
  }

  /** isKeyLinked is null while secure storage cannot be read. */
  function mayHaveOtherDevices() {
    const { isKeyLinked, problem } = sync.getStatus();
    return problem !== "notConfigured" && isKeyLinked !== false;
  }

  /** Never rejects. The next run retries after a failure. */
  async function purgeDueStudents() {
    try {
      if (listDueStudentIds().length === 0) return;
      // Sync can bring back the records of a student restored on another device, but not the images.
      const hasSynced = await sync.syncNow();
      if (!hasSynced && mayHaveOtherDevices()) return;
      const studentIds = listDueStudentIds();
      for (const studentId of studentIds) await purgeStudentIfDue(studentId);
      await media.removeUnreferencedImages();
      log.info("Purged deleted students", { studentCount: studentIds.length });
    } catch (error) {
      log.error("Failed to purge deleted students", { error });
    }
  }

  return {
    purgeDueStudents,
    start() {
      purgeDueStudents();
      return calendar.subscribe(purgeDueStudents);
    },
  };
}
