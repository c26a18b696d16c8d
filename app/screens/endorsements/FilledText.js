import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";

const NO_BREAK_SPACE = "\u00a0";

/** Shows the segments of an endorsement's text, with the filled values in bold. */
export default function FilledText({ segments, color }) {
  return (
    <AppText selectable color={color} style={styles.text}>
      {segments.map(({ text, name }, index) =>
        name ? (
          <AppText key={index} weight="semibold" color={color} style={styles.text}>
            {text}
          </AppText>
        ) : (
          text.replaceAll("§ ", `§${NO_BREAK_SPACE}`)
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 26 },
});
