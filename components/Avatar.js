import { Image, StyleSheet, View } from "react-native";
import { AVATAR_COLORS, RADIUS } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const LARGE_AVATAR_SIZE = 56;

function getAvatarColor(colorKey) {
  const checksum = [...colorKey].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Shows the photo at imageUri, or else initials on a color that colorKey selects. */
export default function Avatar({ initials, colorKey, imageUri, size = 48 }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(colorKey) }]}>
      {initials ? (
        <AppText
          variant={size >= LARGE_AVATAR_SIZE ? "title" : "body"}
          weight="medium"
          color="onHeader"
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="onHeader" />
      )}
      {Boolean(imageUri) && <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
