import { useNavigation } from "@react-navigation/native";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { useInstructor } from "../../../context/useRecords";
import useToday from "../../../context/useToday";
import { formatCertificate, hasSignerLapsed } from "../../../domain/instructor/signer";
import { joinDetails } from "../../../domain/text";

export default function InstructorProfileRow() {
  const navigation = useNavigation();
  const instructor = useInstructor();
  const today = useToday();
  const hasLapsed = hasSignerLapsed(instructor, today);
  const details = joinDetails(formatCertificate(instructor), hasLapsed && "Date has passed");

  return (
    <ListRow
      leading={<IconTile icon="id-card-outline" tone={hasLapsed ? "error" : "primary"} />}
      title={instructor.name || "Instructor profile"}
      subtitle={details || "Add your name and certificate to sign endorsements"}
      onPress={() => navigation.navigate("InstructorProfile")}
    />
  );
}
