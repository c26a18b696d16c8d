import { LinearGradient } from "expo-linear-gradient";
import { Image, StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import StatusChip from "../../../components/StatusChip";
import { RADIUS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useImageUri from "../../../context/useImageUri";
import PhotoPlaceholder, { MISSING_PHOTO, NO_PHOTO } from "./PhotoPlaceholder";

/** Over a white page, the middle stop gives white text a contrast above 7:1. */
const CAPTION_COLORS = ["rgba(11, 21, 40, 0)", "rgba(11, 21, 40, 0.74)", "rgba(11, 21, 40, 0.92)"];
const CAPTION_LOCATIONS = [0, 0.38, 1];

/** A thumbnail with its caption over a gradient. icon stands in when imageId is null. chip holds StatusChip props. */
export default function PhotoCard({ imageId, icon = NO_PHOTO.icon, title, subtitle, chip, onPress }) {
  const { colors } = useTheme();
  const uri = useImageUri(imageId, { isThumbnail: true });
  const placeholder = uri === null && (imageId ? MISSING_PHOTO : { ...NO_PHOTO, icon });
  const label = [title, subtitle, placeholder && placeholder.message, chip?.label].filter(Boolean).join(", ");
  return (
    <Card aria-label={label} isPadded={false} onPress={onPress} style={[styles.card, { borderColor: colors.divider }]}>
      <LinearGradient colors={[colors.headerGradientEnd, colors.header]} style={styles.frame}>
        {uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
        <LinearGradient colors={CAPTION_COLORS} locations={CAPTION_LOCATIONS} style={styles.caption}>
          <AppText weight="medium" color="onHeader">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="onHeader">
              {subtitle}
            </AppText>
          )}
        </LinearGradient>
        {placeholder && <PhotoPlaceholder {...placeholder} color="onHeaderMuted" />}
        <View style={styles.chipRow}>{chip && <StatusChip {...chip} />}</View>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1 },
  // The caption is read first and drawn at the bottom.
  frame: {
    flexGrow: 1,
    minHeight: 176,
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    overflow: "hidden",
    borderRadius: RADIUS.card - 1,
  },
  chipRow: { minHeight: 28, padding: SPACING.sm, paddingBottom: 0 },
  caption: { padding: 10, paddingTop: 32 },
});
