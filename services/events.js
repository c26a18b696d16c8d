import { indexItemProgress } from "../domain/checklist/progress";
import { findGatePass } from "../domain/checklist/stageGates";
import { getEventDate } from "../domain/events/events";
import { getAssignment } from "./checklist/assignment";
import { saveItemProgress } from "./checklist/itemProgress";

export function createEventService({ store, calendar }) {
  /** Runs writeEvent(transaction), which returns the written event, and updates the gate items that it affects. */
  function editEvent(studentId, writeEvent) {
    return store.edit((transaction) => {
      const { studentRecords, template } = getAssignment(store, studentId);
      const event = writeEvent(transaction);
      const previousEvent = studentRecords.events.find(({ id }) => id === event.id);
      const otherEvents = studentRecords.events.filter(({ id }) => id !== event.id);
      const nextEvents = event.deleted ? otherEvents : [...otherEvents, event];
      const gateItems = template?.items.filter(({ id }) => id === event.gateItemId || id === previousEvent?.gateItemId);
      for (const gateItem of gateItems ?? []) {
        // Saved even without changes, because a reassignment matches the gate by the record's snapshots.
        saveItemProgress(transaction, studentId, gateItem, getGateChanges(studentRecords, nextEvents, gateItem.id));
      }
      return event;
    });
  }

  function updateEvent(studentId, eventId, changes) {
    return editEvent(studentId, (transaction) => transaction.update("event", { id: eventId, studentId }, changes));
  }

  return {
    addEvent: (studentId, values) =>
      editEvent(studentId, (transaction) => transaction.create("event", { ...values, studentId })),
    updateEvent,
    deleteEvent: (studentId, eventId) => updateEvent(studentId, eventId, { deleted: true }),
    /** Stops or resumes the badge and reminders of a passed knowledge test. */
    setDismissed: (event, isDismissed) =>
      updateEvent(event.studentId, event.id, { dismissedAt: isDismissed ? calendar.getNow().toISOString() : null }),
  };
}

/** A pass completes the gate item on its date. Withdrawing the pass undoes that, unless the item was dated by hand. */
function getGateChanges(studentRecords, nextEvents, gateItemId) {
  const previousPassDate = getPassDate(studentRecords.events, gateItemId);
  const passDate = getPassDate(nextEvents, gateItemId);
  if (passDate === previousPassDate) return {};
  if (passDate) return { complete: true, completedAt: passDate };
  const progress = indexItemProgress(studentRecords.itemProgress).get(gateItemId);
  return progress?.completedAt === previousPassDate ? { complete: false } : {};
}

function getPassDate(events, gateItemId) {
  const pass = findGatePass(events, gateItemId);
  return pass && getEventDate(pass);
}
