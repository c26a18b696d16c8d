import Button from "../../../components/Button";
import MessageView from "../../../components/MessageView";
import { formatCount } from "../../../domain/text";

/** Explains why the list under filter is empty. otherMatchCount is the number of matches under the other filter. */
export default function EmptyStudentList({ filter, isSearching, otherMatchCount, onChangeFilter }) {
  if (isSearching) {
    const otherFilter = filter === "active" ? "archived" : "active";
    return (
      <MessageView icon="search" title="No matches" message="Search by name, email, phone or certificate number.">
        {otherMatchCount > 0 && (
          <Button
            label={`Show ${formatCount(otherMatchCount, `${otherFilter} match`, `${otherFilter} matches`)}`}
            variant="tinted"
            onPress={() => onChangeFilter(otherFilter)}
          />
        )}
      </MessageView>
    );
  }
  if (filter === "archived") {
    return (
      <MessageView
        icon="archive-outline"
        title="No archived students"
        message="Archive a student who has finished or paused. Their records stay, and their reminders stop."
      />
    );
  }
  return <MessageView title="No active students" message="Add a student with the + button, or unarchive one." />;
}
