import ReminderSettingsScreen from "./ReminderSettingsScreen";

export const REMINDER_ROUTES = { ReminderSettings: ReminderSettingsScreen };
