import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import { SPACING } from "../../../constants/theme";

export default function HelpQuestion({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
