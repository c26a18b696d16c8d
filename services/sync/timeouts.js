import { AppError } from "../../domain/errors";

export const CLOUD_TIMEOUT_MS = 30_000;
const ASYNC_METHOD_NAMES = [
  "getUserId",
  "createAnonymousUser",
  "signIn",
  "linkCredential",
  "getHead",
  "listDocuments",
  "commitDocuments",
];

/** Returns cloud with calls that reject with "sync/timeout". A call that timed out can still take effect later. */
export function addTimeouts(cloud) {
  function callWithTimeout(methodName, args) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new AppError("sync/timeout", `${methodName} did not settle within ${CLOUD_TIMEOUT_MS} ms`));
      }, CLOUD_TIMEOUT_MS);
      cloud[methodName](...args)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  }

  const timedMethods = ASYNC_METHOD_NAMES.map((name) => [name, (...args) => callWithTimeout(name, args)]);
  return { ...cloud, ...Object.fromEntries(timedMethods) };
}
