// The picker at the package root needs permission on iOS too; the legacy one does not.
import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

export const contacts = {
  /** Resolves with { status: "picked", contact }, or with status "cancelled" or "denied". */
  async pickContact() {
    // Android's picker returns only an id, and reading that contact needs READ_CONTACTS.
    if (Platform.OS === "android") {
      const { granted } = await requestPermissionsAsync();
      if (!granted) return { status: "denied" };
    }
    const contact = await presentContactPickerAsync();
    return contact ? { status: "picked", contact } : { status: "cancelled" };
  },
};
