import { useEffect, useRef, useState } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";

/**
 * Runs one cancellable backup or restore operation at a time. progress is { phase, percentage } while it runs, where
 * percentage is null for a phase of unknown length.
 *
 * runOperation(operation, errorMessages) calls operation({ signal, onProgress }) and resolves with { result }. It
 * resolves with null when the operation was cancelled or another one is running, or after showing its error.
 */
export default function useOperation() {
  const { device, log } = useServices();
  const { showDialog } = useFeedback();
  const controllerRef = useRef(null);
  const [phase, setPhase] = useState(null);
  const [percentage, setPercentage] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleProgress({ phase: nextPhase, completedCount, totalCount }) {
    setPhase(nextPhase);
    setPercentage(totalCount > 0 ? Math.floor((completedCount * 100) / totalCount) : null);
  }

  async function runOperation(operation, errorMessages) {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    handleProgress({ phase: "starting" });
    const options = { signal: controllerRef.current.signal, onProgress: handleProgress };
    // A locked screen suspends the app, and the system may then terminate it.
    device.keepAwake.activate();
    const [{ status, value: result, reason: error }] = await Promise.allSettled([operation(options)]);
    device.keepAwake.deactivate();
    controllerRef.current = null;
    setPhase(null);

    if (status === "fulfilled") return { result };
    if (error?.code !== "backup/cancelled") {
      log.error("Backup or restore failed", { error });
      await showDialog({ ...(errorMessages[error?.code] ?? errorMessages.default), actions: [{ label: "OK" }] });
    }
    return null;
  }

  function cancelOperation() {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    handleProgress({ phase: "cancelling" });
  }

  return { progress: phase && { phase, percentage }, runOperation, cancelOperation };
}
