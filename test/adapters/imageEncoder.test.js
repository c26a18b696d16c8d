import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { strFromU8 } from "fflate";
import { imageEncoder } from "../../adapters/imageEncoder";

const URI = "file:///cache/photo.heic";

/** Mocks the native context for an image `sourceWidth` wide; returns the shared objects that it has created. */
function mockSourceImage(sourceWidth) {
  const sharedObjects = [];
  let width = sourceWidth;

  function createSharedObject(members) {
    sharedObjects.push({ ...members, release: jest.fn() });
    return sharedObjects.at(-1);
  }

  async function saveAsync({ format }) {
    const file = new File(Paths.cache, "manipulated.jpg");
    file.write(`${format} ${this.width}`);
    return { uri: file.uri, width: this.width };
  }

  const context = createSharedObject({
    resize(size) {
      width = size.width;
      return context;
    },
    renderAsync: async () => createSharedObject({ width, saveAsync }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return sharedObjects;
}

test.each([
  [4032, "jpeg 2000"],
  [800, "jpeg 800"],
])("encodes an image %i px wide as %s", async (sourceWidth, expectedContent) => {
  mockSourceImage(sourceWidth);

  expect(strFromU8(await imageEncoder.encodeJpeg(URI, 2000))).toBe(expectedContent);
});

test("releases the context and both bitmaps", async () => {
  const sharedObjects = mockSourceImage(4032);

  await imageEncoder.encodeJpeg(URI, 2000);

  expect(sharedObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test("leaves no temporary file", async () => {
  mockSourceImage(4032);

  await imageEncoder.encodeJpeg(URI, 2000);

  expect(Paths.cache.list()).toEqual([]);
});
