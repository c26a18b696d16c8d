/* eslint-disable jest/no-export -- The suite runs twice: on the fake cloud and on the emulators. */
import { CLOUD_TIMEOUT_MS } from "../../../services/sync/timeouts";
import { STUDENT_ID } from "../builders";
import { createCloudError, createDevicePair, interceptNextCall, stallNextCall, syncDevices } from "./devices";

/** Defines the tests of interrupted and racing syncs, which every cloud server must pass. */
export function describeNetworkScenarios(server) {
  describe("network faults", () => {
    let phone;
    let tablet;

    beforeEach(async () => {
      ({ phone, tablet } = await createDevicePair(server));
    });
    afterEach(() => jest.useRealTimers());

    async function listCloudIds() {
      const documents = await phone.adapters.cloud.listDocuments(await phone.getUserId(), 0, 100);
      return documents.map(({ id }) => id).sort();
    }

    /** Runs a sync on the phone whose commit times out. Resolves with a function that sends the commit late. */
    async function timeOutPush() {
      jest.useFakeTimers({ advanceTimers: true });
      const stalledCall = stallNextCall(phone, "commitDocuments");
      const run = phone.sync.syncNow();
      const sendCommit = await stalledCall;
      await jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS);
      await run;
      jest.useRealTimers();
      return sendCommit;
    }

    test("a stalled push times out", async () => {
      await phone.addStudent({ id: "student-2" });
      await timeOutPush();

      expect(phone.sync.getStatus()).toMatchObject({ isSyncing: false, lastError: "sync/timeout" });
    });

    test("the retry of a stalled push makes no duplicate", async () => {
      await phone.addStudent({ id: "student-2" });
      await timeOutPush();
      await syncDevices(phone, tablet);

      expect(await listCloudIds()).toEqual([STUDENT_ID, "student-2"]);
      expect(tablet.listStudentIds()).toEqual([STUDENT_ID, "student-2"]);
    });

    test("a stalled push that arrives after its retry undoes nothing", async () => {
      await phone.updateStudent({ notes: "Stalled" });
      const sendCommit = await timeOutPush();
      await phone.updateStudent({ notes: "Retried" });
      await syncDevices(phone);
      await sendCommit();
      await syncDevices(tablet);

      expect(tablet.getStudentRecords().student.notes).toBe("Retried");
    });

    test("a pull while offline does not report success", async () => {
      phone.adapters.network.setOnline(false);

      expect(await phone.sync.syncNow()).toBe(false);
      expect(phone.sync.getStatus().problem).toBe("offline");
    });

    test("an edit during a push uploads next", async () => {
      await phone.updateStudent({ notes: "Before the push" });
      interceptNextCall(phone, "commitDocuments", async (sendRequest) => {
        await phone.updateStudent({ notes: "During the push" });
        return sendRequest();
      });
      await syncDevices(phone, tablet);

      expect(tablet.getStudentRecords().student.notes).toBe("During the push");
    });

    test("a commit whose acknowledgement is lost makes no duplicate and undoes no later edit", async () => {
      await phone.updateStudent({ notes: "Unacknowledged" });
      interceptNextCall(phone, "commitDocuments", async (sendRequest) => {
        await sendRequest();
        throw createCloudError("unavailable");
      });
      await phone.sync.syncNow();
      await syncDevices(tablet);
      await tablet.updateStudent({ notes: "Later edit" });
      await syncDevices(tablet, phone, tablet);

      expect(await listCloudIds()).toEqual([STUDENT_ID]);
      expect(phone.getStudentRecords().student.notes).toBe("Later edit");
      expect(tablet.getStudentRecords().student.notes).toBe("Later edit");
    });

    test("a push that loses a race to another device keeps both edits", async () => {
      await phone.updateStudent({ phone: "555-0100" });
      await tablet.updateStudent({ email: "maya@example.com" });
      interceptNextCall(phone, "commitDocuments", async (sendRequest) => {
        await syncDevices(tablet);
        return sendRequest();
      });
      await syncDevices(phone, tablet);

      expect(phone.getStudentRecords().student).toMatchObject({ phone: "555-0100", email: "maya@example.com" });
      expect(tablet.getStudentRecords()).toEqual(phone.getStudentRecords());
    });

    test("simultaneous pushes keep both records", async () => {
      await phone.addStudent({ id: "student-2" });
      await tablet.addStudent({ id: "student-3" });
      await Promise.all([phone.sync.syncNow(), tablet.sync.syncNow()]);
      await syncDevices(phone, tablet, phone);

      expect(phone.listStudentIds()).toEqual([STUDENT_ID, "student-2", "student-3"]);
      expect(tablet.listStudentIds()).toEqual(phone.listStudentIds());
    });
  });
}
