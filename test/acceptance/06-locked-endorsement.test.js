import { screen } from "@testing-library/react-native";
import { buildEndorsement } from "../support/builders";
import { openEndorsementsSection } from "../support/endorsementScreens";
import { pressButton } from "../support/interactions";

test("a locked endorsement's text is read-only, and Void is the only change offered", async () => {
  const endorsement = buildEndorsement();
  await openEndorsementsSection({ endorsements: [endorsement] });
  await pressButton(/^Solo: first 90 days/);

  expect(screen.getByText(endorsement.text)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(endorsement.text)).toBeNull();
  const buttonLabels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(buttonLabels).toEqual(["Back", "Save PDF", "Attach photo of signed copy", "Void"]);
});
