import { StyleSheet, View } from "react-native";
import IconButton from "../../../components/IconButton";
import LinkButton from "../../../components/LinkButton";
import Touchable from "../../../components/Touchable";
import useResponsiveLayout from "../../../components/useResponsiveLayout";
import { SPACING } from "../../../constants/theme";
import useToday from "../../../context/useToday";
import { describeChecklistItem, describeGate } from "../../../domain/checklist/descriptions";
import ItemSummary from "./ItemSummary";

/** progress is undefined for an untouched item, and gateStatus for an item that is not a gate. */
export default function ItemRow({ item, progress, gateStatus, isNext, onSetComplete, onEditItem, onOpenStageCheck }) {
  const today = useToday();
  const { isStacked } = useResponsiveLayout();
  const { complete: isComplete = false, note } = progress ?? {};
  const detail = gateStatus
    ? describeGate(gateStatus, progress, today)
    : describeChecklistItem(item.reference, progress, today);
  // A gate without a pass already says that it is due, and its button leaves no room for "Next up".
  const isAwaitingPass = gateStatus?.passEvent === null;
  const gateLabel = gateStatus?.latestEvent?.result === "pending" ? "Open" : "Schedule";
  const gateButton = isAwaitingPass && (
    <LinkButton
      label={gateLabel}
      aria-label={`${gateLabel} ${item.title}`}
      onPress={() => onOpenStageCheck(gateStatus)}
      style={isStacked ? styles.stackedGateButton : styles.gateButton}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={item.title}
          aria-checked={isComplete}
          accessibilityHint={[isNext && "Next up", detail, note].filter(Boolean).join(". ")}
          onPress={() => onSetComplete(item, !isComplete)}
          onLongPress={() => onEditItem(item)}
          style={styles.checkbox}
        >
          <ItemSummary
            title={item.title}
            detail={detail}
            note={note}
            noteLineCount={2}
            isComplete={isComplete}
            isGate={item.stageGate}
            isNext={isNext && !isAwaitingPass}
          />
        </Touchable>
        {!isStacked && gateButton}
        <IconButton
          icon={note ? "chatbox-ellipses" : "ellipsis-horizontal"}
          size={18}
          color={note ? "primary" : "inputBorder"}
          label={`Options for ${item.title}`}
          onPress={() => onEditItem(item)}
        />
      </View>
      {isStacked && gateButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  checkbox: { flex: 1 },
  gateButton: { marginLeft: SPACING.sm },
  stackedGateButton: { alignSelf: "flex-start", marginLeft: 56, marginTop: -SPACING.sm },
});
