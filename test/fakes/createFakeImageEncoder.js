const JPEG_START_MARKER = [0xff, 0xd8, 0xff];

/** Returns a JPEG start marker followed by the arguments as text, so each URI and width has distinct bytes. */
export function createFakeImageEncoder() {
  const encodedImages = [];
  let shouldFailNextEncode = false;
  return {
    async encodeJpeg(uri, maxWidthPx) {
      if (shouldFailNextEncode) {
        shouldFailNextEncode = false;
        throw new Error("Simulated image encoding failure");
      }
      encodedImages.push({ uri, maxWidthPx });
      return Uint8Array.from([...JPEG_START_MARKER, ...Buffer.from(`${uri}@${maxWidthPx}`)]);
    },

    encodedImages,
    failNextEncode() {
      shouldFailNextEncode = true;
    },
  };
}
