import EndorsementDetailScreen from "./EndorsementDetailScreen";
import EndorsementEditorScreen from "./EndorsementEditorScreen";
import EndorsementPickerScreen from "./EndorsementPickerScreen";

export const ENDORSEMENT_ROUTES = {
  EndorsementPicker: EndorsementPickerScreen,
  EndorsementEditor: EndorsementEditorScreen,
  EndorsementDetail: EndorsementDetailScreen,
};
