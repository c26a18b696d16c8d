/* eslint-disable jest/no-export -- The suite runs twice: on the fake cloud and on the emulators. */
import { encodeSyncKey, SECRET_BYTE_COUNT } from "../../../domain/sync/syncKey";
import { createFakeAdapters } from "../../fakes/createFakeAdapters";
import { buildInstructor, STUDENT_ID } from "../builders";
import { createDevice, createJoinedDevice, launchDevice, syncDevices } from "./devices";

/** Defines the tests of signing in, linking and joining, which every cloud server must pass. */
export function describeIdentityScenarios(server) {
  describe("identity", () => {
    let phone;

    beforeEach(async () => {
      phone = await createDevice(server);
      await phone.addStudent();
      await syncDevices(phone);
    });

    async function createSeparateTablet() {
      const tablet = await createDevice(server);
      await tablet.addStudent({ id: "student-2" });
      await syncDevices(tablet);
      return tablet;
    }

    test("a device without the key receives nothing", async () => {
      const tablet = await createSeparateTablet();

      expect(tablet.listStudentIds()).toEqual(["student-2"]);
    });

    test("linking the key keeps the uid", async () => {
      const anonymousUserId = await phone.getUserId();
      const tablet = await createJoinedDevice(server, phone);

      expect([await phone.getUserId(), await tablet.getUserId()]).toEqual([anonymousUserId, anonymousUserId]);
    });

    test("a link that was interrupted before it was saved succeeds on the next attempt", async () => {
      phone.adapters.secureStorage.failNextWrite();

      expect(await phone.sync.getSyncKey()).toEqual({ status: "unavailable" });
      expect(await phone.sync.getSyncKey()).toMatchObject({ status: "ready" });
    });

    test("a joining device merges the records that it had already synced", async () => {
      const tablet = await createSeparateTablet();
      await tablet.sync.joinWithKey(await phone.getSyncKey());
      await syncDevices(tablet, phone);

      expect(phone.listStudentIds()).toEqual([STUDENT_ID, "student-2"]);
      expect(tablet.listStudentIds()).toEqual([STUDENT_ID, "student-2"]);
    });

    test("a joining device's empty profile fields do not replace filled ones", async () => {
      const instructor = await phone.createRecord("instructor", buildInstructor());
      const tablet = await createSeparateTablet();
      tablet.adapters.clock.advanceTime(60_000);
      await tablet.createRecord("instructor", { id: instructor.id, reminderLeadDays: [7] });
      await tablet.sync.joinWithKey(await phone.getSyncKey());
      await syncDevices(tablet, phone);

      expect(phone.store.getInstructor()).toEqual({ ...instructor, reminderLeadDays: [7] });
    });

    test("an unknown key is not found and changes nothing", async () => {
      const userId = await phone.getUserId();
      const unknownKey = encodeSyncKey(phone.adapters.crypto.getRandomBytes(SECRET_BYTE_COUNT));

      expect(await phone.sync.joinWithKey(unknownKey)).toBe("notFound");
      await syncDevices(phone);
      expect(await phone.getUserId()).toBe(userId);
    });

    test("a join that stops between its sign-in and saving its key uploads nothing under the old key", async () => {
      const tablet = await createSeparateTablet();
      tablet.adapters.secureStorage.failNextWrite();
      await tablet.sync.joinWithKey(await phone.getSyncKey());
      await syncDevices(await tablet.relaunch(), phone);

      expect(phone.listStudentIds()).toEqual([STUDENT_ID]);
      expect(phone.sync.getStatus().unreadableCount).toBe(0);
    });

    test("a join that stops between its sign-in and saving its key returns to the previous linked uid", async () => {
      const tablet = await createJoinedDevice(server, phone);
      const otherDevice = await createDevice(server);
      tablet.adapters.secureStorage.failNextWrite();
      await tablet.sync.joinWithKey(await otherDevice.getSyncKey());
      await syncDevices(await tablet.relaunch());

      expect(await tablet.getUserId()).toBe(await phone.getUserId());
    });

    test("a reinstall that keeps a linked key recovers the records", async () => {
      await phone.getSyncKey();
      const { secureStorage } = phone.adapters;
      const reinstalled = await launchDevice(createFakeAdapters({ cloud: server.createClient(), secureStorage }));
      await syncDevices(reinstalled);

      expect(reinstalled.listStudentIds()).toEqual([STUDENT_ID]);
    });

    test("a device that lost the sign-in of an unlinked key uploads its records to a new uid", async () => {
      const signedOut = await launchDevice({ ...phone.adapters, cloud: server.createClient() });
      await syncDevices(signedOut);
      const tablet = await createJoinedDevice(server, signedOut);

      expect(tablet.listStudentIds()).toEqual([STUDENT_ID]);
    });

    test("a device with a sign-in and no key starts a new identity with its records", async () => {
      const previousUserId = await phone.getUserId();
      phone.adapters.secureStorage.values.clear();
      const relaunched = await phone.relaunch();
      await syncDevices(relaunched);
      const tablet = await createJoinedDevice(server, relaunched);

      expect(await relaunched.getUserId()).not.toBe(previousUserId);
      expect(tablet.listStudentIds()).toEqual([STUDENT_ID]);
    });
  });
}
