import { buildEndorsement, buildSigner, buildStudent } from "../support/builders";
import { createTestServices, seedStore } from "../support/createTestServices";

const SIGNATURE_URI = "file:///cache/signature.heic";

let adapters;
let services;

beforeEach(async () => {
  ({ adapters, services } = await createTestServices());
});

test("keeps the fields that an update does not name", async () => {
  await services.instructor.updateProfile({ name: "Jordan Reyes" });
  await services.instructor.updateProfile({ certNumber: "1234567CFI" });
  expect(services.store.getInstructor()).toMatchObject({ name: "Jordan Reyes", certNumber: "1234567CFI" });
});

test("stores a signature image with the profile", async () => {
  await services.instructor.updateProfile({}, SIGNATURE_URI);
  expect(await services.media.listStoredImageIds()).toEqual([services.store.getInstructor().signatureImageId]);
});

test("leaves no image behind when the profile is not saved", async () => {
  adapters.storage.failNextWrite();
  await expect(services.instructor.updateProfile({}, SIGNATURE_URI)).rejects.toMatchObject({
    code: "storage/write-failed",
  });
  expect(await services.media.listStoredImageIds()).toEqual([]);
});

test("deletes a removed signature", async () => {
  await services.instructor.updateProfile({}, SIGNATURE_URI);
  await services.instructor.updateProfile({ signatureImageId: null });
  expect(await services.media.listStoredImageIds()).toEqual([]);
});

test("keeps a removed signature that an issued endorsement uses", async () => {
  await services.instructor.updateProfile({}, SIGNATURE_URI);
  const { signatureImageId } = services.store.getInstructor();
  const endorsement = buildEndorsement({ signer: buildSigner({ signatureImageId }) });
  await seedStore(services.store, { students: [buildStudent()], endorsements: [endorsement] });
  await services.instructor.updateProfile({ signatureImageId: null });
  expect(await services.media.listStoredImageIds()).toEqual([signatureImageId]);
});
