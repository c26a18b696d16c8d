import { useRef } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import BottomBar from "../../../components/BottomBar";
import Button from "../../../components/Button";
import ContentColumn from "../../../components/ContentColumn";
import { SPACING } from "../../../constants/theme";
import { useSectionScrollProps } from "./SectionScrollContext";

/** The root of a Student Detail section. It applies the page margins and spaces its children. bottomAction is Button props. */
export default function SectionScrollView({ bottomAction, children }) {
  const scrollViewRef = useRef(null);
  const insets = useSafeAreaInsets();
  const scrollProps = useSectionScrollProps((y) => scrollViewRef.current?.scrollTo({ y, animated: false }));
  return (
    <>
      <Animated.ScrollView {...scrollProps} ref={scrollViewRef} style={styles.scrollView}>
        <ContentColumn style={[styles.content, { marginBottom: bottomAction ? 0 : insets.bottom }]}>
          {children}
        </ContentColumn>
      </Animated.ScrollView>
      {bottomAction && (
        <BottomBar>
          <Button {...bottomAction} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
});
