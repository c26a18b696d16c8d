import { useWindowDimensions } from "react-native";
import IconTile from "../../../components/IconTile";
import StudentAvatar from "../../common/StudentAvatar";

const MIN_WINDOW_WIDTH = 360;

/** student is null for the instructor. Renders nothing where a small phone or large text needs the width for the name. */
export default function RowAvatar({ student }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_WINDOW_WIDTH) return null;
  return student ? <StudentAvatar student={student} size={40} /> : <IconTile icon="id-card-outline" />;
}
