import { describeLeadDays, parseLeadDayCount } from "../../../domain/reminders/leadDays";

test.each([
  [[0, 7, 30, 14], "30, 14, 7 days before, and on the day"],
  [[1], "1 day before"],
  [[0], "On the last valid day"],
  [[], "No reminders"],
])("describes the lead days %j", (leadDays, expectedText) => {
  expect(describeLeadDays(leadDays)).toBe(expectedText);
});

test.each(["45", " 45 ", "045", "45 days", "４５"])("parses %j as 45 days", (text) => {
  expect(parseLeadDayCount(text)).toBe(45);
});

test.each(["", "-1", "1.5", "366", "7, 14", "soon"])("refuses %j", (text) => {
  expect(parseLeadDayCount(text)).toBeNull();
});
