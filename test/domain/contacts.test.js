import { parseContact } from "../../domain/contacts";

const HOME_PHONE = { label: "home", number: "(555) 010-0100" };
const MOBILE_PHONE = { label: "mobile", number: "(555) 010-0142" };

test("returns empty values for an empty contact", () => {
  expect(parseContact({})).toMatchObject({ firstName: "", lastName: "", email: "", phone: "", photoUri: "" });
});

test("returns the URI of the contact's photo", () => {
  expect(parseContact({ image: { uri: "file:///cache/maya.png" } }).photoUri).toBe("file:///cache/maya.png");
});

describe("phone", () => {
  test.each([true, 1])("prefers the entry with isPrimary %j to a mobile number", (isPrimary) => {
    expect(parseContact({ phoneNumbers: [MOBILE_PHONE, { ...HOME_PHONE, isPrimary }] }).phone).toBe(HOME_PHONE.number);
  });

  test.each(["mobile", "_$!<Mobile>!$_", "iPhone", "Cell", "workMobile", "móvil"])("prefers the label %j", (label) => {
    expect(parseContact({ phoneNumbers: [HOME_PHONE, { ...MOBILE_PHONE, label }] }).phone).toBe(MOBILE_PHONE.number);
  });

  test.each(["faxWork", "_$!<HomeFAX>!$_", "work fax", "pager"])("skips the label %j", (label) => {
    expect(parseContact({ phoneNumbers: [{ ...HOME_PHONE, label, isPrimary: true }] }).phoneOptions).toEqual([]);
  });

  test.each([
    [{ number: "\u202a+1 555\u2011010\u20110142\u202c" }, "+1 555-010-0142"],
    [{ number: "tel:%2B15550100142" }, "+15550100142"],
    [{ number: "５５５-０１４２" }, "555-0142"],
    [{ number: "٥٥٥٠١٤٢" }, "5550142"],
    [{ digits: "5550142" }, "5550142"],
    [{ number: "ask Tom" }, ""],
    [{}, ""],
  ])("reads the entry %j", (entry, expected) => {
    expect(parseContact({ phoneNumbers: [entry] }).phone).toBe(expected);
  });

  test.each([
    ["(555) 010-0142", "+1 555.010.0142"],
    ["07700 900123", "+44 (0)7700 900123"],
    ["0044 7700 900123", "011 44 7700 900123"],
    ["0113 496 0123", "+44 113 496 0123"],
  ])("offers %j and %j as one number", (number, otherNumber) => {
    expect(parseContact({ phoneNumbers: [{ number }, { number: otherNumber }] }).phoneOptions).toHaveLength(1);
  });

  test("gives each option a distinct, readable label", () => {
    const labels = ["_$!<Work>!$_", "WORK", "workMobile", "iPhone", "unknown"];
    const phoneNumbers = labels.map((label, index) => ({ label, number: `555-010${index}` }));
    const { phoneOptions } = parseContact({ phoneNumbers });
    expect(phoneOptions.map((option) => option.label)).toEqual(["Work mobile", "iPhone", "Work", "Work 2", "Other"]);
  });

  test.each([
    ["+1 (555) 010-0142", "+1 (555) 010-0142"],
    ["Maya 555-010-0142", "555-010-0142"],
    ["Maya 2026-05-12", ""],
    ["5550100142@example.com", ""],
  ])("falls back to a number in the name %j", (name, expected) => {
    expect(parseContact({ name }).phone).toBe(expected);
  });
});

describe("email", () => {
  test("prefers the primary entry", () => {
    const emails = [{ email: "work@example.com" }, { email: "home@example.com", isPrimary: true }];
    expect(parseContact({ emails }).email).toBe("home@example.com");
  });

  test.each(["maya", "maya@gmail", "maya@@example.com", "ma ya@example.com", "maya@example..com", "", undefined])(
    "skips the invalid primary entry %j",
    (email) => {
      const emails = [{ email, isPrimary: true }, { email: "maya@example.com" }];
      expect(parseContact({ emails }).emailOptions).toEqual([{ label: "Other", value: "maya@example.com" }]);
    },
  );

  test.each([
    " maya@example.com\n",
    "mailto:maya@example.com?subject=Lesson",
    '"Okafor, Maya" <maya@example.com>;',
    "\u200emaya＠example.com.",
    "maya @example.com",
  ])("reads the address in %j", (email) => {
    expect(parseContact({ emails: [{ email }] }).email).toBe("maya@example.com");
  });

  test.each(["o'neil+cfi@mail.example.co.uk", "josé@münchen.example"])("accepts %j", (email) => {
    expect(parseContact({ emails: [{ email }] }).email).toBe(email);
  });

  test("offers addresses that differ only in case as one", () => {
    const emails = [{ email: "maya@example.com" }, { email: "Maya@Example.com" }];
    expect(parseContact({ emails }).emailOptions).toHaveLength(1);
  });

  test("falls back to an address in the name", () => {
    expect(parseContact({ name: "Maya Okafor <maya@example.com>" }).email).toBe("maya@example.com");
  });
});

test.each(["old mobile", "Mom cell"])("prefers the student's own number to one labeled %j", (label) => {
  const phoneNumbers = [
    { label, number: "555-010-9999" },
    { label: "home", number: "555-010-1234" },
  ];
  expect(parseContact({ phoneNumbers }).phone).toBe("555-010-1234");
});

test("offers each of two addresses in one email field", () => {
  const { emailOptions } = parseContact({ emails: [{ email: "maya@example.com, okafor@example.org" }] });
  expect(emailOptions.map(({ value }) => value)).toEqual(["maya@example.com", "okafor@example.org"]);
});
