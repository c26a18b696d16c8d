/** An untidy address book, in the shape that expo-contacts returns. */
export const SAMPLE_CONTACTS = [
  {
    name: "Ana María de la Cruz",
    firstName: "Ana María",
    lastName: "de la Cruz",
    emails: [{ label: "home", email: "ana.delacruz@example.com" }],
    phoneNumbers: [
      { label: "work", number: "(555) 010-0177" },
      { label: "mobile", number: "(555) 010-0142" },
    ],
  },
  {
    name: "Ben Carter",
    firstName: "Ben",
    middleName: "Alan",
    lastName: "Carter",
    emails: [
      { label: "work", email: "bcarter@example.org" },
      { label: "home", email: "ben.carter@example.com", isPrimary: true },
    ],
    phoneNumbers: [{ label: "mobile", number: "+1 555-010-0118" }],
  },
  { name: "Dr. Pieter van der Berg Jr.", emails: [{ label: "work", email: " PVanDerBerg@Example.com " }] },
  {
    name: "Jess Kim ✈️ (discovery flight)",
    firstName: "Jess Kim ✈️ (discovery flight)",
    phoneNumbers: [{ label: "iPhone", number: "\u202A+1 (555) 010-0163\u202C" }],
  },
  {
    name: "Maya Okafor",
    firstName: "Maya",
    lastName: "Okafor",
    emails: [{ label: "home", email: "maya.okafor@example.com" }],
    phoneNumbers: [{ label: "mobile", number: "555.010.0101" }],
  },
  {
    name: "O'Neill, Siobhán",
    emails: [
      { label: "home", email: "siobhan at example" },
      { label: "work", email: "s.oneill@example.org" },
    ],
    phoneNumbers: [{ label: "home", number: "5550100129" }],
  },
  { name: "Skip", firstName: "Skip", phoneNumbers: [{ label: "mobile", number: "555-010-0155" }] },
  {
    name: "Valley Aero Club",
    company: "Valley Aero Club",
    contactType: "company",
    phoneNumbers: [{ label: "main", number: "(555) 010-0190 ext. 12" }],
  },
  {
    name: "佐藤 陽菜",
    firstName: "陽菜",
    lastName: "佐藤",
    emails: [{ label: "home", email: "hina.sato@example.com" }],
  },
  { phoneNumbers: [{ label: "mobile", number: "(555) 010-0186" }] },
];
