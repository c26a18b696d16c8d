import AppText from "../../../components/AppText";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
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
      onShowOptions={openMenu}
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
