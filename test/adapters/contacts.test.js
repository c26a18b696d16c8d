import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";
import { contacts } from "../../adapters/contacts";

jest.mock("expo-contacts/legacy");

const CONTACT = { id: "1", contactType: "person", name: "Ben Carter", firstName: "Ben", lastName: "Carter" };

function setUpDevice(platformName, permissionStatus) {
  jest.replaceProperty(Platform, "OS", platformName);
  requestPermissionsAsync.mockResolvedValue({ status: permissionStatus, granted: permissionStatus === "granted" });
  presentContactPickerAsync.mockResolvedValue(CONTACT);
}

test.each([
  ["ios", "denied", { status: "picked", contact: CONTACT }],
  ["android", "granted", { status: "picked", contact: CONTACT }],
  ["android", "denied", { status: "denied" }],
])("on %s with permission %s", async (platformName, permissionStatus, expectedResult) => {
  setUpDevice(platformName, permissionStatus);

  expect(await contacts.pickContact()).toEqual(expectedResult);
});

test.each([null, undefined])("reports the picker result %s as cancelled", async (pickerResult) => {
  setUpDevice("ios", "undetermined");
  presentContactPickerAsync.mockResolvedValue(pickerResult);

  expect(await contacts.pickContact()).toEqual({ status: "cancelled" });
});
