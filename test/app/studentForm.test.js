import { act, fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { buildStudent, STUDENT_ID } from "../support/builders";
import { enterText, pressButton, pressByRole, pressRadio } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const CONTACT = {
  name: "Tom Varga",
  phoneNumbers: [
    { label: "work", number: "555-0177" },
    { label: "mobile", number: "555-0142" },
  ],
  image: { uri: "file:///cache/tom.png" },
};

async function openNewStudent(seed) {
  const { adapters, services } = await renderApp({ seed });
  await pressButton("Add student");
  return {
    adapters,
    listStudents: () => services.store.listStudentRecords().map(({ student }) => student),
    async pickContact(contact) {
      adapters.contacts.setNextResult({ status: "picked", contact });
      await pressButton("Fill from Contacts");
    },
  };
}

async function enterName(firstName, lastName) {
  await enterText("First name", firstName);
  await enterText("Last name", lastName);
}

describe("by hand", () => {
  test("adds one student with the default checklist when Save is tapped twice", async () => {
    const { listStudents } = await openNewStudent();
    await enterName(" Tom ", "Varga");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");
    expect(listStudents()).toMatchObject([{ firstName: "Tom", trainingPath: "part61", templateId: "private-part61" }]);
  });

  test("preselects a checklist for the chosen path", async () => {
    await openNewStudent();
    await pressRadio("Part 141");
    expect(screen.getByRole("button", { name: /^Checklist, Private Pilot \(Part 141\)/ })).toBeOnTheScreen();
  });

  test("saves the choice of no template", async () => {
    const { listStudents } = await openNewStudent();
    await enterName("Tom", "Varga");
    await pressButton(/^Checklist/);
    await pressRadio("No template");
    await pressButton("Save");
    expect(listStudents()).toMatchObject([{ templateId: null }]);
  });

  test("shows an error that is inside the collapsed details", async () => {
    const { pickContact } = await openNewStudent();
    await pickContact({ firstName: "Tom", middleName: "a".repeat(61), lastName: "Varga" });
    await pressButton("Save");
    expect(screen.getByText("Use 60 characters or fewer.")).toBeOnTheScreen();
  });

  test("keeps the input after a failed write", async () => {
    const { adapters, listStudents } = await openNewStudent();
    await enterName("Tom", "Varga");
    adapters.storage.failNextWrite();
    await pressButton("Save");
    await pressButton("Not now");
    expect(listStudents()).toEqual([]);
    expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Varga");
  });

  test("asks before discarding the input", async () => {
    await openNewStudent();
    await enterText("First name", "Tom");
    await pressButton("Cancel");
    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

describe("from Contacts", () => {
  test("offers the contact's other number as a chip", async () => {
    const { pickContact } = await openNewStudent();
    await pickContact(CONTACT);
    await pressRadio("Work");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("555-0177");
  });

  test("changes nothing when the picker is cancelled", async () => {
    const { pickContact } = await openNewStudent();
    await pickContact(CONTACT);
    await pressButton("Fill from Contacts");
    expect(screen.getByLabelText("Phone")).toHaveDisplayValue("555-0142");
  });

  test("saves nothing of the first contact after a second is picked", async () => {
    const { pickContact, listStudents } = await openNewStudent();
    await pickContact(CONTACT);
    await pickContact({ name: "Priya Nair" });
    await pressButton("Save");
    expect(listStudents()).toMatchObject([{ firstName: "Priya", phone: null, photoId: null }]);
  });

  test("focuses the name that the contact lacks", async () => {
    const { pickContact } = await openNewStudent();
    await pickContact({ name: "Skip" });
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"]).toBe("Last name");
  });

  test("offers Open Settings when permission is denied", async () => {
    const { adapters } = await openNewStudent();
    adapters.contacts.setNextResult({ status: "denied" });
    await pressButton("Fill from Contacts");
    await pressButton("Open Settings");
    expect(adapters.linking.getSettingsOpenCount()).toBe(1);
  });

  test("stores the contact's photo", async () => {
    const { adapters, pickContact, listStudents } = await openNewStudent();
    await pickContact(CONTACT);
    await pressButton("Save");
    expect(adapters.mediaStore.images.has(listStudents()[0].photoId)).toBe(true);
  });

  test("saves the student and reports a photo that fails to store", async () => {
    const { adapters, pickContact, listStudents } = await openNewStudent();
    await pickContact(CONTACT);
    adapters.mediaStore.failNextCall("put");
    await pressButton("Save");
    expect(listStudents()).toMatchObject([{ photoId: null }]);
    expect(screen.getByText(/Saved without the photo/)).toBeOnTheScreen();
  });
});

describe("a duplicate of an archived student", () => {
  test.each([
    ["Open", 1],
    ["Add anyway", 2],
  ])("%s opens Student Detail with %i students on record", async (label, expectedCount) => {
    const { listStudents } = await openNewStudent({ students: [buildStudent({ status: "archived" })] });
    await enterName("maya", "okafor");
    await pressButton("Save");
    await pressButton(label);
    expect(listStudents()).toHaveLength(expectedCount);
    expect(screen.getByRole("button", { name: "Edit student" })).toBeOnTheScreen();
  });
});

test("an edit keeps a change that arrived while the form was open", async () => {
  const { services } = await renderApp({ seed: { students: [buildStudent()] } });
  await pressButton(/^Maya Okafor/);
  await pressButton("Edit student");
  await act(() => services.students.updateStudent(STUDENT_ID, { phone: "555-0142" }));
  await pressByRole("checkbox", "No medical required");
  await pressButton("Save");
  const { student } = services.store.getStudentRecords(STUDENT_ID);
  expect(student).toMatchObject({ phone: "555-0142", isMedicalRequired: false });
});
