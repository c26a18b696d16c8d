import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Prevents the screen from locking. Never rejects: a failure must not stop the operation that it protects. */
export const keepAwake = {
  activate: () => activateKeepAwakeAsync().catch(() => {}),
  deactivate: () => deactivateKeepAwake().catch(() => {}),
};
