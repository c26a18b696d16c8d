import { INITIAL_TRANSFORM, MAX_SCALE, panTransform, zoomTransform } from "../../../domain/photos/zoom";

const VIEWPORT = { width: 400, height: 600, imageAspectRatio: 2 / 3 };
const CENTER = { x: 200, y: 300 };

test("keeps the content under the focal point in place", () => {
  expect(zoomTransform(INITIAL_TRANSFORM, 2, { x: 300, y: 100 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 200 });
});

test("limits the scale to MAX_SCALE", () => {
  expect(zoomTransform(INITIAL_TRANSFORM, 50, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

test("centers the content when zoomed all the way out", () => {
  expect(zoomTransform({ scale: 3, x: 250, y: 400 }, 0.5, CENTER, VIEWPORT)).toEqual(INITIAL_TRANSFORM);
});

test("stops a pan at the edge of the content", () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -300 });
});

test("keeps a wide image centered while it is shorter than the viewport", () => {
  const viewport = { ...VIEWPORT, imageAspectRatio: 2 };
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 0, y: 900 }, viewport).y).toBe(0);
});
