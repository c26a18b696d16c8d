import { screen } from "@testing-library/react-native";
import { buildStudent, STUDENT_ID } from "../support/builders";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test("with the camera denied, the library is offered and its image attaches to the student", async () => {
  const { adapters, services } = await renderApp({ seed: { students: [buildStudent()] } });
  adapters.imagePicker.setCameraDenied(true);

  await pressButton(/^Maya Okafor/);
  await pressTab("Documents");
  await pressButton("Add document");
  await pressRadio("Logbook page");
  await pressButton("Take photo");
  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  await pressButton("Choose from library");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /^Logbook page/ })).toBeOnTheScreen();
  const [document] = services.store.getStudentRecords(STUDENT_ID).documents;
  expect(await services.media.listStoredImageIds()).toEqual([document.imageId]);
});
