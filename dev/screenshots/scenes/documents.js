import { pressButtons, pressRadio } from "../../../test/browser/support/instructorSteps";
import { reloadApp, updateDevSettings } from "../../../test/browser/support/launchPreview";
import { chooseDate, openStudent, pressButton } from "../steps";

const openDocuments = (page, firstName) => openStudent(page, firstName, "Documents");

async function openSheet(page) {
  await openDocuments(page, "Maya");
  await pressButton(page, "Add document");
}

async function enterExam(page, basisLabel) {
  await openSheet(page);
  await pressButton(page, /^Exam date,/);
  await chooseDate(page, "2027-05-12");
  await pressRadio(page, basisLabel);
}

async function photographDocument(page) {
  await openSheet(page);
  await pressRadio(page, "Student certificate");
  await pressButton(page, "Take photo");
  await pressButton(page, "Shutter");
}

async function saveWithSettings(page, settings) {
  await photographDocument(page);
  await updateDevSettings(page, settings);
  await pressButton(page, "Save");
}

async function openDocument(page, firstName, ...buttonNames) {
  await openDocuments(page, firstName);
  await pressButtons(page, ...buttonNames);
}

async function openSignedEndorsement(page, ...buttonNames) {
  await openStudent(page, "Maya", "Endorsements");
  await pressButton(page, /citizenship/i);
  await page.getByRole("button", { name: "Signed copy", exact: true }).scrollIntoViewIfNeeded();
  await pressButtons(page, ...buttonNames);
}

/** Restarts the app while the camera is open, and has the next launch find a pending photo, as Android does. */
async function recoverPhoto(page) {
  await openDocument(page, "Maya", "Add document", "Take photo");
  const photoBytes = await page.getByLabel("Medical certificate").screenshot();
  await page.addInitScript(
    (uri) => {
      Object.defineProperty(globalThis, "shirttailDev", {
        configurable: true,
        set(value) {
          value.adapters.imagePicker.getPendingResult = async () => ({ status: "picked", uri });
          Object.defineProperty(globalThis, "shirttailDev", { value });
        },
      });
    },
    `data:image/png;base64,${photoBytes.toString("base64")}`,
  );
  await reloadApp(page);
  await page.getByText("Keep this photo?").waitFor();
}

export default [
  { name: "section", run: (page) => openDocuments(page, "Maya") },
  { name: "section-empty", run: (page) => openDocuments(page, "Noah") },
  { name: "section-expired", run: (page) => openDocuments(page, "Daniel") },
  { name: "section-missing-photo", run: (page) => openDocuments(page, "Tom") },
  {
    name: "section-superseded",
    async run(page) {
      await enterExam(page, "Under 40");
      await pressButton(page, "Save");
      await page.getByRole("button", { name: "Superseded" }).scrollIntoViewIfNeeded();
    },
  },
  { name: "sheet-medical", run: (page) => enterExam(page, "Under 40") },
  { name: "sheet-basic-med", run: (page) => enterExam(page, "BasicMed") },
  { name: "sheet-invalid", run: (page) => openDocument(page, "Maya", "Add document", "Save") },
  { name: "sheet-saving", run: (page) => saveWithSettings(page, { mediaDelayMs: 60_000 }) },
  { name: "sheet-failed", run: (page) => saveWithSettings(page, { isStorageFailing: true }) },
  { name: "sheet-missing-photo", run: (page) => openDocument(page, "Tom", /^Student certificate,/, "Edit") },
  {
    name: "sheet-camera-denied",
    options: { settings: { isCameraDenied: true } },
    run: (page) => openDocument(page, "Maya", "Add document", "Take photo"),
  },
  { name: "viewer", run: (page) => openDocument(page, "Maya", /^Medical,/) },
  { name: "viewer-zoomed", run: (page) => openDocument(page, "Maya", /^Medical,/, "Zoom in") },
  { name: "viewer-menu", run: (page) => openDocument(page, "Daniel", /^Medical,/, "More options") },
  { name: "viewer-delete", run: (page) => openDocument(page, "Maya", /^Medical,/, "More options", "Delete document") },
  { name: "viewer-no-photo", run: (page) => openDocument(page, "Tom", /^Medical,/) },
  { name: "viewer-missing-photo", run: (page) => openDocument(page, "Tom", /^Student certificate,/) },
  { name: "recovered-photo", run: recoverPhoto },
  { name: "signed-copies", run: openSignedEndorsement },
  { name: "signed-copy-picker", run: (page) => openSignedEndorsement(page, "Attach photo of signed copy") },
  { name: "signed-copy-viewer", run: (page) => openSignedEndorsement(page, "Signed copy") },
];
