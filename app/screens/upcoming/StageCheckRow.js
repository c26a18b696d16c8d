import { useNavigation } from "@react-navigation/native";
import LinkButton from "../../../components/LinkButton";
import ListRow from "../../../components/ListRow";
import { formatShortDate, toLocalDate } from "../../../domain/dates";
import { getDisplayName } from "../../../domain/students/studentName";
import { joinDetails } from "../../../domain/text";
import RowAvatar from "../../common/RowAvatar";

function describeProgress({ latestEvent, sinceDate }, today) {
  if (!latestEvent) return sinceDate && `since ${formatShortDate(sinceDate, today)}`;
  const eventDate = formatShortDate(toLocalDate(latestEvent.at), today);
  return `${latestEvent.result === "pending" ? "scheduled" : "failed"} ${eventDate}`;
}

/** entry is the summary of a student who needs a stage check. */
export default function StageCheckRow({ entry: { student, neededStageCheck }, today }) {
  const { gateItem, stage, latestEvent } = neededStageCheck;
  const navigation = useNavigation();
  const name = getDisplayName(student);

  function openEditor() {
    navigation.navigate("EventEditor", {
      studentId: student.id,
      initialValues: { type: "stageCheck", gateItemId: gateItem.id },
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(`Stage ${stage}`, describeProgress(neededStageCheck, today))}
      subtitleColor={latestEvent?.result === "fail" ? "error" : "textSecondary"}
      leading={<RowAvatar student={student} />}
      control={
        latestEvent?.result !== "pending" && (
          <LinkButton label="Schedule" aria-label={`Schedule stage ${stage} check for ${name}`} onPress={openEditor} />
        )
      }
      onPress={() => navigation.navigate("StudentDetail", { studentId: student.id, section: "events" })}
    />
  );
}
