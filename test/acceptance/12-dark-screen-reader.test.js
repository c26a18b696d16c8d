import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { PALETTES } from "../../constants/theme";
import { buildDocument, buildEndorsement, buildEvent, buildStudent, buildTemplate } from "../support/builders";
import { calculateContrast, MIN_TEXT_CONTRAST } from "../support/contrast";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const CONTROL_ROLE_PATTERN = /button|checkbox|radio|tab/;

/** Returns every element that a screen reader can reach and that responds to a press. */
function listPressableElements() {
  return screen.root
    .findAll(({ type, props }) => type === "View" && props.onClick)
    .filter((element) => !isHiddenFromAccessibility(element));
}

function findOpaqueBackgroundColor(element) {
  const backgroundColor = StyleSheet.flatten(element.props.style)?.backgroundColor;
  return backgroundColor?.startsWith("#") ? backgroundColor : findOpaqueBackgroundColor(element.parent);
}

function listLowContrastTexts() {
  return screen
    .getAllByText(/\w/)
    .filter((text) => {
      const { color } = StyleSheet.flatten(text.props.style);
      return calculateContrast(color, findOpaqueBackgroundColor(text)) < MIN_TEXT_CONTRAST;
    })
    .map((text) => text.props.children);
}

test("in the dark theme, each section of Student Detail has spoken labels and readable contrast", async () => {
  const template = buildTemplate({ gateNumbers: [3] });
  await renderApp({
    seed: {
      templates: [template],
      students: [buildStudent({ templateId: template.id, phone: "5550100142", email: "maya@example.com" })],
      endorsements: [buildEndorsement()],
      documents: [buildDocument({ type: "medical", expiresAt: "2027-02-28" })],
      events: [buildEvent({ type: "checkride" })],
    },
  });
  await pressTab("Settings");
  await pressRadio("Dark");
  await pressTab("Students");
  await pressButton(/^Maya Okafor/);

  for (const sectionName of ["Checklist", "Endorsements", "Documents", "Events"]) {
    await pressTab(sectionName);

    expect(screen.getByRole("tab", { name: sectionName })).toBeSelected();
    expect(screen.getByText(sectionName)).toHaveStyle({ color: PALETTES.dark.primary });
    expect(screen.getAllByRole(CONTROL_ROLE_PATTERN, { name: /\w/ })).toHaveLength(listPressableElements().length);
    expect(listLowContrastTexts()).toEqual([]);
  }
});
