import { hex } from "@scure/base";

/** Returns the digest of bytes in lowercase hex. */
export async function calculateSha256(adapters, bytes) {
  return hex.encode(await adapters.crypto.digestSha256(bytes));
}
