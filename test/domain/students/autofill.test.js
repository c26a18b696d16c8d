import { parseContact } from "../../../domain/contacts";
import { applyContact, EMPTY_AUTOFILL } from "../../../domain/students/autofill";

const EMPTY_VALUES = { firstName: "", middleName: "", lastName: "", email: "", phone: "", photoUri: "" };
const FULL_CONTACT = parseContact({
  name: "Maya T. Okafor",
  emails: [{ email: "maya@example.com" }],
  phoneNumbers: [{ number: "555-0142" }, { number: "555-0199" }],
  image: { uri: "file:///maya.png" },
});
const SPARSE_CONTACT = parseContact({ name: "Tom" });

test("copies the name, email, phone and photo", () => {
  expect(applyContact(EMPTY_VALUES, FULL_CONTACT, EMPTY_AUTOFILL).values).toEqual({
    firstName: "Maya",
    middleName: "T.",
    lastName: "Okafor",
    email: "maya@example.com",
    phone: "555-0142",
    photoUri: "file:///maya.png",
  });
});

test("appends a generational suffix to the last name", () => {
  const { values } = applyContact(EMPTY_VALUES, parseContact({ name: "Tom Varga, Jr." }), EMPTY_AUTOFILL);
  expect(values.lastName).toBe("Varga Jr.");
});

test("keeps a typed value that the contact lacks", () => {
  const { values } = applyContact({ ...EMPTY_VALUES, lastName: "Varga" }, SPARSE_CONTACT, EMPTY_AUTOFILL);
  expect(values.lastName).toBe("Varga");
});

describe("a second contact", () => {
  const first = applyContact(EMPTY_VALUES, FULL_CONTACT, EMPTY_AUTOFILL);

  test("leaves nothing of the first", () => {
    const { values } = applyContact(first.values, SPARSE_CONTACT, first.autofill);
    expect(values).toEqual({ ...EMPTY_VALUES, firstName: "Tom" });
  });

  test("removes an alternative number chosen from the first", () => {
    const { values } = applyContact({ ...first.values, phone: "555-0199" }, SPARSE_CONTACT, first.autofill);
    expect(values.phone).toBe("");
  });

  test("keeps a value typed after the first", () => {
    const { values } = applyContact({ ...first.values, email: "tom@example.com" }, SPARSE_CONTACT, first.autofill);
    expect(values.email).toBe("tom@example.com");
  });

  test("restores a typed value that the first replaced", () => {
    const replaced = applyContact({ ...EMPTY_VALUES, email: "tom@example.com" }, FULL_CONTACT, EMPTY_AUTOFILL);
    expect(applyContact(replaced.values, SPARSE_CONTACT, replaced.autofill).values.email).toBe("tom@example.com");
  });
});
