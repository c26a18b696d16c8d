import { screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { buildEndorsement, buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const endorsement = buildEndorsement({ code: "tailwheel" });
const seed = { instructor: buildInstructor(), students: [buildStudent()], endorsements: [endorsement] };

async function openEndorsement() {
  const app = await renderApp({ seed });
  await pressButton(/^Maya Okafor/);
  await pressTab("Endorsements");
  await pressButton(/^Tailwheel/);
  return app;
}

async function photographSignedCopy() {
  await pressButton("Attach photo of signed copy");
  await pressButton("Take photo");
}

describe("signed copies", () => {
  // jest-expo mocks the native ImageLoader with a callback, where React Native expects a promise.
  beforeEach(() => {
    jest.spyOn(Image, "getSize").mockImplementation((_, onSize) => onSize(2000, 1500));
  });

  test("zooms an attached photo with a button", async () => {
    await openEndorsement();
    await photographSignedCopy();
    await pressButton("Signed copy");
    await pressButton("Zoom in");
    expect(screen.getByText("200%")).toBeOnTheScreen();
  });

  test("deletes an attached photo and its files", async () => {
    const { adapters } = await openEndorsement();
    await photographSignedCopy();
    await pressButton("Signed copy");
    await pressButton("Delete photo");
    await pressButton("Delete");
    expect(screen.getByText("Attach photo of signed copy")).toBeOnTheScreen();
    expect(adapters.mediaStore.images.size).toBe(0);
  });

  test("offers the library when the camera fails", async () => {
    const { adapters } = await openEndorsement();
    adapters.imagePicker.setNextResult(new Error("No camera"));
    await photographSignedCopy();
    await pressButton("Choose from library");
    expect(await screen.findByText("Signed copy attached")).toBeOnTheScreen();
  });
});

describe("after Android killed the app while the camera was open", () => {
  async function launchWithPendingPhoto(target) {
    const { adapters, services } = await createTestServices({ seed });
    adapters.imagePicker.takePhoto = () => new Promise(() => {});
    services.photoPicker.pickPhoto("camera", target);
    adapters.imagePicker.setPendingResult({ status: "picked", uri: "file:///cache/pending.jpg" });
    return (await renderApp({ adapters })).services;
  }

  test("resumes the document form with its values and the photo", async () => {
    const values = { type: "other", expiresAt: "2028-01-31" };
    const { store } = await launchWithPendingPhoto({ kind: "document", studentId: STUDENT_ID, values });
    await pressButton("Continue with the document");
    await pressButton("Save");
    expect(store.getStudentRecords(STUDENT_ID).documents).toMatchObject([{ ...values, imageId: expect.any(String) }]);
  });

  test("attaches a signed copy", async () => {
    const { store } = await launchWithPendingPhoto({
      kind: "endorsement",
      studentId: STUDENT_ID,
      endorsementId: endorsement.id,
    });
    await pressButton("Attach as signed copy");
    expect(store.getStudentRecords(STUDENT_ID).endorsements[0].imageIds).toHaveLength(1);
  });

  test("sets a profile photo", async () => {
    const { media, store } = await launchWithPendingPhoto({ kind: "studentPhoto", studentId: STUDENT_ID });
    await pressButton("Use as profile photo");
    expect(await media.listStoredImageIds()).toEqual([store.getStudentRecords(STUDENT_ID).student.photoId]);
  });

  test("sets the signature", async () => {
    const { media, store } = await launchWithPendingPhoto({ kind: "signature" });
    await pressButton("Use as my signature");
    expect(await media.listStoredImageIds()).toEqual([store.getInstructor().signatureImageId]);
  });
});
