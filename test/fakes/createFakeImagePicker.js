/** Each call picks a new URI unless `setNextResult` supplied a result. An Error as the result is thrown. */
export function createFakeImagePicker() {
  const openedSources = [];
  let isCameraDenied = false;
  let nextResult = null;
  let pendingResult = null;

  function pickImage(source) {
    openedSources.push(source);
    const result = nextResult ?? { status: "picked", uri: `file:///cache/${source}-${openedSources.length}.heic` };
    nextResult = null;
    if (result instanceof Error) throw result;
    return result;
  }

  return {
    takePhoto: async () => (isCameraDenied ? { status: "denied" } : pickImage("camera")),
    chooseFromLibrary: async () => pickImage("library"),
    async getPendingResult() {
      const result = pendingResult ?? { status: "cancelled" };
      pendingResult = null;
      return result;
    },

    openedSources,
    setCameraDenied(isDenied) {
      isCameraDenied = isDenied;
    },
    setNextResult(result) {
      nextResult = result;
    },
    setPendingResult(result) {
      pendingResult = result;
    },
  };
}
