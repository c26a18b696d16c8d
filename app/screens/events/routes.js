import EventEditorScreen from "./EventEditorScreen";

export const EVENT_ROUTES = { EventEditor: EventEditorScreen };
