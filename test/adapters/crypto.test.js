import "./support/mockNativeModules";
import { hex } from "@scure/base";
import ExpoCryptoAES from "expo-crypto/build/aes/ExpoCryptoAES";
import { strToU8 } from "fflate";
import { crypto } from "../../adapters/crypto";

const KEY_BYTES = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);

test("decrypts what it encrypted", async () => {
  const sealed = await crypto.encrypt(KEY_BYTES, PLAINTEXT, strToU8("student/1"));

  expect(await crypto.decrypt(KEY_BYTES, sealed, strToU8("student/1"))).toEqual(PLAINTEXT);
});

test("drops the 16 bytes that Android 9 appends to a plaintext", async () => {
  const sealed = await crypto.encrypt(KEY_BYTES, PLAINTEXT, strToU8("student/1"));
  jest.spyOn(ExpoCryptoAES, "decryptAsync").mockResolvedValueOnce(Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16)));

  expect(await crypto.decrypt(KEY_BYTES, sealed, strToU8("student/1"))).toEqual(PLAINTEXT);
});

test("rejects decryption with different additional data", async () => {
  const sealed = await crypto.encrypt(KEY_BYTES, PLAINTEXT, strToU8("student/1"));

  await expect(crypto.decrypt(KEY_BYTES, sealed, strToU8("student/2"))).rejects.toThrow("authenticate");
});

test("returns the SHA-256 digest as bytes", async () => {
  const digest = await crypto.digestSha256(strToU8("abc"));

  expect(hex.encode(digest)).toBe("ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
});

test("random bytes do not depend on Math.random", () => {
  jest.spyOn(Math, "random").mockReturnValue(0.5);

  const [firstBytes, secondBytes] = [crypto.getRandomBytes(16), crypto.getRandomBytes(16)];
  Math.random.mockRestore();

  expect(firstBytes).not.toEqual(secondBytes);
});
