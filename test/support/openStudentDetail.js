import { screen } from "@testing-library/react-native";
import { buildStudent, STUDENT_ID } from "./builders";
import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";

/** Renders the App with one student on template, which may be absent, and opens that student. */
export async function openStudentDetail({ template, student, templates = [], ...otherSeed } = {}) {
  const seed = {
    templates: template && !template.builtIn ? [template, ...templates] : templates,
    students: [buildStudent({ templateId: template?.id ?? null, ...student })],
    ...otherSeed,
  };
  const { adapters, services } = await renderApp({ seed });
  await pressButton(/^Maya Okafor/);
  await screen.findByRole("tab", { name: "Checklist" });
  return { adapters, services, getRecords: () => services.store.getStudentRecords(STUDENT_ID) };
}
