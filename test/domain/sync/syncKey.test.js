import { hkdfSync } from "node:crypto";
import { hex } from "@scure/base";
import * as fc from "fast-check";
import { deriveCredential, deriveEncryptionKey, encodeSyncKey, parseSyncKey } from "../../../domain/sync/syncKey";

const SECRET_BYTES = hex.decode("000102030405060708090a0b0c0d0e0f");
const SYNC_KEY = "000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6";
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

function deriveWithNode(info, byteCount) {
  return hex.encode(new Uint8Array(hkdfSync("sha256", SECRET_BYTES, "", info, byteCount)));
}

describe("keys that users have already saved", () => {
  test("keep their encoding", () => {
    expect(encodeSyncKey(SECRET_BYTES)).toBe(SYNC_KEY);
  });

  test("keep their encryption key", () => {
    expect(hex.encode(deriveEncryptionKey(SYNC_KEY))).toBe(deriveWithNode("shirttail/v1/encryption", 32));
  });

  test("keep their credential", () => {
    expect(deriveCredential(SYNC_KEY)).toEqual({
      email: `${deriveWithNode("shirttail/v1/email", 16)}@sync.invalid`,
      password: `Aa1!${deriveWithNode("shirttail/v1/password", 16)}`,
    });
  });
});

describe("parseSyncKey", () => {
  test("accepts every encoded key", () => {
    const property = fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (secretBytes) => {
      const syncKey = encodeSyncKey(secretBytes);
      expect(parseSyncKey(syncKey)).toBe(syncKey);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    ["lower case", SYNC_KEY.toLowerCase()],
    ["no separators", SYNC_KEY.replaceAll("-", "")],
    ["spaces and line breaks", ` ${SYNC_KEY.replaceAll("-", " \n")}\t`],
    ["en dashes", SYNC_KEY.replaceAll("-", "–")],
    ["O for 0", SYNC_KEY.replaceAll("0", "O")],
    ["I for 1", SYNC_KEY.replaceAll("1", "I")],
    ["l for 1", SYNC_KEY.replaceAll("1", "l")],
    ["full-width digits", SYNC_KEY.replaceAll("0", "０")],
    ["quotes and invisible characters", `“\u200e${SYNC_KEY}\u200b”`],
    ["a sentence around it", `Shirttail sync key: ${SYNC_KEY}. Keep it in your safe.`],
  ])("accepts a key with %s", (_description, text) => {
    expect(parseSyncKey(text)).toBe(SYNC_KEY);
  });

  test.each([
    ["empty text", ""],
    ["a missing digit", SYNC_KEY.slice(0, -1)],
    ["swapped groups", SYNC_KEY.replace(/^(.{4})-(.{4})/, "$2-$1")],
    ["a letter outside the alphabet", SYNC_KEY.replace("0", "U")],
    ["a long unrelated paste", "steep turns ".repeat(10_000)],
  ])("rejects %s", (_description, text) => {
    expect(parseSyncKey(text)).toBeNull();
  });

  test("rejects every change of a single digit", () => {
    const digits = SYNC_KEY.replaceAll("-", "");
    const changedKeys = [...digits]
      .flatMap((_, index) => [...ALPHABET].map((digit) => digits.slice(0, index) + digit + digits.slice(index + 1)))
      .filter((changedKey) => changedKey !== digits);
    expect(changedKeys.filter(parseSyncKey)).toEqual([]);
  });
});
