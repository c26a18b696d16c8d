/** The first number in the text. It ends at an extension or any other word. */
const PHONE_NUMBER = /\+?[ (]*\d[\d ().-]*/;

/** scheme is "tel" or "sms". The URL holds only the number's digits and plus sign. */
export function createPhoneUrl(scheme, phone) {
  const [number = ""] = phone.replace("(0)", "").match(PHONE_NUMBER) ?? [];
  return `${scheme}:${number.replace(/[^+\d]/g, "")}`;
}

/** Escapes email, so that none of its characters can add a header to the message. */
export function createEmailUrl(email) {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
