import "./support/mockNativeModules";
import { createDeviceAdapters } from "../../adapters/createDeviceAdapters";
import { createFakeAdapters } from "../fakes/createFakeAdapters";

function listMemberNames(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) =>
    Object.keys(adapter ?? {}).map((member) => `${name}.${member}`),
  );
}

test("the fakes implement every member of the device adapters", () => {
  const memberNames = listMemberNames(createDeviceAdapters(null));

  expect(listMemberNames(createFakeAdapters())).toEqual(expect.arrayContaining(memberNames));
});

test("has no cloud adapter without cloud options", () => {
  expect(createDeviceAdapters(null).cloud).toBeNull();
});
