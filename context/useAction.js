import { useCallback, useRef, useState } from "react";
import useRunWithRetry from "./useRunWithRetry";

/** Returns { runAction, isRunning }. runAction is runWithRetry, but ignores a call made while one is running. */
export default function useAction() {
  const runWithRetry = useRunWithRetry();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    async (action) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsRunning(true);
      const hasSucceeded = await runWithRetry(action);
      isRunningRef.current = false;
      setIsRunning(false);
      return hasSucceeded;
    },
    [runWithRetry],
  );

  return { runAction, isRunning };
}
