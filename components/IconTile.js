import { StyleSheet, View } from "react-native";
import { RADIUS, TONES } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "primary" }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon name={icon} size={22} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.button, alignItems: "center", justifyContent: "center" },
});
