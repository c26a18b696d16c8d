import { AppError } from "../../domain/errors";
import { MAX_PAYLOAD_BYTES } from "../../domain/sync/payload";

/** An in-memory Firebase project. Each createClient() result is the cloud adapter of one device. */
export function createFakeCloudServer() {
  const usersById = new Map();
  const headSubscriptions = new Set();
  let createdUserCount = 0;

  function findUserByEmail(email) {
    return [...usersById.values()].find((user) => user.credential?.email === email);
  }

  function createClient() {
    let currentUserId = null;

    function getAuthorizedUser(userId) {
      if (userId !== currentUserId || !usersById.has(userId)) {
        throw new AppError("permission-denied", `userId ${userId} is not the signed-in user ${currentUserId}`);
      }
      return usersById.get(userId);
    }

    return {
      async getUserId() {
        return usersById.has(currentUserId) ? currentUserId : null;
      },

      async createAnonymousUser() {
        createdUserCount += 1;
        currentUserId = `user-${createdUserCount}`;
        usersById.set(currentUserId, { id: currentUserId, credential: null, head: 0, documentsById: new Map() });
        return currentUserId;
      },

      async signIn({ email, password }) {
        const user = findUserByEmail(email);
        if (user?.credential.password !== password) throw new AppError("auth/invalid-credential", "Unknown credential");
        currentUserId = user.id;
        return currentUserId;
      },

      async linkCredential(credential) {
        const user = getAuthorizedUser(currentUserId);
        if (user.credential) throw new AppError("auth/provider-already-linked", `${user.id} has a credential`);
        if (findUserByEmail(credential.email)) throw new AppError("auth/email-already-in-use", "Duplicate email");
        user.credential = credential;
      },

      async getHead(userId) {
        return getAuthorizedUser(userId).head;
      },

      async listDocuments(userId, cursor, pageSize) {
        return [...getAuthorizedUser(userId).documentsById.values()]
          .filter((document) => document.updatedAt > cursor)
          .sort((left, right) => left.updatedAt - right.updatedAt)
          .slice(0, pageSize);
      },

      async commitDocuments(userId, expectedHead, documents) {
        const user = getAuthorizedUser(userId);
        if (user.head !== expectedHead) return false;
        if (documents.some((document) => document.payload.length > MAX_PAYLOAD_BYTES)) {
          throw new AppError("permission-denied", `A payload exceeds ${MAX_PAYLOAD_BYTES} bytes`);
        }
        documents.forEach((document) => user.documentsById.set(document.id, document));
        user.head = documents.at(-1).updatedAt;
        for (const subscription of headSubscriptions) {
          if (subscription.userId === userId) subscription.onHead(user.head);
        }
        return true;
      },

      subscribeToHead(userId, onHead) {
        const subscription = { userId, onHead };
        headSubscriptions.add(subscription);
        onHead(usersById.get(userId).head);
        return () => headSubscriptions.delete(subscription);
      },

      async close() {},
    };
  }

  return {
    createClient,
    listUserIds: () => [...usersById.keys()],
    listDocuments: (userId) => [...usersById.get(userId).documentsById.values()],
    deleteAllUsers: () => usersById.clear(),
    deleteAllDocuments() {
      usersById.forEach((user) => Object.assign(user, { head: 0, documentsById: new Map() }));
    },
  };
}
