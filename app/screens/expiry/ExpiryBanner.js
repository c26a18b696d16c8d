import Banner from "../../../components/Banner";
import { useStudentSummary } from "../../../context/useStudentSummaries";
import useToday from "../../../context/useToday";
import { describeExpiryItem } from "../../../domain/status/itemLabels";
import { getRenewal } from "../../../domain/status/renewal";
import { STATUS_STYLES } from "../../../domain/status/statusLabels";
import useFixNavigation from "./useFixNavigation";

/** Names the student's most urgent expired or expiring item, with its renewal. Renders nothing when there is none. */
export default function ExpiryBanner({ studentRecords }) {
  const today = useToday();
  const { openFix, sheet } = useFixNavigation();
  const [item, ...otherItems] = useStudentSummary(studentRecords).expiryAlerts;
  const renewal = item && getRenewal(item.sourceType, item.record, item);
  const suffix = otherItems.length > 0 ? `, and ${otherItems.length} more` : "";
  return (
    <>
      {item && (
        <Banner
          {...STATUS_STYLES[item.status]}
          message={describeExpiryItem(item, today) + suffix}
          action={renewal && { label: renewal.label, onPress: () => openFix(item.student.id, renewal.fix) }}
        />
      )}
      {sheet}
    </>
  );
}
