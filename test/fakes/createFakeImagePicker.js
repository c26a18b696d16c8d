/** Each call picks a new URI unless `setNextResult` supplied a result. An Error as the result is thrown. */
export function createFakeImagePicker() {
  let pickCount = 0;
  let isCameraDenied = false;
  let nextResult = null;
  let pendingResult = null;

  function pickImage(source) {
    pickCount += 1;
    const result = nextResult ?? { status: "picked", uri: `file:///cache/${source}-${pickCount}.heic` };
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
