// dates holds only YYYY-MM-DD dates or only ISO instants. Both functions skip null and undefined, and return null for none.

function sortDates(dates) {
  return dates.filter((date) => typeof date === "string").sort();
}

export function findEarliestDate(dates) {
  return sortDates(dates)[0] ?? null;
}

export function findLatestDate(dates) {
  return sortDates(dates).at(-1) ?? null;
}
