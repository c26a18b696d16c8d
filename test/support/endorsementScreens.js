import { fireEvent, screen } from "@testing-library/react-native";
import { buildInstructor, buildStudent, STUDENT_ID } from "./builders";
import { pressButton, pressTab } from "./interactions";
import { renderApp } from "./renderApp";

/** Renders the app on the student's Endorsements section. Returns renderApp's result and listEndorsements(). */
export async function openEndorsementsSection(seed) {
  const app = await renderApp({ seed: { instructor: buildInstructor(), students: [buildStudent()], ...seed } });
  await pressButton(/^Maya Okafor/);
  await pressTab("Endorsements");
  return { ...app, listEndorsements: () => app.services.store.getStudentRecords(STUDENT_ID).endorsements };
}

/** Opens the editor from the section, through the picker's bundle or wording whose spoken name matches name. */
export async function openEditor(name) {
  // By label, because the solo card can have links with the same text.
  fireEvent.press(screen.getByLabelText("Issue"));
  await pressButton(name);
}

export async function issueAndConfirm() {
  await pressButton(/^(Issue|Record)( \d endorsements)?$/);
  await pressButton(/ and lock$/);
}
