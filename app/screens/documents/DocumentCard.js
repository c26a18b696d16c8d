import { useNavigation } from "@react-navigation/native";
import { DOCUMENT_TYPE_LABELS } from "../../../constants/labels";
import { formatDate, toLocalDate } from "../../../domain/dates";
import { isSupersededOrClosed } from "../../../domain/documents/documentGroups";
import { describeStatus, formatDaysLeft, getStatusChip } from "../../../domain/status/statusLabels";
import PhotoCard from "../photos/PhotoCard";

/** Replaced by no-break spaces, so that a narrow card wraps before the date. */
const SPACES_INSIDE_DATE = / (?=\d)/g;
const TYPE_ICONS = { medical: "medkit-outline", studentPilotCert: "id-card-outline" };

function getSubtitle({ type, expiresAt, addedAt }, status) {
  if (isSupersededOrClosed(status)) return expiresAt && `End date ${formatDate(expiresAt)}`;
  if (expiresAt || type === "studentPilotCert") return describeStatus(status).title;
  return `Added ${formatDate(toLocalDate(addedAt))}`;
}

/** The subtitle has the date, so the chip of an expiring or expired document counts the days. */
function getChip(status, today) {
  if (status.status === "current") return null;
  const chip = getStatusChip(status, today);
  return status.daysLeft === null ? chip : { ...chip, label: formatDaysLeft(status.daysLeft) };
}

export default function DocumentCard({ document, status, today }) {
  const navigation = useNavigation();
  return (
    <PhotoCard
      imageId={document.imageId}
      icon={TYPE_ICONS[document.type]}
      title={DOCUMENT_TYPE_LABELS[document.type]}
      subtitle={getSubtitle(document, status)?.replace(SPACES_INSIDE_DATE, "\u00a0")}
      chip={getChip(status, today)}
      onPress={() => navigation.navigate("DocumentDetail", { studentId: document.studentId, documentId: document.id })}
    />
  );
}
