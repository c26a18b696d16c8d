import { useNavigation } from "@react-navigation/native";
import Banner from "../../../components/Banner";

/** Opens the profile on top of the editor, which stays mounted and so keeps its draft. */
export default function ProfileBanner({ message }) {
  const navigation = useNavigation();
  const action = { label: "Edit profile", onPress: () => navigation.navigate("InstructorProfile") };
  return <Banner tone="error" message={message} action={action} />;
}
