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

/** Every binary argument and result is a Uint8Array. */
export const crypto = {
  createId: () => randomUUID(),

  // expo-crypto's getRandomBytes falls back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  /** Encrypts with AES-GCM; resolves with a random 12-byte IV, the ciphertext and the 16-byte tag, concatenated. */
  async encrypt(keyBytes, plaintext, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
    return sealedData.combined();
  },

  /** Rejects when `keyBytes`, `sealed` or `additionalData` differs from what `encrypt` used. */
  async decrypt(keyBytes, sealed, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData });
  },
};
