import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

async function readJpegBytes(image) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const temporaryFile = new File(uri);
  const bytes = await temporaryFile.bytes();
  temporaryFile.delete();
  return bytes;
}

export const imageEncoder = {
  /** Resolves with the image as JPEG bytes, at most `maxWidthPx` wide and never enlarged. Re-encoding drops EXIF. */
  async encodeJpeg(uri, maxWidthPx) {
    const context = ImageManipulator.manipulate(uri);
    let originalImage;
    let resizedImage;
    try {
      originalImage = await context.renderAsync();
      if (originalImage.width > maxWidthPx) resizedImage = await context.resize({ width: maxWidthPx }).renderAsync();
      return await readJpegBytes(resizedImage ?? originalImage);
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      resizedImage?.release();
      originalImage?.release();
      context.release();
    }
  },
};
