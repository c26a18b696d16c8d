import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";

/** The month and day of the instant at, in the device's time zone. */
export default function EventDateTile({ at }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="caption" weight="medium" color="primary">
        {format(at, "MMM")}
      </AppText>
      <AppText variant="heading" color="primary" style={styles.day}>
        {format(at, "d")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 42, alignItems: "center", padding: SPACING.xs, paddingBottom: 2, borderRadius: RADIUS.button },
  day: { marginTop: -2 },
});
