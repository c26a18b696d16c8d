import { act, screen } from "@testing-library/react-native";
import { buildDocument, buildStudent, STUDENT_ID } from "../support/builders";
import { chooseDate, pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

async function openDocuments(documents = []) {
  const { adapters, services } = await renderApp({ seed: { students: [buildStudent()], documents } });
  await pressButton(/^Maya Okafor/);
  await pressTab("Documents");
  return { adapters, services, listDocuments: () => services.store.getStudentRecords(STUDENT_ID).documents };
}

test("saves a medical worked out from the exam, without a photo", async () => {
  const { adapters, listDocuments } = await openDocuments();
  await pressButton("Add document");
  await chooseDate(adapters, "Exam date", "2027-01-12");
  expect(screen.getByLabelText("Valid through, Choose a date")).toBeOnTheScreen();
  await pressRadio("40 or older");
  await pressButton("Save");
  expect(listDocuments()).toMatchObject([{ examDate: "2027-01-12", expiresAt: "2029-01-31", imageId: null }]);
});

test("asks before discarding a picked photo", async () => {
  await openDocuments();
  await pressButton("Add document");
  await pressButton("Take photo");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Photo of the document")).toBeOnTheScreen();
});

test("saves one document when a failed photo write is retried", async () => {
  const { adapters, listDocuments } = await openDocuments();
  await pressButton("Add document");
  await pressButton("Take photo");
  adapters.mediaStore.failNextCall("put");
  await pressButton("Save");
  expect(screen.getByText("Photo not saved")).toBeOnTheScreen();
  await pressButton("Try again");
  expect(listDocuments()).toHaveLength(1);
});

test("saves one document when Save is tapped twice during a slow write", async () => {
  const { adapters, listDocuments } = await openDocuments();
  await pressButton("Add document");
  await pressButton("Take photo");
  adapters.mediaStore.setDelay(300);
  await pressButton("Save");
  await pressButton("Save");
  adapters.mediaStore.setDelay(0);
  await screen.findByText("Document saved");
  expect(listDocuments()).toHaveLength(1);
});

test("labels a medical without a date No expiry entered", async () => {
  await openDocuments([buildDocument()]);
  expect(screen.getByLabelText(/^Medical, .*No expiry entered/)).toBeOnTheScreen();
});

test("says that a photo is on another device until a backup supplies it", async () => {
  const { services } = await openDocuments([buildDocument({ imageId: "remote-image" })]);
  expect(await screen.findByText("Photo is on another device")).toBeOnTheScreen();
  await act(() => services.media.importImage("remote-image", Uint8Array.of(1)));
  expect(screen.queryByText("Photo is on another device")).toBeNull();
});

test("edits a document's date", async () => {
  const { adapters, listDocuments } = await openDocuments([buildDocument({ expiresAt: "2032-01-31" })]);
  await pressButton(/^Medical, /);
  await pressButton("Edit");
  await chooseDate(adapters, "Valid through", "2029-01-31");
  await pressButton("Save");
  expect(listDocuments()).toMatchObject([{ expiresAt: "2029-01-31" }]);
});

test("deletes a document after confirmation", async () => {
  await openDocuments([buildDocument({ expiresAt: "2032-01-31" })]);
  await pressButton(/^Medical, /);
  await pressButton("More options");
  await pressButton("Delete document");
  await pressButton("Delete");
  expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
});

test("says so when the open document is deleted elsewhere", async () => {
  const document = buildDocument({ expiresAt: "2032-01-31" });
  const { services } = await openDocuments([document]);
  await pressButton(/^Medical, /);
  await act(() => services.documents.deleteDocument(document));
  expect(screen.getByText("This document was deleted")).toBeOnTheScreen();
});
