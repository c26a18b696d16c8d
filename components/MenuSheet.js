import BottomSheet from "./BottomSheet";
import IconTile from "./IconTile";
import ListRow from "./ListRow";

/** Calls onClose with the chosen option, or with nothing when dismissed. Screens open it through showMenu. */
export default function MenuSheet({ title, options, onClose }) {
  return (
    <BottomSheet title={title} isPadded={false} onClose={onClose}>
      {options.map((option) => (
        <ListRow
          key={option.label}
          title={option.label}
          titleColor={option.isDestructive ? "error" : "textPrimary"}
          subtitle={option.subtitle}
          leading={option.icon && <IconTile icon={option.icon} tone={option.isDestructive ? "error" : "primary"} />}
          trailing={null}
          onPress={() => onClose(option)}
        />
      ))}
    </BottomSheet>
  );
}
