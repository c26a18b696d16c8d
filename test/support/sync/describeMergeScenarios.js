/* eslint-disable jest/no-export -- The suite runs twice: on the fake cloud and on the emulators. */
import { millisecondsInDay } from "date-fns/constants";
import { buildEndorsement, buildEvent, STUDENT_ID } from "../builders";
import { createDevicePair, syncDevices } from "./devices";

/** Defines the tests of concurrent edits, which every cloud server must pass. */
export function describeMergeScenarios(server) {
  describe("merging", () => {
    let phone;
    let tablet;

    beforeEach(async () => {
      ({ phone, tablet } = await createDevicePair(server));
    });

    /** Returns the student's records after asserting that both devices hold the same ones. */
    function getConvergedRecords() {
      expect(tablet.getStudentRecords()).toEqual(phone.getStudentRecords());
      return phone.getStudentRecords();
    }

    test("an old edit uploaded after a week offline arrives", async () => {
      await tablet.updateStudent({ notes: "Written a week ago" });
      [phone, tablet].forEach((device) => device.adapters.clock.advanceTime(7 * millisecondsInDay));
      await phone.updateStudent({ phone: "555-0100" });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().student.notes).toBe("Written a week ago");
    });

    test("an edit beats one that it has seen from a clock that is a day ahead", async () => {
      phone.adapters.clock.advanceTime(millisecondsInDay);
      await phone.updateStudent({ notes: "First" });
      await syncDevices(phone, tablet);
      await tablet.updateStudent({ notes: "Correction" });
      await syncDevices(tablet, phone);

      expect(getConvergedRecords().student.notes).toBe("Correction");
    });

    test("a newer value stays when a stale device pushes an older one", async () => {
      await tablet.updateStudent({ notes: "Older" });
      phone.adapters.clock.advanceTime(60_000);
      await phone.updateStudent({ notes: "Newer" });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().student.notes).toBe("Newer");
    });

    test("edits to different fields of a student both stay", async () => {
      await phone.updateStudent({ phone: "555-0100" });
      await tablet.updateStudent({ email: "maya@example.com" });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().student).toMatchObject({ phone: "555-0100", email: "maya@example.com" });
    });

    test("an item marked incomplete after syncing stays incomplete", async () => {
      await phone.saveItemProgress({ complete: true });
      await syncDevices(phone, tablet);
      await tablet.saveItemProgress({ complete: false });
      await syncDevices(tablet, phone, tablet);

      expect(getConvergedRecords().itemProgress).toMatchObject([{ complete: false }]);
    });

    test("a completion beats a concurrent complete and incomplete", async () => {
      await phone.saveItemProgress({ complete: true });
      tablet.adapters.clock.advanceTime(60_000);
      await tablet.saveItemProgress({ complete: true });
      await tablet.saveItemProgress({ complete: false });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().itemProgress).toMatchObject([{ complete: true }]);
    });

    test("two devices that touch an item for the first time create one record", async () => {
      await phone.saveItemProgress({ complete: true });
      await tablet.saveItemProgress({ note: "More right rudder" });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().itemProgress).toMatchObject([{ complete: true, note: "More right rudder" }]);
    });

    test("a void keeps the photo that a stale device attached", async () => {
      const endorsement = await phone.createRecord("endorsement", buildEndorsement());
      await syncDevices(phone, tablet);
      const voidedAt = "2027-03-02T12:00:00.000Z";
      await phone.updateRecord("endorsement", endorsement, { voidedAt });
      tablet.adapters.clock.advanceTime(60_000);
      await tablet.updateRecord("endorsement", endorsement, { imageIds: ["image-1"] });
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().endorsements).toMatchObject([{ voidedAt, imageIds: ["image-1"] }]);
    });

    test("a purged student stays purged after a stale edit", async () => {
      await phone.deleteStudent();
      await phone.purgeStudent();
      tablet.adapters.clock.advanceTime(31 * millisecondsInDay);
      await tablet.updateStudent({ notes: "Stale edit" });
      await syncDevices(phone, tablet, phone);

      expect([phone, tablet].flatMap(({ store }) => store.exportTables().student)).toEqual([]);
    });

    test("a restore brings back students whose deletion has synced", async () => {
      const backupTables = phone.store.exportTables();
      await phone.deleteStudent();
      await syncDevices(phone, tablet);
      await phone.store.replaceAll(backupTables);
      await syncDevices(phone, tablet);

      expect(getConvergedRecords().student).toEqual(backupTables.student[0]);
    });

    test("a restored student stays when a stale device purges", async () => {
      const backupTables = phone.store.exportTables();
      await phone.deleteStudent();
      await syncDevices(phone, tablet);
      await phone.store.replaceAll(backupTables);
      tablet.adapters.clock.advanceTime(31 * millisecondsInDay);
      await tablet.purgeStudent();
      await syncDevices(phone, tablet, phone);

      expect(getConvergedRecords().student).toEqual(backupTables.student[0]);
    });

    test("an undeleted student keeps every field and child when a stale device purges", async () => {
      await phone.saveItemProgress({ complete: true, note: "Smooth" });
      await phone.createRecord("endorsement", buildEndorsement({ imageIds: ["image-1", "image-2"] }));
      await phone.createRecord("event", buildEvent());
      const { student, ...children } = phone.getStudentRecords();
      await phone.deleteStudent();
      await syncDevices(phone, tablet);
      await phone.undeleteStudent();
      tablet.adapters.clock.advanceTime(31 * millisecondsInDay);
      await tablet.purgeStudent();
      await syncDevices(tablet, phone, tablet);

      expect(getConvergedRecords()).toEqual({ ...children, student: { ...student, updatedAt: expect.any(String) } });
    });

    test("text in any script arrives unchanged", async () => {
      const notes = 'Zoë 李 مايا 🛩️ "quoted"\n\u0000\ud83d';
      await phone.updateStudent({ notes });
      await syncDevices(phone, tablet);

      expect(getConvergedRecords().student).toMatchObject({ id: STUDENT_ID, notes });
    });
  });
}
