import { JOIN_SCHEMA } from "../../../domain/sync/joinSchema";

test("accepts a key as it is typed", async () => {
  expect(await JOIN_SCHEMA.isValid({ syncKey: "ooog 40r4 0m30 e209 l85g r38e 1yz4 bjs6" })).toBe(true);
});

test.each([
  [undefined, "Enter the sync key from your other device."],
  ["000G-40R4", "A sync key has 32 letters and numbers. This one has 8."],
  ["000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS7", "This key has a typo."],
])("explains what is wrong with %j", async (syncKey, expectedMessage) => {
  await expect(JOIN_SCHEMA.validate({ syncKey })).rejects.toThrow(expectedMessage);
});
