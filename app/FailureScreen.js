import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../components/Button";
import MessageView from "../components/MessageView";
import SkyHeader from "../components/SkyHeader";
import { SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";

/** Replaces the whole app when it cannot load or render. */
export default function FailureScreen({ title, message, onRetry }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top + SPACING.lg, backgroundColor: colors.header }]}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SkyHeader title="Shirttail" />
        <MessageView icon="construct-outline" tone="warning" title={title} message={message}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </MessageView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
