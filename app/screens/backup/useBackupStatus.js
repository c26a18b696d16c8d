import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "../../../context/ServicesContext";

/** Returns the result of backup.getStatus, or null until it has loaded. A screen without focus does no work. */
export default function useBackupStatus() {
  const { backup, log, store } = useServices();
  const [status, setStatus] = useState(null);

  useFocusEffect(
    useCallback(() => {
      function loadStatus() {
        backup.getStatus().then(setStatus, (error) => log.warn("Reading backup status failed", { error }));
      }
      loadStatus();
      const unsubscribeFunctions = [
        backup.subscribe(loadStatus),
        store.subscribe(({ source }) => source !== "syncState" && loadStatus()),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }, [backup, log, store]),
  );

  return status;
}
