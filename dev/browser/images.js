import { renderJpeg } from "./canvas";
import CameraPrompt from "./prompts/CameraPrompt";
import PhotoLibraryPrompt from "./prompts/PhotoLibraryPrompt";
import { showPrompt } from "./prompts/promptStore";
import { drawSampleImage, SAMPLE_DOCUMENTS } from "./sampleImages";

async function createSamplePhoto([imageName, { title }]) {
  const blob = new Blob([await drawSampleImage(imageName)], { type: "image/jpeg" });
  return { title, uri: URL.createObjectURL(blob) };
}

async function pickPhoto(Prompt) {
  const photos = await Promise.all(Object.entries(SAMPLE_DOCUMENTS).map(createSamplePhoto));
  const uri = await showPrompt(Prompt, { photos });
  return uri ? { status: "picked", uri } : { status: "cancelled" };
}

export const imagePicker = {
  takePhoto: () => pickPhoto(CameraPrompt),
  chooseFromLibrary: () => pickPhoto(PhotoLibraryPrompt),
  getPendingResult: async () => ({ status: "cancelled" }),
};

export const imageEncoder = {
  async encodeJpeg(uri, maxWidthPx) {
    const response = await fetch(uri);
    const bitmap = await createImageBitmap(await response.blob());
    const width = Math.min(bitmap.width, maxWidthPx);
    const height = Math.ceil((bitmap.height * width) / bitmap.width);
    return renderJpeg(width, height, (context) => context.drawImage(bitmap, 0, 0, width, height));
  },
};
