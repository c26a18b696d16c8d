import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { buildUpcoming } from "../domain/status/upcoming";
import { useServices } from "./ServicesContext";
import { useInstructor } from "./useRecords";
import { useStudentSummaries } from "./useStudentSummaries";
import useToday from "./useToday";

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
function useCurrentMinuteMs() {
  const { calendar } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const timer = setInterval(listener, millisecondsInMinute);
      const unsubscribe = calendar.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [calendar],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(calendar.getNow() / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** Returns the result of buildUpcoming for the current records and time. */
export default function useUpcoming() {
  const summaries = useStudentSummaries();
  const instructor = useInstructor();
  const today = useToday();
  const currentMinuteMs = useCurrentMinuteMs();
  return useMemo(
    () => buildUpcoming(summaries, instructor, today, new Date(currentMinuteMs)),
    [summaries, instructor, today, currentMinuteMs],
  );
}
