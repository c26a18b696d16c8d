import { SAMPLE_CONTACTS } from "../sampleData/contacts";
import ContactPrompt from "./prompts/ContactPrompt";
import { showPrompt } from "./prompts/promptStore";

export const contacts = {
  async pickContact() {
    const contact = await showPrompt(ContactPrompt, { contacts: SAMPLE_CONTACTS });
    return contact ? { status: "picked", contact } : { status: "cancelled" };
  },
};
