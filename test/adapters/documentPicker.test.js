import { getDocumentAsync } from "expo-document-picker";
import { documentPicker } from "../../adapters/documentPicker";

jest.mock("expo-document-picker");

test("returns a copy in the cache directory, never the original", async () => {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    canceled: false,
    assets: [{ name: "backup.zip", uri: copyToCacheDirectory ? "file:///cache/copy.zip" : "content://original" }],
  }));

  expect(await documentPicker.pickFile()).toEqual({ status: "picked", uri: "file:///cache/copy.zip" });
});

test("reports a closed picker as cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toEqual({ status: "cancelled" });
});
