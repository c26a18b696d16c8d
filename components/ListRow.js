import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";
import useResponsiveLayout from "./useResponsiveLayout";

/**
 * A row of a card. leading and trailing are static content, and children appear under the subtitle. control is a
 * separate button after the row, or below it with large text, and onShowOptions adds a menu button. A pressable row
 * that has no trailing content and no button ends in a chevron.
 */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = "textSecondary",
  leading,
  trailing,
  control,
  optionsLabel = `Options for ${title}`,
  onShowOptions,
  children,
  ...bodyProps
}) {
  const { isStacked } = useResponsiveLayout();
  const isControlBelow = Boolean(control) && isStacked;
  const Body = bodyProps.onPress ? Touchable : View;
  const hasChevron = Boolean(bodyProps.onPress) && trailing === undefined && !control && !onShowOptions;
  return (
    <View style={!isControlBelow && styles.row}>
      <Body
        {...bodyProps}
        style={[
          styles.body,
          !isControlBelow && styles.fill,
          control && styles.bodyBeforeControl,
          onShowOptions && !control && styles.bodyBeforeMenu,
        ]}
      >
        {leading}
        <View style={styles.content}>
          <View style={[styles.text, isStacked && styles.stackedText]}>
            <AppText weight="medium" color={titleColor}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="detail" color={subtitleColor}>
                {subtitle}
              </AppText>
            )}
            {children}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {hasChevron && <Icon name="chevron-forward" />}
      </Body>
      <View
        style={[
          styles.row,
          isControlBelow && styles.buttonsBelow,
          control && !onShowOptions && styles.buttonsWithoutMenu,
        ]}
      >
        {control}
        {onShowOptions && (
          <IconButton
            icon="ellipsis-horizontal"
            size={18}
            color="inputBorder"
            label={optionsLabel}
            onPress={onShowOptions}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  body: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  bodyBeforeControl: { paddingRight: SPACING.sm },
  bodyBeforeMenu: { paddingRight: 0 },
  // trailing wraps under the text when large type or a narrow screen leaves too little room beside it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  stackedText: { flexBasis: "100%" },
  trailing: { maxWidth: "100%" },
  buttonsBelow: { justifyContent: "space-between", marginLeft: SPACING.lg, marginTop: -SPACING.sm },
  buttonsWithoutMenu: { marginRight: SPACING.lg },
});
