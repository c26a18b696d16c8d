import BuiltInWordingPickerScreen from "./BuiltInWordingPickerScreen";
import WordingEditorScreen from "./WordingEditorScreen";
import WordingListScreen from "./WordingListScreen";

export const WORDING_ROUTES = {
  WordingList: WordingListScreen,
  WordingEditor: WordingEditorScreen,
  BuiltInWordingPicker: BuiltInWordingPickerScreen,
};
