import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import IconTile from "../../../components/IconTile";
import Screen from "../../../components/Screen";
import { DOCUMENT_TYPE_LABELS } from "../../../constants/labels";
import { SPACING } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useDeleteAndLeave from "../../../context/useDeleteAndLeave";
import { useStudentRecords } from "../../../context/useRecords";
import useToday from "../../../context/useToday";
import { formatShortDate, toLocalDate } from "../../../domain/dates";
import { getDocumentStatuses } from "../../../domain/status/documentStatus";
import { describeStatus } from "../../../domain/status/statusLabels";
import { joinDetails } from "../../../domain/text";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import useExpiryActions from "../expiry/useExpiryActions";
import PhotoViewer from "../photos/PhotoViewer";
import DocumentSheet from "./DocumentSheet";

const DELETE_CONFIRMATION = {
  title: "Delete this document?",
  message: "Its photo, date and reminders go with it. This can’t be undone.",
  confirmLabel: "Delete",
};

export default function DocumentDetailScreen({ route }) {
  const { studentId, documentId } = route.params;
  const { documents } = useServices();
  const { showMenu } = useFeedback();
  const today = useToday();
  const expiryActions = useExpiryActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const studentRecords = useStudentRecords(studentId);
  const document = studentRecords?.documents.find(({ id }) => id === documentId);
  const { confirmDelete, isLeaving } = useDeleteAndLeave({
    confirmation: DELETE_CONFIRMATION,
    onDelete: () => documents.deleteDocument(document),
    successMessage: "Document deleted",
  });

  if (!document) return isLeaving ? <Screen /> : <DeletedRecordScreen recordName="document" />;
  const title = DOCUMENT_TYPE_LABELS[document.type];
  const status = getDocumentStatuses(studentRecords, today).get(documentId);
  const description = describeStatus(status);

  function openMenu() {
    const deleteOption = {
      label: "Delete document",
      icon: "trash-outline",
      isDestructive: true,
      onPress: confirmDelete,
    };
    showMenu({ title, options: [...expiryActions.listOptions("document", document, status), deleteOption] });
  }

  return (
    <Screen title={title} actions={[{ icon: "ellipsis-horizontal", label: "More options", onPress: openMenu }]}>
      <PhotoViewer imageId={document.imageId} label={`${title} photo`} />
      <BottomBar>
        <View style={styles.statusRow}>
          <IconTile icon={description.icon} tone={description.tone} />
          <View style={styles.statusText}>
            <AppText weight="medium">{description.title}</AppText>
            <AppText variant="detail" color="textSecondary">
              {joinDetails(description.detail, `Added ${formatShortDate(toLocalDate(document.addedAt), today)}`)}
            </AppText>
          </View>
        </View>
        <Button label="Edit" icon="create-outline" variant="tinted" onPress={() => setIsSheetOpen(true)} />
      </BottomBar>
      {isSheetOpen && <DocumentSheet studentId={studentId} document={document} onClose={() => setIsSheetOpen(false)} />}
      {expiryActions.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
  statusText: { flex: 1 },
});
