import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { describeScope } from "../../../domain/endorsements/labels";
import { getRequirementNote, getStatusChip } from "../../../domain/status/statusLabels";
import { joinDetails } from "../../../domain/text";

/** options are the row's menu, such as Renew; a row without any has no menu button. */
export default function EndorsementRow({ endorsement, status, today, options, onPress }) {
  const { showMenu } = useFeedback();
  const { title, signer } = endorsement;
  const note = joinDetails(
    getRequirementNote(endorsement, status),
    signer.isOtherInstructor && `Signed by ${signer.name}`,
  );
  const hasUnmetRequirement = status.lapsedRequiredGroups.length + status.missingRequiredGroups.length > 0;
  const openMenu = options.length > 0 ? () => showMenu({ title, options }) : undefined;

  return (
    <ListRow
      title={title}
      subtitle={describeScope(endorsement, today)}
      trailing={<StatusChip {...getStatusChip(status, today)} />}
      control={
        openMenu && (
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            label={`Options for ${title}`}
            onPress={openMenu}
            style={styles.menuButton}
          />
        )
      }
      onPress={onPress}
      onLongPress={openMenu}
    >
      {Boolean(note) && (
        <AppText
          variant="detail"
          weight={hasUnmetRequirement ? "medium" : "regular"}
          color={hasUnmetRequirement ? "warning" : "textSecondary"}
        >
          {note}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The touch target is wider than its icon, so it can take over the margins on both sides.
  menuButton: { marginHorizontal: -SPACING.md },
});
