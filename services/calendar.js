import { addDaysToDate, toLocalDate, toLocalInstant } from "../domain/dates";
import { createEmitter } from "./emitter";

/** Supplies today's date. Once started, it notifies listeners at midnight and when the app enters the foreground. */
export function createCalendar({ adapters: { clock, appState } }) {
  const emitter = createEmitter();
  let midnightTimer = null;

  const getToday = () => toLocalDate(clock.getNow());

  function scheduleMidnightRefresh() {
    clearTimeout(midnightTimer);
    const nextMidnight = toLocalInstant(addDaysToDate(getToday(), 1), 0);
    midnightTimer = setTimeout(refreshToday, nextMidnight - clock.getNow());
  }

  function refreshToday() {
    scheduleMidnightRefresh();
    emitter.emit();
  }

  return {
    getToday,
    getNow: () => clock.getNow(),
    subscribe: emitter.subscribe,
    start() {
      scheduleMidnightRefresh();
      const unsubscribe = appState.subscribe((isActive) => {
        if (isActive) refreshToday();
      });
      return () => {
        unsubscribe();
        clearTimeout(midnightTimer);
      };
    },
  };
}
