import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import MessageView from "../../../components/MessageView";
import { EXPIRING_WINDOW_DAYS } from "../../../constants/limits";
import { useStudentRecordsList } from "../../../context/useRecords";

export default function UpcomingEmptyView() {
  const navigation = useNavigation();
  const hasStudents = useStudentRecordsList().length > 0;

  if (hasStudents) {
    return (
      <MessageView
        title="All clear"
        message={`Nothing on file expires in the next ${EXPIRING_WINDOW_DAYS} days, and no stage check or checkride is coming up.`}
      />
    );
  }
  return (
    <MessageView
      title="Nothing coming up"
      message="Expiring solos and medicals, stage checks and checkrides show here once you have students."
    >
      <Button label="Add student" icon="add" variant="tinted" onPress={() => navigation.navigate("StudentForm", {})} />
    </MessageView>
  );
}
