import { createCalendar } from "../../services/calendar";
import { createFakeAppState } from "../fakes/createFakeAppState";

function startCalendar() {
  const appState = createFakeAppState();
  const calendar = createCalendar({ adapters: { appState, clock: { getNow: () => new Date() } } });
  const notifiedDates = [];
  calendar.subscribe(() => notifiedDates.push(calendar.getToday()));
  calendar.start();
  return { appState, notifiedDates };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 4, 30, 23, 59) }));
afterEach(() => jest.useRealTimers());

test("notifies at midnight", () => {
  const { notifiedDates } = startCalendar();
  jest.advanceTimersByTime(60_000);
  expect(notifiedDates).toEqual(["2027-05-31"]);
});

test("notifies when the app enters the foreground", () => {
  const { appState, notifiedDates } = startCalendar();
  appState.setActive(false);
  jest.setSystemTime(new Date(2027, 5, 2, 8));
  appState.setActive(true);
  expect(notifiedDates).toEqual(["2027-06-02"]);
});
