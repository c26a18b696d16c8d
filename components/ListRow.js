import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * A row of a card. leading and trailing are static content, and children appear under the subtitle. control is a
 * separate button after the row. A pressable row that has neither trailing nor control ends in a chevron.
 */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = "textSecondary",
  leading,
  trailing,
  control,
  children,
  ...bodyProps
}) {
  const Body = bodyProps.onPress ? Touchable : View;
  const hasChevron = Boolean(bodyProps.onPress) && trailing === undefined && !control;
  return (
    <View style={styles.row}>
      <Body {...bodyProps} style={[styles.body, control && styles.bodyBeforeControl]}>
        {leading}
        <View style={styles.content}>
          <View style={styles.text}>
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
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  bodyBeforeControl: { paddingRight: SPACING.sm },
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
  trailing: { maxWidth: "100%" },
  control: { marginRight: SPACING.md },
});
