import "./support/mockNativeModules";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifications } from "../../adapters/notifications";

jest.mock("expo-notifications");

const REMINDER = {
  id: "reminder-1",
  fireAt: new Date(2027, 4, 30, 9),
  title: "Solo",
  body: "Ends today",
  data: { studentId: "student-1" },
};
const TAP_RESPONSE = { notification: { request: { identifier: REMINDER.id, content: { data: REMINDER.data } } } };

afterEach(() => jest.resetAllMocks());

test.each([
  ["iOS before the prompt", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["Android 13 before the prompt", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["a final refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["Android with notifications disabled", { status: "denied", granted: true, canAskAgain: true }, "denied"],
  ["a granted permission", { status: "granted", granted: true, canAskAgain: true }, "granted"],
])("maps the permission response of %s", async (_, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermissionStatus()).toBe(expectedStatus);
});

test("schedules with the given id and a DATE trigger", async () => {
  await createNotifications().schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: REMINDER.id,
    content: { title: REMINDER.title, body: REMINDER.body, data: REMINDER.data },
    trigger: { type: "date", date: REMINDER.fireAt },
  });
});

test("creates the channel that the trigger names on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await createNotifications().schedule(REMINDER);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(trigger.channelId, expect.anything());
});

test("lists the identifiers of pending requests", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([TAP_RESPONSE.notification.request]);

  expect(await createNotifications().listScheduledIds()).toEqual([REMINDER.id]);
});

test("shows a notification that fires in the foreground", async () => {
  createNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("delivers the data of a tapped notification", () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(TAP_RESPONSE);

  expect(listener).toHaveBeenCalledWith(REMINDER.data);
});

test("delivers the tap that launched the app once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});
