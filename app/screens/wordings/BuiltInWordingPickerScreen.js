import { useCallback } from "react";
import Screen from "../../../components/Screen";
import WordingBrowser from "./WordingBrowser";

export default function BuiltInWordingPickerScreen({ navigation }) {
  const duplicateWording = useCallback(
    (wording) => navigation.replace("WordingEditor", { sourceWordingId: wording.id }),
    [navigation],
  );

  return (
    <Screen title="Built-in Wordings" hasCancel>
      <WordingBrowser onSelect={duplicateWording} />
    </Screen>
  );
}
