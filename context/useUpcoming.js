import { useCallback, useMemo, useSyncExternalStore } from "react";
import { buildUpcoming } from "../domain/upcoming";
import { useServices } from "./ServicesContext";
import { useInstructor } from "./useRecords";
import { useStudentSummaries } from "./useStudentSummaries";
import useToday from "./useToday";

const MINUTE_MS = 60_000;

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
function useCurrentMinuteMs() {
  const { calendar } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const timer = setInterval(listener, MINUTE_MS);
      const unsubscribe = calendar.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [calendar],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(calendar.getNow() / MINUTE_MS) * MINUTE_MS);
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
