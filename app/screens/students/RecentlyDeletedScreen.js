import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/AppText";
import CardSegment from "../../../components/CardSegment";
import ContentColumn from "../../../components/ContentColumn";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import MessageView from "../../../components/MessageView";
import Screen from "../../../components/Screen";
import { DELETED_RETENTION_DAYS } from "../../../constants/limits";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import { useDeletedStudentRecordsList } from "../../../context/useRecords";
import useToday from "../../../context/useToday";
import { countDaysBetween } from "../../../domain/dates";
import { getPurgeDate } from "../../../domain/students/retention";
import { getDisplayName } from "../../../domain/students/studentName";
import { compareStrings, formatCount } from "../../../domain/text";
import StudentAvatar from "../../common/StudentAvatar";

const getStudentKey = (student) => student.id;

function describeTimeLeft(student, today) {
  const dayCount = countDaysBetween(today, getPurgeDate(student));
  return dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Can be erased at any time";
}

export default function RecentlyDeletedScreen({ navigation }) {
  const { students } = useServices();
  const { showSnackbar } = useFeedback();
  const { runAction } = useAction();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const deletedStudents = useDeletedStudentRecordsList()
    .map(({ student }) => student)
    .sort((left, right) => compareStrings(right.deletedAt, left.deletedAt));

  async function undeleteStudent(student) {
    if (!(await runAction(() => students.undeleteStudent(student.id)))) return;
    const openStudent = () => navigation.navigate("StudentDetail", { studentId: student.id });
    showSnackbar({ message: `${getDisplayName(student)} restored`, action: { label: "Open", onPress: openStudent } });
  }

  function renderItem({ item: student, index }) {
    const name = getDisplayName(student);
    return (
      <ContentColumn>
        <CardSegment isFirst={index === 0} isLast={index === deletedStudents.length - 1}>
          <ListRow
            title={name}
            subtitle={describeTimeLeft(student, today)}
            leading={<StudentAvatar student={student} size={40} />}
            control={
              <LinkButton label="Restore" aria-label={`Restore ${name}`} onPress={() => undeleteStudent(student)} />
            }
          />
        </CardSegment>
      </ContentColumn>
    );
  }

  const header = (
    <ContentColumn style={styles.header}>
      <AppText color="textSecondary">
        After {DELETED_RETENTION_DAYS} days, a deleted student is erased for good, with their checklist, endorsements
        and photos.
      </AppText>
    </ContentColumn>
  );

  return (
    <Screen title="Recently Deleted">
      <FlashList
        data={deletedStudents}
        keyExtractor={getStudentKey}
        renderItem={renderItem}
        ListHeaderComponent={deletedStudents.length > 0 ? header : null}
        ListEmptyComponent={
          <MessageView
            icon="trash-outline"
            title="No deleted students"
            message={`A student you delete stays here for ${DELETED_RETENTION_DAYS} days, so you can change your mind.`}
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.lg },
});
