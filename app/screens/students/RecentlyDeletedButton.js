import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import { useDeletedStudentRecordsList } from "../../../context/useRecords";

/** Renders nothing while no student is deleted. */
export default function RecentlyDeletedButton() {
  const navigation = useNavigation();
  const deletedCount = useDeletedStudentRecordsList().length;
  if (deletedCount === 0) return null;

  return (
    <Button
      label={`Recently deleted (${deletedCount})`}
      icon="trash-outline"
      variant="text"
      onPress={() => navigation.navigate("RecentlyDeleted")}
    />
  );
}
