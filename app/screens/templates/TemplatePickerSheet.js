import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import BottomSheet from "../../../components/BottomSheet";
import Icon from "../../../components/Icon";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { BUILT_IN_TEMPLATES } from "../../../constants/templates";
import { SPACING } from "../../../constants/theme";
import { useOwnTemplates } from "../../../context/useRecords";
import { sortTemplates } from "../../../domain/templates/templateChoice";
import { formatCount, joinDetails } from "../../../domain/text";

/** Calls onSelect with a template id, or with null for "No template". The caller closes the sheet. */
export default function TemplatePickerSheet({ selectedTemplateId, onSelect, onClose }) {
  const ownTemplates = sortTemplates(useOwnTemplates());

  function renderOption({ id, title, subtitle, icon }) {
    const isSelected = id === selectedTemplateId;
    return (
      <ListRow
        key={id}
        role="radio"
        aria-label={title}
        aria-checked={isSelected}
        accessibilityHint={subtitle}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={id ? "primary" : "neutral"} />}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        onPress={() => onSelect(id)}
      />
    );
  }

  function renderGroup(title, templates) {
    return (
      <>
        <AppText variant="detail" weight="medium" color="textSecondary" style={styles.groupTitle}>
          {title}
        </AppText>
        {templates.map(({ id, name, pathType, items }) => {
          const subtitle = joinDetails(TRAINING_PATH_LABELS[pathType], formatCount(items.length, "item"));
          return renderOption({ id, title: name, subtitle, icon: "clipboard-outline" });
        })}
      </>
    );
  }

  return (
    <BottomSheet title="Choose a template" isPadded={false} onClose={onClose}>
      <View role="radiogroup" aria-label="Template">
        {ownTemplates.length > 0 && renderGroup("Your templates", ownTemplates)}
        {renderGroup("Built in", BUILT_IN_TEMPLATES)}
        {renderOption({ id: null, title: "No template", subtitle: "You can assign one later", icon: "remove-outline" })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
