import { createEmailUrl, createPhoneUrl } from "../../../domain/students/contactUrls";

test.each([
  ["(555) 010-0142", "tel:5550100142"],
  ["+1 555.010.0142", "tel:+15550100142"],
  ["(+44) (0)20 7946 0958", "tel:+442079460958"],
  ["555-010-0142 ext. 12", "tel:5550100142"],
  ["Mom: 555-010-0142 or 555-010-0143", "tel:5550100142"],
])("dials %s as %s", (phone, expectedUrl) => {
  expect(createPhoneUrl("tel", phone)).toBe(expectedUrl);
});

test.each([
  ["maya@example.com", "mailto:maya@example.com"],
  ["maya?bcc=other&x@example.com", "mailto:maya%3Fbcc%3Dother%26x@example.com"],
])("addresses %s as %s", (email, expectedUrl) => {
  expect(createEmailUrl(email)).toBe(expectedUrl);
});
