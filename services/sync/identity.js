import { deriveCredential, deriveEncryptionKey, encodeSyncKey, SECRET_BYTE_COUNT } from "../../domain/sync/syncKey";
import { createSerialQueue } from "../serialQueue";

const IDENTITY_STORAGE_KEY = "shirttail.syncIdentity";
const UNKNOWN_CREDENTIAL_CODES = ["auth/invalid-credential", "auth/user-not-found"];

/**
 * Owns the identity, { syncKey, userId, isLinked }, and calls onChange(identity) when it is loaded or replaced.
 *
 * The identity is one value in secure storage, so a key and its uid change atomically. A sign-in with any other uid,
 * such as the one that an interrupted join leaves, is never used: records cannot reach a uid under the wrong key.
 */
export function createIdentityManager({ adapters: { secureStorage, crypto }, cloud, log, onChange }) {
  const enqueueTask = createSerialQueue();
  let identity = null;

  async function saveIdentity(nextIdentity) {
    await secureStorage.setItem(IDENTITY_STORAGE_KEY, JSON.stringify(nextIdentity));
    identity = nextIdentity;
    onChange(identity);
  }

  /** A failed read rejects. Treating it as a first launch would overwrite the stored key. */
  async function loadIdentity() {
    if (identity) return;
    const storedText = await secureStorage.getItem(IDENTITY_STORAGE_KEY);
    if (storedText === null) {
      const syncKey = encodeSyncKey(crypto.getRandomBytes(SECRET_BYTE_COUNT));
      await saveIdentity({ syncKey, userId: null, isLinked: false });
    } else {
      identity = JSON.parse(storedText);
      onChange(identity);
    }
  }

  /** Resolves with the uid of syncKey, or null when the project does not know it. Rejects on any other error. */
  async function signInWithKey(syncKey) {
    try {
      return await cloud.signIn(deriveCredential(syncKey));
    } catch (error) {
      if (UNKNOWN_CREDENTIAL_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  async function linkCredential() {
    try {
      await cloud.linkCredential(deriveCredential(identity.syncKey));
    } catch (error) {
      if (error.code !== "auth/provider-already-linked") throw error;
    }
  }

  /** Rejects when another device links the key first. The next attempt then signs in as that device's user. */
  async function createUser() {
    const userId = await cloud.createAnonymousUser();
    if (identity.isLinked) await linkCredential();
    return userId;
  }

  async function ensureSignedIn() {
    await loadIdentity();
    const hasUser = identity.userId !== null;
    if (hasUser && (await cloud.getUserId()) === identity.userId) return;

    const linkedUserId = hasUser ? await signInWithKey(identity.syncKey) : null;
    const userId = linkedUserId ?? (await createUser());
    await saveIdentity({ ...identity, userId });
    log.info("Signed in", { isNewUser: linkedUserId === null });
  }

  async function linkKey() {
    await ensureSignedIn();
    await linkCredential();
    await saveIdentity({ ...identity, isLinked: true });
  }

  return {
    /** Loads or creates the identity without a network call. getLinkedKey requires it. */
    async loadIdentity() {
      if (!identity) await enqueueTask(loadIdentity);
    },

    /** Signs in if necessary, and resolves with a uid and the encryption key that belongs to it. */
    openSession: () =>
      enqueueTask(async () => {
        await ensureSignedIn();
        return { userId: identity.userId, encryptionKey: deriveEncryptionKey(identity.syncKey) };
      }),

    /** Resolves with the sync key once another device can sign in with it. Only the first call needs the network. */
    async getLinkedKey() {
      if (!identity.isLinked) await enqueueTask(linkKey);
      return identity.syncKey;
    },

    /** Adopts the identity of syncKey. Resolves with "joined", or without a change, "sameKey" or "notFound". */
    adoptKey: (syncKey) =>
      enqueueTask(async () => {
        if (identity?.syncKey === syncKey) return "sameKey";
        const userId = await signInWithKey(syncKey);
        if (userId === null) return "notFound";
        await saveIdentity({ syncKey, userId, isLinked: true });
        log.info("Joined with a sync key");
        return "joined";
      }),
  };
}
