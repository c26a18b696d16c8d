const CANCELLED = { status: "cancelled" };

/** The picker is cancelled unless `setNextResult` supplied a result. An Error as the result is thrown. */
export function createFakeContacts() {
  let nextResult = CANCELLED;
  return {
    async pickContact() {
      const result = nextResult;
      nextResult = CANCELLED;
      if (result instanceof Error) throw result;
      return result;
    },

    setNextResult(result) {
      nextResult = result;
    },
  };
}
