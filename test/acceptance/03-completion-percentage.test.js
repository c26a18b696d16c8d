import { screen } from "@testing-library/react-native";
import { buildTemplate } from "../support/builders";
import { pressButton, pressByRole, pressRadio } from "../support/interactions";
import { openStudentDetail } from "../support/openStudentDetail";

test("marking 3 of 10 items shows 30% in Student Detail and in the list", async () => {
  await openStudentDetail({ templates: [buildTemplate({ itemCount: 10 })] });
  await pressButton("Assign template");
  await pressRadio("School syllabus");

  for (const title of ["Item 1", "Item 2", "Item 3"]) await pressByRole("checkbox", title);

  expect(screen.getByRole("progressbar", { name: "Checklist completion" })).toHaveTextContent("30%");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: /^Maya Okafor/ })).toHaveTextContent(/30%/);
});
