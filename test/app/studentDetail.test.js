import { act, screen, waitFor } from "@testing-library/react-native";
import { STUDENT_ID } from "../support/builders";
import { pressButton } from "../support/interactions";
import { openStudentDetail } from "../support/openStudentDetail";

const student = { phone: "(555) 010-0142", email: "maya@example.com", notes: "Flies on Tuesdays" };

test("Call, Text and Email open their apps", async () => {
  const { adapters } = await openStudentDetail({ student });

  for (const name of ["Call", "Text", "Email"]) await pressButton(name);

  expect(adapters.linking.openedUrls).toEqual(["tel:5550100142", "sms:5550100142", "mailto:maya@example.com"]);
});

test("offers no call without a phone number", async () => {
  await openStudentDetail({ student: { email: student.email } });

  expect(screen.queryByRole("button", { name: "Call" })).not.toBeOnTheScreen();
});

test("shows the number when the device cannot call", async () => {
  const { adapters } = await openStudentDetail({ student });
  adapters.linking.failNextOpen();

  await pressButton("Call");

  expect(screen.getByText("No app on this device can open (555) 010-0142")).toBeOnTheScreen();
});

test("shows the student's notes", async () => {
  await openStudentDetail({ student });

  await pressButton("Details and notes");

  expect(screen.getByText("Flies on Tuesdays")).toBeOnTheScreen();
});

test("shares the student record from the menu", async () => {
  const { adapters } = await openStudentDetail();

  await pressButton("More options");
  await pressButton("Student record PDF");

  await waitFor(() => expect(adapters.share.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]));
});

test("says so when the student is deleted while open", async () => {
  const { services } = await openStudentDetail();

  await act(() => services.students.deleteStudent(STUDENT_ID));

  expect(screen.getByRole("heading", { name: "This student was deleted" })).toBeOnTheScreen();
});
