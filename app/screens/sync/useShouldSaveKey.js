import { useStoreValue } from "../../../context/useRecords";
import useSyncStatus from "./useSyncStatus";

/** Returns whether there are records to lose while the instructor has never opened the sync key. */
export default function useShouldSaveKey() {
  const isKeyUnseen = useSyncStatus((status) => status.isKeyLinked === false);
  return useStoreValue((store) => isKeyUnseen && store.listStudentRecords().length > 0);
}
