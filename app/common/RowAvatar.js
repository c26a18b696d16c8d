import IconTile from "../../components/IconTile";
import useResponsiveLayout from "../../components/useResponsiveLayout";
import StudentAvatar from "./StudentAvatar";

/** student is null for the instructor. Renders nothing where a small phone or large text needs the width for the name. */
export default function RowAvatar({ student }) {
  const { isCompact, isStacked } = useResponsiveLayout();
  if (isCompact || isStacked) return null;
  return student ? <StudentAvatar student={student} size={40} /> : <IconTile icon="id-card-outline" />;
}
