import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Every binary argument and result is a Uint8Array. */
export const crypto = {
  createId: () => randomUUID(),

  // expo-crypto's getRandomBytes falls back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  /** Encrypts with AES-GCM; resolves with a random IV, the ciphertext and the tag, concatenated. */
  async encrypt(keyBytes, plaintext, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
    return sealedData.combined();
  },

  /** Rejects when `keyBytes`, `sealed` or `additionalData` differs from what `encrypt` used. */
  async decrypt(keyBytes, sealed, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData });
    // On Android 9 and older, expo-crypto returns an output buffer that is TAG_BYTE_COUNT longer than the plaintext.
    return plaintext.subarray(0, sealed.length - IV_BYTE_COUNT - TAG_BYTE_COUNT);
  },
};
