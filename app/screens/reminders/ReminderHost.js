export default function ReminderHost() {
  return null;
}
