import "./support/mockNativeModules";
import { File, Paths } from "expo-file-system";
import { mediaStore } from "../../adapters/mediaStore";

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test("returns the bytes that were put", async () => {
  await mediaStore.put("image-1", BYTES);

  expect(await mediaStore.get("image-1")).toEqual(BYTES);
});

test("keeps images in the document directory", async () => {
  await mediaStore.put("image-1", BYTES);

  expect(await mediaStore.getUri("image-1")).toBe(`${Paths.document.uri}images/image-1.jpg`);
});

test.each(["get", "getUri"])("%s returns null for a missing image", async (methodName) => {
  expect(await mediaStore[methodName]("missing")).toBeNull();
});

test("lists no ids before the first put", async () => {
  expect(await mediaStore.listIds()).toEqual([]);
});

test("lists the ids that were not removed", async () => {
  await mediaStore.put("image-1", BYTES);
  await mediaStore.put("image-2", BYTES);

  await mediaStore.remove("image-1");

  expect(await mediaStore.listIds()).toEqual(["image-2"]);
});

test("removing a missing image does nothing", async () => {
  await expect(mediaStore.remove("missing")).resolves.toBeUndefined();
});

test("a write that fails partway leaves the previous image", async () => {
  await mediaStore.put("image-1", BYTES);
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function writePartially(bytes) {
    this.write(bytes.slice(0, 1));
    throw new Error("No space left on device");
  });

  await expect(mediaStore.put("image-1", Uint8Array.of(1, 2))).rejects.toThrow("No space");

  expect(await mediaStore.get("image-1")).toEqual(BYTES);
});

test.each(["../outside", "nested/id", ""])("rejects the id %j", async (id) => {
  await expect(mediaStore.put(id, BYTES)).rejects.toThrow("Image id must match");
});
