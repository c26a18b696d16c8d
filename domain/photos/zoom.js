// A transform is { scale, x, y }: a scale about the viewport's center, then a translation in points.
// A viewport is { width, height, imageAspectRatio }. At scale 1 the image is fitted inside it.
// The functions are worklets, so that gestures call them on the UI thread.

export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
export const INITIAL_TRANSFORM = { scale: MIN_SCALE, x: 0, y: 0 };

function clampNumber(value, minimum, maximum) {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns transform moved by offset, stopping where an edge of the image meets the edge of viewport. */
export function panTransform({ scale, x, y }, offset, viewport) {
  "worklet";
  const { width, height, imageAspectRatio } = viewport;
  const imageWidth = Math.min(width, height * imageAspectRatio) * scale;
  const maxX = Math.max(0, imageWidth - width) / 2;
  const maxY = Math.max(0, imageWidth / imageAspectRatio - height) / 2;
  return { scale, x: clampNumber(x + offset.x, -maxX, maxX), y: clampNumber(y + offset.y, -maxY, maxY) };
}

/** Returns transform at requestedScale, keeping the content under focalPoint, in viewport coordinates, in place. */
export function zoomTransform(transform, requestedScale, focalPoint, viewport) {
  "worklet";
  const scale = clampNumber(requestedScale, MIN_SCALE, MAX_SCALE);
  const ratio = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * ratio,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * ratio,
  };
  return panTransform({ ...transform, scale }, offset, viewport);
}
