import { useEffect, useState } from "react";
import { createServices, startServices } from "../services/createServices";

/** Loads and starts the services. Returns { services, hasFailed, retryLoad }; services is null until they are loaded. */
export default function useLoadedServices(adapters) {
  const [services, setServices] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    createServices(adapters).then(setServices, () => setHasFailed(true));
  }, [adapters, attemptCount]);

  useEffect(() => (services ? startServices(services) : undefined), [services]);

  function retryLoad() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return { services, hasFailed, retryLoad };
}
