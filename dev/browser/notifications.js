import { createFakeNotifications } from "../../test/fakes/createFakeNotifications";
import MessagePrompt from "./prompts/MessagePrompt";
import { showPrompt } from "./prompts/promptStore";

const PERMISSION_KEY = "notificationPermission";

/** The notifications fake, with a permission prompt whose answer survives a reload. */
export function createNotifications(initialPermissionStatus = "undetermined") {
  const notifications = createFakeNotifications();
  const getPermissionStatus = async () => localStorage.getItem(PERMISSION_KEY) ?? initialPermissionStatus;

  return {
    ...notifications,
    getPermissionStatus,
    async requestPermission() {
      if ((await getPermissionStatus()) === "undetermined") {
        const isAllowed = await showPrompt(MessagePrompt, {
          title: "Notifications",
          message: "Shirttail would like to send you notifications.",
          confirmLabel: "Allow",
          closeLabel: "Don’t Allow",
        });
        localStorage.setItem(PERMISSION_KEY, isAllowed ? "granted" : "denied");
      }
      return getPermissionStatus();
    },
    async tapNextReminder() {
      const [reminder] = notifications.listScheduled();
      const content = reminder
        ? {
            title: reminder.title,
            message: `${reminder.body}\n${reminder.fireAt.toLocaleString()}`,
            confirmLabel: "Open",
          }
        : { title: "Notifications", message: "No reminder is scheduled." };
      if (await showPrompt(MessagePrompt, { ...content, closeLabel: "Close" }))
        notifications.simulateTap(reminder.data);
    },
  };
}
