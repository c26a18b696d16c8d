import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../constants/theme";
import { useTheme } from "../context/ThemeContext";
import AppText from "./AppText";
import ContentColumn from "./ContentColumn";
import SkyArtwork from "./SkyArtwork";

const GREETING_HEIGHT = 130;
const COMPACT_HEIGHT = 104;
/** Above this scale, "Templates" breaks mid-word beside the artwork on the narrowest phones. */
const MAX_TITLE_FONT_SCALE = 1.4;

/** The full-width header of a tab. greeting appears above title, and subtitle below it. */
export default function SkyHeader({ greeting, title, subtitle }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = greeting ? GREETING_HEIGHT : COMPACT_HEIGHT;
  return (
    <View style={{ minHeight: height }}>
      <View style={[styles.upperSky, { backgroundColor: colors.header }]} />
      <View aria-hidden style={styles.artwork}>
        <SkyArtwork width={width} height={height} />
      </View>
      <ContentColumn style={styles.text}>
        {Boolean(greeting) && (
          <AppText color="onHeader" style={styles.greeting}>
            {greeting}
          </AppText>
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant="display"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="onHeader">
            {subtitle}
          </AppText>
        )}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends above the header, so that an overscroll on iOS shows sky and not the page.
  upperSky: { position: "absolute", top: -600, bottom: SPACING.xl, left: 0, right: 0 },
  artwork: { position: "absolute", bottom: 0, left: 0, right: 0, overflow: "hidden" },
  text: { paddingTop: 6, paddingBottom: 44, paddingLeft: 20, paddingRight: 100 },
  greeting: { marginTop: 6 },
});
