import Avatar from "../../components/Avatar";
import useImageUri from "../../context/useImageUri";
import { getInitials } from "../../domain/students/studentName";

export default function StudentAvatar({ student, size }) {
  const imageUri = useImageUri(student.photoId, { isThumbnail: true });
  return <Avatar initials={getInitials(student)} colorKey={student.id} imageUri={imageUri} size={size} />;
}
