import { createTestServices } from "../support/createTestServices";

const TARGET = { kind: "document", studentId: "student-1" };
const PENDING_RESULT = { status: "picked", uri: "file:///cache/pending.jpg" };

/** Opens a camera that never returns, then returns the services of a new launch on the same device. */
async function restartWhileCameraIsOpen() {
  const { adapters, services } = await createTestServices();
  await new Promise((onCameraOpen) => {
    adapters.imagePicker.takePhoto = () => new Promise(() => onCameraOpen());
    services.photoPicker.pickPhoto("camera", TARGET);
  });
  return createTestServices({ adapters });
}

test("recovers a photo with its target after the app was killed", async () => {
  const { adapters, services } = await restartWhileCameraIsOpen();
  adapters.imagePicker.setPendingResult(PENDING_RESULT);
  expect(await services.photoPicker.recoverPhoto()).toEqual({ uri: PENDING_RESULT.uri, target: TARGET });
});

test("recovers nothing when the camera was cancelled", async () => {
  const { services } = await restartWhileCameraIsOpen();
  expect(await services.photoPicker.recoverPhoto()).toBeNull();
});

test("forgets the target once the picker has returned", async () => {
  const { adapters, services } = await createTestServices();
  await services.photoPicker.pickPhoto("camera", TARGET);
  adapters.imagePicker.setPendingResult(PENDING_RESULT);
  expect(await services.photoPicker.recoverPhoto()).toBeNull();
});

test("opens the picker even when the target cannot be stored", async () => {
  const { adapters, services } = await createTestServices();
  adapters.storage.setWritesFailing(true);
  expect(await services.photoPicker.pickPhoto("library", TARGET)).toMatchObject({ status: "picked" });
});
