import { screen } from "@testing-library/react-native";
import { buildDocument, buildEndorsement, buildStudent, STUDENT_ID } from "../support/builders";
import { enterText, pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const STUDENTS = [
  buildStudent(),
  buildStudent({ id: "student-2", firstName: "Ana", lastName: "Cruz" }),
  buildStudent({ id: "student-3", firstName: "José", lastName: "Muñoz", status: "archived" }),
];

function listRowNames() {
  return screen.getAllByText(/^(Maya Okafor|Ana Cruz|José Muñoz)$/).map((text) => text.props.children);
}

async function chooseMenuOption(label, seed) {
  const app = await renderApp({ seed: { students: [buildStudent({ status: "soloed" })], ...seed } });
  await pressButton(/^Maya Okafor/);
  await pressButton("More options");
  await pressButton(label);
  return { ...app, getStatus: () => app.services.store.getStudentRecords(STUDENT_ID).student.status };
}

test("lists active students, with those who need attention first", async () => {
  await renderApp({ seed: { students: STUDENTS, documents: [buildDocument({ expiresAt: "2027-01-31" })] } });
  expect(listRowNames()).toEqual(["Maya Okafor", "Ana Cruz"]);
});

test("leads a search to a match among archived students", async () => {
  await renderApp({ seed: { students: STUDENTS } });
  await enterText("Search students", "munoz jose");
  await pressButton("Show 1 archived match");
  expect(listRowNames()).toEqual(["José Muñoz"]);
});

test("undoes an archive", async () => {
  const { getStatus } = await chooseMenuOption("Archive");
  expect(getStatus()).toBe("archived");
  await pressButton("Undo");
  expect(getStatus()).toBe("soloed");
});

test("restores a deleted student from Recently deleted", async () => {
  await chooseMenuOption("Delete student");
  await pressButton("Delete");
  await pressButton("Recently deleted (1)");
  expect(screen.getByText("30 days left")).toBeOnTheScreen();
  await pressButton("Restore Maya Okafor");
  await pressButton("Back");
  expect(listRowNames()).toEqual(["Maya Okafor"]);
});

test("names the retention date and offers Archive in place of a delete", async () => {
  const { getStatus } = await chooseMenuOption("Delete student", { endorsements: [buildEndorsement()] });
  expect(screen.getByText(/through Mar 1, 2030/)).toBeOnTheScreen();
  await pressButton("Archive instead");
  expect(getStatus()).toBe("archived");
});

test("shares the record PDF, then returns to the delete confirmation", async () => {
  const { adapters } = await chooseMenuOption("Delete student");
  await pressButton("Save record as PDF");
  expect(await screen.findByRole("heading", { name: "Delete Maya Okafor?" })).toBeOnTheScreen();
  expect(adapters.share.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]);
});
