import { screen, waitFor } from "@testing-library/react-native";
import { toLocalInstant } from "../../domain/dates";
import { buildInstructor } from "../support/builders";
import { issueAndConfirm, openEditor, openEndorsementsSection } from "../support/endorsementScreens";
import { chooseDate, enterText } from "../support/interactions";

test("a 90-day endorsement dated 1 March shows 30 May and schedules four reminders", async () => {
  // An instructor date would add four reminders of its own.
  const { adapters } = await openEndorsementsSection({ instructor: buildInstructor({ certExpiryKind: "none" }) });
  await openEditor(/Solo: first 90 days/);
  await enterText("Make and model", "Cessna 172");
  await chooseDate(adapters, "Issue date", "2027-03-01");
  await issueAndConfirm();

  expect(await screen.findByText("Valid through May 30, 2027")).toBeOnTheScreen();
  const expectedTimes = ["2027-04-30", "2027-05-16", "2027-05-23", "2027-05-30"].map((date) => toLocalInstant(date, 9));
  await waitFor(() =>
    expect(adapters.notifications.listScheduled().map(({ fireAt }) => fireAt)).toEqual(expectedTimes),
  );
});
