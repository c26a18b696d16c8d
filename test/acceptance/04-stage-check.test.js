import { screen } from "@testing-library/react-native";
import { buildItemProgress, buildStudent, buildTemplate } from "../support/builders";
import { pressButton, pressRadio, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test("a student at a stage gate is listed in Upcoming until the stage check is passed", async () => {
  const template = buildTemplate({ gateNumbers: [5] });
  const itemProgress = template.items.slice(0, 4).map((item) => buildItemProgress(item));
  await renderApp({
    seed: { templates: [template], students: [buildStudent({ templateId: template.id })], itemProgress },
  });

  await pressTab(/^Upcoming/);
  expect(await screen.findByText("Needs a stage check")).toBeOnTheScreen();

  await pressButton("Schedule stage 1 check for Maya Okafor");
  await pressRadio("Pass");
  await pressButton("Save");

  expect(await screen.findByRole("tab", { name: /^Upcoming/ })).toBeSelected();
  expect(screen.queryByText("Maya Okafor")).not.toBeOnTheScreen();
});
