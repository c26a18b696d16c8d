// A sync key is the canonical text of 16 secret bytes and their 4-byte checksum: 8 groups of 4 Crockford base32 digits.
// Keys that users have saved depend on every constant in this file.
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base32crockford, hex } from "@scure/base";
import { strToU8 } from "fflate";

export const SECRET_BYTE_COUNT = 16;
export const SYNC_KEY_DIGIT_COUNT = 32;
const CHECKSUM_BYTE_COUNT = 4;
const DIGITS_PATTERN = /^[0-9A-TV-Z]{32}$/;
/** Bounds the work that parseSyncKey does on an unrelated paste. */
const MAX_KEY_OFFSET = 200;

export function encodeSyncKey(secretBytes) {
  const checksum = sha256(secretBytes).subarray(0, CHECKSUM_BYTE_COUNT);
  const digits = base32crockford.encode(Uint8Array.of(...secretBytes, ...checksum));
  return digits.match(/.{4}/g).join("-");
}

/** Returns the ASCII letters and digits of text, in upper case. */
export function extractDigits(text) {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "");
}

function decodeSecret(syncKey) {
  return base32crockford.decode(extractDigits(syncKey)).subarray(0, SECRET_BYTE_COUNT);
}

/** Returns the sync key in text, which may have a label or a sentence around it; null when no checksum matches. */
export function parseSyncKey(text) {
  const digits = extractDigits(text).replace(/O/g, "0").replace(/[IL]/g, "1");
  for (let offset = 0; offset <= MAX_KEY_OFFSET; offset += 1) {
    const candidate = digits.slice(offset, offset + SYNC_KEY_DIGIT_COUNT);
    if (!DIGITS_PATTERN.test(candidate)) continue;
    const syncKey = encodeSyncKey(decodeSecret(candidate));
    if (extractDigits(syncKey) === candidate) return syncKey;
  }
  return null;
}

function deriveBytes(syncKey, purpose, byteCount) {
  return hkdf(sha256, decodeSecret(syncKey), undefined, strToU8(`shirttail/v1/${purpose}`), byteCount);
}

/** Returns the AES-256 key of the record payloads. */
export function deriveEncryptionKey(syncKey) {
  return deriveBytes(syncKey, "encryption", 32);
}

/** Returns the Firebase credential. The password's prefix satisfies each character class of a password policy. */
export function deriveCredential(syncKey) {
  return {
    email: `${hex.encode(deriveBytes(syncKey, "email", 16))}@sync.invalid`,
    password: `Aa1!${hex.encode(deriveBytes(syncKey, "password", 16))}`,
  };
}
