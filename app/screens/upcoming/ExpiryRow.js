import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import StatusChip from "../../../components/StatusChip";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { formatShortDate } from "../../../domain/dates";
import { getExpiryItemTitle } from "../../../domain/status/itemLabels";
import { getRenewal } from "../../../domain/status/renewal";
import { formatDaysLeft, STATUS_STYLES } from "../../../domain/status/statusLabels";
import { getDisplayName } from "../../../domain/students/studentName";
import RowAvatar from "../../common/RowAvatar";
import { SOURCE_SECTIONS } from "../expiry/sourceSections";

/** entry is an expired or expiring item. Its menu is the one that the item's row has on Student Detail. */
export default function ExpiryRow({ entry: item, today, listOptions, openFix }) {
  const { sourceType, record, student, futureRenewal } = item;
  const navigation = useNavigation();
  const { showMenu } = useFeedback();
  const renewal = getRenewal(sourceType, record, item);
  const title = student ? getDisplayName(student) : getExpiryItemTitle(item);
  const endText = `${item.status === "expired" ? "Ended" : "Ends"} ${formatShortDate(item.expiresAt, today)}`;
  const subtitle = student ? getExpiryItemTitle(item) : endText;
  const note = futureRenewal && `Renewal starts ${formatShortDate(futureRenewal.issuedAt, today)}`;
  const dayCountText = formatDaysLeft(item.daysLeft);

  const openRenewal = () => openFix(student?.id, renewal.fix);
  const openStudent = () =>
    navigation.navigate("StudentDetail", { studentId: student.id, section: SOURCE_SECTIONS[sourceType] });
  const showOptions = () => showMenu({ title: subtitle, options: listOptions(sourceType, record, item) });

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<RowAvatar student={student} />}
      control={
        renewal && (
          <LinkButton
            label={renewal.label}
            aria-label={`${dayCountText}. ${renewal.label}: ${title}, ${subtitle}`}
            onPress={openRenewal}
          />
        )
      }
      optionsLabel={`Options for ${title}, ${subtitle}`}
      onShowOptions={student ? showOptions : undefined}
      onPress={student ? openStudent : openRenewal}
      onLongPress={student ? showOptions : undefined}
    >
      {note && (
        <AppText variant="detail" color="textSecondary">
          {note}
        </AppText>
      )}
      <View style={styles.chip}>
        <StatusChip {...STATUS_STYLES[item.status]} label={dayCountText} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: SPACING.xs },
});
