import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext";
import NavigationBar from "./NavigationBar";

/** The root of a stack screen: the page background under a NavigationBar, which receives the other props. */
export default function Screen({ children, ...navigationBarProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <NavigationBar {...navigationBarProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
