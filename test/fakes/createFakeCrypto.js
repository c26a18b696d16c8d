import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from "node:crypto";

const CIPHER = "aes-256-gcm";
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The crypto adapter on node:crypto. Sealed data has expo-crypto's combined layout: IV, ciphertext, tag. */
export function createFakeCrypto() {
  return {
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    digestSha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
    async encrypt(keyBytes, plaintext, additionalData) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(CIPHER, keyBytes, iv).setAAD(additionalData);
      return new Uint8Array(Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
    },
    async decrypt(keyBytes, sealed, additionalData) {
      const decipher = createDecipheriv(CIPHER, keyBytes, sealed.subarray(0, IV_BYTE_COUNT));
      decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
      const ciphertext = sealed.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
      return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
