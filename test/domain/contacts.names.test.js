import * as fc from "fast-check";
import { parseContact } from "../../domain/contacts";

const PROPERTY_OPTIONS = { seed: 61, numRuns: 300 };

/** Returns "first|middle|last". */
function parseNameFields(contact) {
  const { firstName, middleName, lastName } = parseContact(contact);
  return [firstName, middleName, lastName].join("|");
}

const DISPLAY_NAME_CASES = {
  "plain names": [
    ["Maya Okafor", "Maya||Okafor"],
    ["  Maya \u00a0 T.\tOkafor ", "Maya|T.|Okafor"],
    ["Mary-Kate O’Brien-Smith", "Mary-Kate||O’Brien-Smith"],
    ["D'Arcy O'Neil", "D'Arcy||O'Neil"],
    ["J.R. Ewing", "J.R.||Ewing"],
    ["JR Smith", "JR||Smith"],
    ["john e smith", "john|e|smith"],
    ['"Okafor, Maya" <maya@example.com>', "Maya||Okafor"],
    ["Maya Okafor2", "Maya||Okafor"],
    ["maya_okafor", "maya||okafor"],
    ["John & Jane Smith", "John||Smith"],
    ["John Smith and Jane Doe", "John||Smith"],
  ],
  "titles and ranks": [
    ["Dr. Priya Nair", "Priya||Nair"],
    ["Dr.Priya Nair", "Priya||Nair"],
    ["MRS PRIYA NAIR", "PRIYA||NAIR"],
    ["Lt. Col. Tom Varga", "Tom||Varga"],
    ["2nd Lt Tom Varga", "Tom||Varga"],
    ["Major Tom Varga", "Tom||Varga"],
    ["Major Applewhite", "Major||Applewhite"],
    ["Capt. Varga", "||Varga"],
    ["Mr. and Mrs. Tom Varga", "Tom||Varga"],
    ["Prof. Dr. med. Hans Müller", "Hans||Müller"],
    ["Md Rahman", "Md||Rahman"],
  ],
  suffixes: [
    ["Tom Varga Jr.", "Tom||Varga"],
    ["Tom Varga, III", "Tom||Varga"],
    ["Tom Varga, Jr., M.D., Ph.D.", "Tom||Varga"],
    ["Tom Varga CFI MEI", "Tom||Varga"],
    ["Col. Tom Varga, USAF, Ret.", "Tom||Varga"],
    ["Tom Varga, D.O.", "Tom||Varga"],
    ["Tom Varga, CFI/CFII", "Tom||Varga"],
    ["Kevin Minh Do", "Kevin|Minh|Do"],
    ["KEVIN MINH DO", "KEVIN|MINH|DO"],
    ["Dr. Yo-Yo MA", "Yo-Yo||MA"],
  ],
  "surname first": [
    ["Okafor, Maya", "Maya||Okafor"],
    ["Okafor,Maya T.", "Maya|T.|Okafor"],
    ["Okafor, Maya V.", "Maya|V.|Okafor"],
    ["de la Cruz, Ana", "Ana||de la Cruz"],
    ["Varga Jr., Dr. Tom", "Tom||Varga"],
    ["Varga, Tom, Jr.", "Tom||Varga"],
    ["Ewing, J.R.", "J.R.||Ewing"],
    ["Vance, JD", "JD||Vance"],
    ["Pastor, Luis", "Luis||Pastor"],
    ["Maya Okafor,", "Maya||Okafor"],
  ],
  particles: [
    ["Ana María de la Cruz", "Ana|María|de la Cruz"],
    ["Pieter van der Berg", "Pieter||van der Berg"],
    ["Gerard van 't Hof", "Gerard||van 't Hof"],
    ["Dick Van Dyke", "Dick||Van Dyke"],
    ["Seán Ó Briain", "Seán||Ó Briain"],
    ["Van Morrison", "Van||Morrison"],
    ["al smith", "al||smith"],
    ["Omar bin Khalid al Farsi", "Omar||bin Khalid al Farsi"],
    ["Jill St. John", "Jill||St. John"],
    ["José Ortega y Gasset", "José||Ortega y Gasset"],
    ["de la Cruz", "||de la Cruz"],
  ],
  compounds: [
    ["Abdul Rahman Khan", "Abdul Rahman||Khan"],
    ["Abd al-Rahman Saleh", "Abd al-Rahman||Saleh"],
    ["Khan, Abdul Rahman", "Abdul Rahman||Khan"],
    ["Omar Abdul Aziz", "Omar||Abdul Aziz"],
    ["Mohamed Abd El Fattah", "Mohamed||Abd El Fattah"],
    ["Nour El Din Hassan", "Nour El Din||Hassan"],
    ["Abu Bakr Siddiqui", "Abu Bakr||Siddiqui"],
    ["عبد الله الحربي", "عبد الله||الحربي"],
    ["Abdul Khan", "Abdul||Khan"],
    ["Paula Abdul", "Paula||Abdul"],
    ["María del Carmen Ruiz", "María del Carmen||Ruiz"],
    ["Juan Carlos García López", "Juan|Carlos|García López"],
    ["Pedro Alves Neto", "Pedro||Alves Neto"],
    ["Sean O' Brien", "Sean||O' Brien"],
  ],
  "unbracketed notes": [
    ["Jake Moore Discovery Flight", "Jake||Moore"],
    ["Jake Moore Cirrus SR22", "Jake||Moore"],
    ["Jake Moore KDVT", "Jake||Moore"],
    ["Jake Moore new number", "Jake||Moore"],
    ["Jake Moore/PPL", "Jake||Moore"],
    ["Jake Moore, Tuesdays", "Jake||Moore"],
    ["Jake Moore #student", "Jake||Moore"],
    ["Student Pilot Jake Moore", "Jake||Moore"],
    ["AAA Jake Moore", "Jake||Moore"],
    ["Tom Moore Jake's Dad", "Tom||Moore"],
    ["Jake Student Pilot", "Jake||"],
    ["Ali Raza KHAN", "Ali|Raza|KHAN"],
    ["Clyde Cessna", "Clyde||Cessna"],
    ["Clyde V. Cessna", "Clyde|V.|Cessna"],
  ],
  "nicknames and notes": [
    ['Pete "Maverick" Mitchell', "Pete||Mitchell"],
    ["Pete “The Mav” Mitchell", "Pete||Mitchell"],
    ["Pete 'Mav' O'Neil", "Pete||O'Neil"],
    ["Maya (Tuesdays (AM)) Okafor [C172]", "Maya||Okafor"],
    ["Maya Okafor (student", "Maya||Okafor"],
    ["Maya Okafor - discovery flight", "Maya||Okafor"],
    ["Maya Okafor—Skyways Aviation", "Maya||Okafor"],
    ["Maya Okafor, Skyways Aviation", "Maya||Okafor"],
    ["Maya Okafor from the airport", "Maya||Okafor"],
    ["Maya Okafor | KPAO", "Maya||Okafor"],
    ["Student: Maya Okafor", "Maya||Okafor"],
    ["PPL - Maya Okafor", "Maya||Okafor"],
    ["Maya Okafor student pilot", "Maya||Okafor"],
    ["Maya Okafor, flight student", "Maya||Okafor"],
    ["Maya Okafor N172SP", "Maya||Okafor"],
  ],
  "emoji and invisible marks": [
    ["✈️ Maya Okafor 🛩️", "Maya||Okafor"],
    ["Maya👩🏽‍✈️Okafor", "Maya||Okafor"],
    ["Maya Okafor 🇳🇬🏴󠁧󠁢󠁳󠁣󠁴󠁿1️⃣", "Maya||Okafor"],
    ["𝓜𝓪𝔂𝓪 Ｏｋａｆｏｒ", "Maya||Okafor"],
    ["*Maya Okafor* :)", "Maya||Okafor"],
    ["\u202aMaya\u200e Okafor\u202c", "Maya||Okafor"],
  ],
  "other scripts": [
    ["王伟", "伟||王"],
    ["李小龙先生", "小龙||李"],
    ["欧阳修", "修||欧阳"],
    ["山田\u3000太郎", "太郎||山田"],
    ["岡本太郎", "太郎||岡本"],
    ["森さくら", "さくら||森"],
    ["ジョン・スミス", "ジョン||スミス"],
    ["김민수", "민수||김"],
    ["Nguyễn Văn An", "An|Văn|Nguyễn"],
    ["สมชาย คำดี", "สมชาย||คำดี"],
    ["Иван Петров", "Иван||Петров"],
    ["\u200fדוד כהן\u200f", "דוד||כהן"],
    ["علی حسن\u200cزاده", "علی||حسن\u200cزاده"],
    ["प्रिया शर्मा", "प्रिया||शर्मा"],
  ],
  "incomplete names": [
    ["Maya", "Maya||"],
    ["Maya PPL", "Maya||"],
    ["Skyways Aviation, LLC", "||"],
    ["Bay Flying Club", "||"],
    ["+1 (555) 010-0142", "||"],
    ["maya@example.com", "||"],
    ["🛩️", "||"],
  ],
};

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
