import Button from "../../components/Button";
import FloatingButton from "../../components/FloatingButton";
import MessageView from "../../components/MessageView";
import PageScrollView from "../../components/PageScrollView";
import { useStudentSummaries } from "../../context/useStudentSummaries";
import AppBanner from "../common/AppBanner";
import GreetingHeader from "../screens/students/GreetingHeader";
import RecentlyDeletedButton from "../screens/students/RecentlyDeletedButton";
import StudentList from "../screens/students/StudentList";

export default function StudentsTab({ navigation }) {
  const summaries = useStudentSummaries();
  const openNewStudent = () => navigation.navigate("StudentForm");

  if (summaries.length === 0) {
    return (
      <PageScrollView header={<GreetingHeader hasStudents={false} />}>
        <AppBanner />
        <MessageView
          title="No students yet"
          message="Add your first student to track their checklist and endorsements."
        >
          <Button label="Add student" icon="add" onPress={openNewStudent} />
          <Button
            label="I have records on another device"
            variant="tinted"
            onPress={() => navigation.navigate("JoinDevice")}
          />
          <RecentlyDeletedButton />
        </MessageView>
      </PageScrollView>
    );
  }

  return (
    <>
      <StudentList summaries={summaries} />
      <FloatingButton label="Add student" onPress={openNewStudent} />
    </>
  );
}
