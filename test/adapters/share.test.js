import "./support/mockNativeModules";
import { NativeModules } from "react-native";
import { share } from "../../adapters/share";

const FILE = { uri: "file:///cache/record.pdf", mimeType: "application/pdf", title: "Record" };

test("passes the URI and MIME type to the share sheet", async () => {
  NativeModules.RNShare.open.mockResolvedValue({ success: true, message: "com.apple.UIKit.activity.Mail" });

  expect(await share.shareFile(FILE)).toBe("shared");
  expect(NativeModules.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: [FILE.uri], type: FILE.mimeType }),
  );
});

test("reports a dismissed share sheet as cancelled", async () => {
  NativeModules.RNShare.open.mockResolvedValue({ success: false, message: "CANCELED" });

  expect(await share.shareFile(FILE)).toBe("cancelled");
});
