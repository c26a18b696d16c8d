/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { millisecondsInDay } from "date-fns/constants";
import * as fc from "fast-check";
import { countDaysBetween } from "../../domain/dates";
import { calculateExpiryDate } from "../../domain/expiry";
import { setTimeZone, TIME_ZONES } from "../support/timeZones";

const formatEpochDay = (epochDay) => new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);

test.each([
  ["America/Los_Angeles", "2027-03-01T17:00:00.000Z"],
  ["Pacific/Auckland", "2027-02-28T20:00:00.000Z"],
])("setTimeZone(%s) changes local time", (timeZone, expectedInstant) => {
  setTimeZone(timeZone);
  expect(new Date(2027, 2, 1, 9).toISOString()).toBe(expectedInstant);
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ["a solo", "2027-03-01", "2027-05-30", { kind: "days", periodCount: 90 }],
    ["a solo in a leap year", "2028-01-01", "2028-03-31", { kind: "days", periodCount: 90 }],
    ["a solo that ends on leap day", "2027-12-01", "2028-02-29", { kind: "days", periodCount: 90 }],
    ["a solo across daylight saving", "2026-12-31", "2027-03-31", { kind: "days", periodCount: 90 }],
    ["a night solo", "2027-03-01", "2027-05-30", { kind: "days", periodCount: 90 }],
    ["a Class B solo", "2027-03-10", "2027-06-08", { kind: "days", periodCount: 90 }],
    ["a planned flight", "2027-04-10", "2027-04-10", { kind: "singleFlight" }],
    ["preparation on the 1st", "2027-01-01", "2027-03-31", { kind: "calendarMonths", periodCount: 2 }],
    ["preparation on the 31st", "2026-12-31", "2027-02-28", { kind: "calendarMonths", periodCount: 2 }],
    ["retest credit", "2027-01-09", "2027-03-10", { kind: "days", periodCount: 60 }],
    ["a flight review on leap day", "2028-02-29", "2030-02-28", { kind: "calendarMonths", periodCount: 24 }],
    ["a medical at age 39", "2027-03-14", "2032-03-31", { kind: "calendarMonths", periodCount: 60 }],
    ["a medical at age 40", "2027-03-15", "2029-03-31", { kind: "calendarMonths", periodCount: 24 }],
    ["a BasicMed exam", "2025-01-15", "2029-01-31", { kind: "calendarMonths", periodCount: 48 }],
    ["preparation across the year end", "2026-11-12", "2027-01-31", { kind: "calendarMonths", periodCount: 2 }],
    ["a date that the instructor enters", "2028-03-15", "2028-03-15", { kind: "manual" }],
  ])("%s from %s is valid through %s", (_, anchorDate, expectedExpiryDate, validity) => {
    expect(calculateExpiryDate(validity, anchorDate)).toBe(expectedExpiryDate);
  });

  test("a period in days agrees with epoch day arithmetic", () => {
    const property = fc.property(fc.integer({ min: 18_000, max: 25_000 }), fc.nat(400), (epochDay, periodCount) => {
      const anchorDate = formatEpochDay(epochDay);
      const expiryDate = calculateExpiryDate({ kind: "days", periodCount }, anchorDate);
      expect(expiryDate).toBe(formatEpochDay(epochDay + periodCount));
      expect(countDaysBetween(anchorDate, expiryDate)).toBe(periodCount);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test("a validity of none has no expiry date", () => {
  expect(calculateExpiryDate({ kind: "none" }, "2027-03-01")).toBeNull();
});

test.each(["2027-02-29", "03/01/2027", "", undefined])("refuses the anchor date %p", (anchorDate) => {
  expect(() => calculateExpiryDate({ kind: "days", periodCount: 90 }, anchorDate)).toThrow(RangeError);
});
