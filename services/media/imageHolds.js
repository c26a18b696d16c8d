import { dequal } from "dequal/lite";
import { DELETED_RETENTION_DAYS } from "../../constants/limits";
import { addDaysToDate } from "../../domain/dates";

const PREFERENCE_NAME = "imageHolds";
const NO_END_DATE = "9999-12-31";

/**
 * Tracks the images that no record refers to but whose record may return. Sync restores a record and never its image.
 * The stored state is { endDates, quarantinedCount }: the date on which each hold ends, by image id, and the number of
 * quarantined partitions that the holds account for.
 */
export function createImageHolds({ preferences, calendar, log }) {
  let state = { endDates: {}, quarantinedCount: 0, ...preferences.get(PREFERENCE_NAME) };

  /** Applies changes at once. After a failed write they last until the app exits. */
  async function updateState(changes) {
    const nextState = { ...state, ...changes };
    if (dequal(nextState, state)) return;
    state = nextState;
    await preferences.set(PREFERENCE_NAME, state).catch((error) => log.warn("Image holds write failed", { error }));
  }

  const mapToEndDate = (imageIds, endDate) => Object.fromEntries(imageIds.map((imageId) => [imageId, endDate]));
  const isHeld = (imageId) => Object.hasOwn(state.endDates, imageId) && state.endDates[imageId] > calendar.getToday();

  return {
    isHeld,
    getQuarantinedCount: () => state.quarantinedCount,

    holdIndefinitely: (imageIds, quarantinedCount) =>
      updateState({ endDates: { ...state.endDates, ...mapToEndDate(imageIds, NO_END_DATE) }, quarantinedCount }),

    holdForRetentionPeriod(imageIds) {
      const endDate = addDaysToDate(calendar.getToday(), DELETED_RETENTION_DAYS);
      const unheldIds = imageIds.filter((imageId) => !isHeld(imageId));
      return updateState({ endDates: { ...state.endDates, ...mapToEndDate(unheldIds, endDate) } });
    },

    /** Ends the holds on imageIds, and forgets the holds that have ended. */
    releaseHolds(imageIds) {
      const releasedIds = new Set(imageIds);
      const entries = Object.entries(state.endDates).filter(
        ([imageId]) => isHeld(imageId) && !releasedIds.has(imageId),
      );
      return updateState({ endDates: Object.fromEntries(entries) });
    },
  };
}
