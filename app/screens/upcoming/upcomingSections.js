import AwaitingResultRow from "./AwaitingResultRow";
import ExpiryRow from "./ExpiryRow";
import RetestRow from "./RetestRow";
import ScheduledEventRow from "./ScheduledEventRow";
import StageCheckRow from "./StageCheckRow";

const getRecordId = ({ record }) => record.id;
const getStudentId = ({ student }) => student.id;
const getEventId = ({ event }) => event.id;

/** In display order. Each key names a list in the result of buildUpcoming. */
export const UPCOMING_SECTIONS = {
  instructorAlerts: { title: "Your certificate", Row: ExpiryRow, getId: getRecordId },
  expired: { title: "Expired", Row: ExpiryRow, getId: getRecordId },
  expiring: { title: "Expiring soon", Row: ExpiryRow, getId: getRecordId },
  stageChecks: { title: "Needs a stage check", Row: StageCheckRow, getId: getStudentId },
  retests: { title: "Checkride to finish", Row: RetestRow, getId: getStudentId },
  awaitingResult: { title: "How did it go?", Row: AwaitingResultRow, getId: getEventId },
  scheduled: { title: "Scheduled", Row: ScheduledEventRow, getId: getEventId },
};

/** Flattens the result of buildUpcoming into the items of one virtualized list. */
export function listUpcomingItems(upcoming) {
  return Object.entries(UPCOMING_SECTIONS).flatMap(([sectionName, { getId }]) =>
    upcoming[sectionName].map((entry, index, entries) => ({
      id: `${sectionName}-${getId(entry)}`,
      sectionName,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  );
}
