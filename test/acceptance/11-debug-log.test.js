import { act } from "@testing-library/react-native";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { createFakeCloudServer } from "../fakes/createFakeCloudServer";
import { createSeededDevice } from "../support/backupDevices";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

function createErrorWithStudentName() {
  const error = new Error("Cannot write Maya Okafor.pdf", { cause: new Error("Maya Okafor") });
  return Object.assign(error, { code: "Maya Okafor", name: "Okafor", path: "/cache/maya-okafor.pdf" });
}

test("Export debug log shares a text file without student names, after failures that mention one", async () => {
  const adapters = createFakeAdapters({ cloud: createFakeCloudServer().createClient() });
  const { services } = await renderApp(await createSeededDevice({ adapters }));
  const error = createErrorWithStudentName();

  adapters.cloud.getHead = adapters.cloud.listDocuments = () => Promise.reject(error);
  await act(() => services.sync.syncNow());

  await pressTab("Settings");
  jest.spyOn(adapters.storage, "setItem").mockRejectedValueOnce(error);
  await pressRadio("Dark");
  await pressButton("Not now");

  await pressButton(/Backup and Restore/);
  jest.spyOn(adapters.mediaStore, "get").mockRejectedValueOnce(error);
  adapters.share.setNextResult(error);
  await pressButton("Back up now");
  await pressButton("OK");
  adapters.documentPicker.setNextResult({ status: "picked", uri: "file:///cache/Maya Okafor.zip" });
  await pressButton(/Choose a backup file/);
  await pressButton("OK");

  await pressButton("Back");
  await pressButton("Help & Support");
  await pressButton("Export debug log");

  const [{ fileName, mimeType, text }] = adapters.share.sharedFiles;
  expect({ fileName, mimeType }).toEqual({ fileName: "Shirttail-debug-log.txt", mimeType: "text/plain" });
  expect(text.match(/ (WARN|ERROR) /g).length).toBeGreaterThanOrEqual(5);
  expect(text).not.toMatch(/maya|okafor/i);
});
