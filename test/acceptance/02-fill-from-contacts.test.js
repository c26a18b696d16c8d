import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

const CONTACT = {
  firstName: "Ana María",
  lastName: "de la Cruz",
  emails: [{ label: "home", email: "ana@example.com" }],
  phoneNumbers: [{ label: "mobile", number: "(555) 010-0142" }],
};

test("Fill from Contacts fills in the name, email and phone", async () => {
  const { adapters } = await renderApp();
  adapters.contacts.setNextResult({ status: "picked", contact: CONTACT });

  await pressButton("Add student");
  await pressButton("Fill from Contacts");

  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Ana María");
  expect(screen.getByLabelText("Last name")).toHaveDisplayValue("de la Cruz");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("(555) 010-0142");
});
