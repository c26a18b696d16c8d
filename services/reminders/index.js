import debounce from "lodash.debounce";
import { normalizeLeadDays } from "../../domain/reminders/leadDays";
import { planNotifications } from "../../domain/reminders/notificationPlan";
import { listInstructorReminders, listStudentReminders } from "../../domain/reminders/reminders";
import { createSerialQueue } from "../serialQueue";
import { createStateStore } from "../stateStore";
import { yieldToEventLoop } from "../yieldToEventLoop";
import { createNotificationScheduler } from "./notificationScheduler";

const PERMISSION_ASKED_PREFERENCE = "hasAskedForNotifications";
/** Keeps the update out of the frames that draw the edit. */
const UPDATE_DELAY_MS = 100;
const MAX_BLOCKING_MS = 8;
const INITIAL_STATE = { permission: null, shouldAskPermission: false, hasFailed: false };

/** Keeps the local notifications in step with the records. Screens never call it after an edit. */
export function createReminderService({ adapters: { appState, notifications }, store, preferences, log, calendar }) {
  const enqueueUpdate = createSerialQueue();
  const applyPlan = createNotificationScheduler(notifications);
  const { getState, setState, subscribe } = createStateStore(INITIAL_STATE);

  /** Only edited students are recomputed, except at launch and on a new day, when the work is spread over frames. */
  async function collectReminders() {
    const today = calendar.getToday();
    const instructor = store.getInstructor();
    const reminders = listInstructorReminders(instructor, today);
    let batchStartMs = performance.now();
    for (const studentRecords of store.listStudentRecords()) {
      // Android suspends timers in the background, where there is no frame to protect.
      if (performance.now() - batchStartMs > MAX_BLOCKING_MS && appState.isActive()) {
        await yieldToEventLoop();
        batchStartMs = performance.now();
      }
      reminders.push(...listStudentReminders(studentRecords, instructor.reminderLeadDays, today));
    }
    return reminders;
  }

  async function runUpdate() {
    const permission = await notifications.getPermissionStatus();
    const plan = planNotifications(await collectReminders(), calendar.getNow());
    const hasAsked = Boolean(preferences.get(PERMISSION_ASKED_PREFERENCE));
    setState({ permission, shouldAskPermission: permission === "undetermined" && plan.length > 0 && !hasAsked });
    const errors = await applyPlan(permission === "granted" ? plan : []);
    if (errors.length > 0) throw errors[0];
    setState({ hasFailed: false });
  }

  function reportFailure(error) {
    log.error("Failed to update reminders", { error });
    setState({ hasFailed: true });
  }

  const updateReminders = () => enqueueUpdate(runUpdate).catch(reportFailure);

  async function recordPermissionAsked() {
    await preferences.set(PERMISSION_ASKED_PREFERENCE, true).catch(reportFailure);
    await updateReminders();
  }

  return {
    /** Returns { permission, shouldAskPermission, hasFailed }. permission is null until the first update has read it. */
    getState,
    subscribe,
    subscribeToTaps: (listener) => notifications.subscribeToTaps(listener),
    /** Resolves when the notifications match the records, and never rejects; a failure sets hasFailed. */
    updateReminders,
    postponePermission: recordPermissionAsked,

    async requestPermission() {
      await notifications.requestPermission().catch(reportFailure);
      await recordPermissionAsked();
    },

    /** Adds dayCount to the instructor's lead days, or removes it unless it is the last one. */
    setLeadDay(dayCount, isEnabled) {
      return store.edit((transaction) => {
        const { id, reminderLeadDays } = store.getInstructor();
        const otherDays = reminderLeadDays.filter((otherCount) => otherCount !== dayCount);
        const leadDays = normalizeLeadDays(isEnabled ? [...otherDays, dayCount] : otherDays);
        if (leadDays.length > 0) transaction.upsert("instructor", { id, reminderLeadDays: leadDays });
      });
    },

    start() {
      const requestUpdate = debounce(updateReminders, UPDATE_DELAY_MS);
      const unsubscribeFunctions = [
        store.subscribe(({ source }) => source !== "syncState" && requestUpdate()),
        // On foreground this follows a change of time zone or permission, and schedules what the limit left out.
        calendar.subscribe(updateReminders),
        appState.subscribe(() => requestUpdate.flush()),
      ];
      updateReminders();
      return () => {
        requestUpdate.cancel();
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
