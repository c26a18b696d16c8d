import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import ContentColumn from "../../components/ContentColumn";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../context/ThemeContext";

const TAB_ICONS = { Students: "people", Upcoming: "calendar", Templates: "clipboard", Settings: "settings" };

export default function TopTabBar({ state, navigation, insets }) {
  const { colors } = useTheme();

  function selectTab(route) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.header }}>
      <ContentColumn role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "onHeader" : "onHeaderMuted";
          const icon = TAB_ICONS[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="caption"
                weight="medium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {route.name}
              </AppText>
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]} />
            </Touchable>
          );
        })}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm },
  indicator: { width: 28, height: 3, marginTop: 3, borderRadius: RADIUS.pill },
});
