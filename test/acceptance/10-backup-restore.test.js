import { act, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { createSeededDevice, readDeviceData } from "../support/backupDevices";
import { STUDENT_ID } from "../support/builders";
import { pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test.each([
  ["off", () => null],
  ["on", () => createFakeCloudServer().createClient()],
])(
  "backup, delete all students and restore brings back every record and image, with sync %s",
  async (_, createCloud) => {
    const { adapters } = await createSeededDevice({ adapters: createFakeAdapters({ cloud: createCloud() }) });
    const app = await renderApp({ adapters });
    const { media, purge, students, sync } = app.services;
    const expectedData = readDeviceData(app);

    await pressTab("Settings");
    await pressButton(/Backup and Restore/);
    await pressButton("Back up now");
    await screen.findByText("Backup saved");

    await act(async () => {
      await students.deleteStudent(STUDENT_ID);
      // The purge deletes the images, so that they can only come back from the archive.
      adapters.clock.setNow(new Date(2027, 3, 15));
      await purge.purgeDueStudents();
      await sync.syncNow();
    });
    expect(await media.listStoredImageIds()).toEqual(["signature"]);

    adapters.documentPicker.setNextFile(adapters.share.sharedFiles[0].bytes);
    await pressButton(/Choose a backup file/);
    await pressButton("Restore everything");
    await pressButton("Replace my records");
    await screen.findByText("Restored 1 student");
    await act(() => sync.syncNow());

    expect(readDeviceData(app)).toEqual(expectedData);
    await pressButton("Back");
    await pressTab("Students");
    expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen();
  },
);
