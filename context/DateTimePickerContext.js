import { createContext } from "react";

/** Holds the dateTimePicker adapter, { isDialog, Component }. */
export const DateTimePickerContext = createContext(null);
