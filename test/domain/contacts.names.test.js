import * as fc from "fast-check";
import { parseContact } from "../../domain/contacts";
import { DISPLAY_NAME_CASES } from "../fixtures/displayNames";

const PROPERTY_OPTIONS = { seed: 61, numRuns: 300 };

/** Returns "first|middle|last". */
function parseNameFields(contact) {
  const { firstName, middleName, lastName } = parseContact(contact);
  return [firstName, middleName, lastName].join("|");
}

describe.each(Object.entries(DISPLAY_NAME_CASES))("%s", (_, cases) => {
  test.each(cases)("splits the display name %j", (name, expected) => {
    expect(parseNameFields({ name })).toBe(expected);
  });

  test.each(cases)("splits %j in the first-name field", (firstName, expected) => {
    expect(parseNameFields({ firstName })).toBe(expected);
  });
});

test.each([
  [{ firstName: "Ana María", lastName: "de la Cruz", name: "Dr. Ana María de la Cruz" }, "Ana María||de la Cruz"],
  [{ firstName: "Major", middleName: "Van", lastName: "Do" }, "Major|Van|Do"],
  [{ firstName: "伟", lastName: "王", name: "王伟" }, "伟||王"],
  [{ firstName: "Maya", middleName: "T." }, "Maya|T.|"],
  [{ lastName: "García López" }, "||García López"],
  [{ firstName: "Maya", lastName: "Okafor", contactType: "company", company: "Skyways" }, "Maya||Okafor"],
  [{ firstName: "Clyde", lastName: "Cessna" }, "Clyde||Cessna"],
  [{ firstName: "John", middleName: "Paul", lastName: "New" }, "John|Paul|New"],
])("keeps the structured name %j", (contact, expected) => {
  expect(parseNameFields(contact)).toBe(expected);
});

test.each([
  { firstName: "\u200eMaya ✈️", lastName: "Okafor (student)" },
  { firstName: "Maya", middleName: "Okafor", lastName: "✈️" },
  { firstName: "Maya Okafor", lastName: "(student)" },
  { firstName: "Maya Okafor", middleName: "(flight", lastName: "student)" },
  { firstName: "Maya Okafor", middleName: "-", lastName: "Tuesdays" },
  { firstName: "Maya", lastName: "Okafor PPL" },
  { firstName: "Maya", lastName: "Okafor, CFI" },
  { firstName: "Maya", middleName: "Okafor", lastName: "N172SP" },
  { firstName: "Maya Okafor", lastName: "Student" },
  { firstName: "Maya Okafor", lastName: "Jr." },
  { firstName: "Student", lastName: "Maya Okafor" },
  { firstName: "Dr. Maya", lastName: "Okafor" },
  { firstName: "✈️", lastName: "Maya Okafor" },
])("drops the decoration from the structured name %j", (contact) => {
  expect(parseNameFields(contact)).toBe("Maya||Okafor");
});

test.each([
  { name: "Blue Yonder", company: "Blue Yonder" },
  { name: "Blue Yonder", contactType: "company" },
  { company: "Blue Yonder" },
  { name: null, firstName: null, lastName: null },
])("finds no person's name in %j", (contact) => {
  expect(parseNameFields(contact)).toBe("||");
});

test.each([
  [{ name: "Tom Varga, Jr., MD" }, "Jr."],
  [{ firstName: "Tom", lastName: "Varga", nameSuffix: "III, CFI" }, "III"],
  [{ firstName: "Tom", lastName: "Varga", nameSuffix: "PhD" }, ""],
  [{ firstName: "Tom", lastName: "Varga Jr.", nameSuffix: "Jr." }, ""],
  [{ firstName: "Tom Varga", nameSuffix: "Jr." }, "Jr."],
])("returns the generational suffix of %j", (contact, expected) => {
  expect(parseContact(contact).nameSuffix).toBe(expected);
});

test("parses a decorated name like the clean name", () => {
  const decoratedNameParts = fc.record({
    firstName: fc.constantFrom("Maya", "José", "Mary-Kate", "Иван", "Al"),
    lastName: fc.constantFrom("Okafor", "de la Cruz", "O'Neil", "van der Berg", "Müller"),
    isSurnameFirst: fc.boolean(),
    title: fc.constantFrom("", "Dr.", "Capt", "Lt. Col."),
    suffix: fc.constantFrom("", "Jr.", ", MD", "CFI"),
    note: fc.constantFrom("", "(student)", "[KPAO]", "- Tuesdays", '"Ace"'),
    decoration: fc.constantFrom("", "✈️", "👨‍👩‍👧", "🇺🇸", "\u200f", "\ufeff"),
    space: fc.constantFrom(" ", "  ", "\u00a0", "\t"),
  });
  fc.assert(
    fc.property(decoratedNameParts, (parts) => {
      const { firstName, lastName, title, decoration } = parts;
      const nameWords = parts.isSurnameFirst ? [`${lastName},`, title, firstName] : [title, firstName, lastName];
      const name = [decoration, ...nameWords, parts.suffix, parts.note, decoration].join(parts.space);
      expect(parseNameFields({ name })).toBe(`${firstName}||${lastName}`);
    }),
    PROPERTY_OPTIONS,
  );
});

test("returns trimmed names without emoji or direction marks for any text", () => {
  const text = fc.option(fc.oneof(fc.string(), fc.string({ unit: "grapheme" }), fc.string({ unit: "binary" })));
  fc.assert(
    fc.property(fc.record({ name: text, firstName: text, lastName: text }, { requiredKeys: [] }), (contact) => {
      const { firstName, middleName, lastName } = parseContact(contact);
      for (const name of [firstName, middleName, lastName]) {
        expect(name).not.toMatch(/^\s|\s$|\p{Extended_Pictographic}|\p{Bidi_Control}/u);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
