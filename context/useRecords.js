import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useServices } from "./ServicesContext";

const skipSubscription = () => () => {};

/** selectValue(store) must return the same value until the records that it reads change. */
export function useStoreValue(selectValue) {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

/** Like useStoreValue, for values that read every student: a screen without focus does no work for an edit. */
export function useFocusedStoreValue(selectValue) {
  const { store } = useServices();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () => selectValue(store));
}

/** Returns null when the student is deleted. */
export function useStudentRecords(studentId) {
  return useStoreValue((store) => store.getStudentRecords(studentId));
}

/** Returns null when templateId is null or the template is deleted. */
export function useTemplate(templateId) {
  return useStoreValue((store) => store.getTemplate(templateId));
}

export function useInstructor() {
  return useStoreValue((store) => store.getInstructor());
}

export function useOwnWordings() {
  return useStoreValue((store) => store.listOwnWordings());
}

export function useOwnTemplates() {
  return useFocusedStoreValue((store) => store.listOwnTemplates());
}

export function useStudentRecordsList() {
  return useFocusedStoreValue((store) => store.listStudentRecords());
}

export function useDeletedStudentRecordsList() {
  return useFocusedStoreValue((store) => store.listDeletedStudentRecords());
}
