import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Divider from "../../../components/Divider";
import Icon from "../../../components/Icon";
import IconButton from "../../../components/IconButton";
import { MIN_TOUCH_SIZE, SPACING, TONES } from "../../../constants/theme";
import { useFeedback } from "../../../context/FeedbackContext";
import useToday from "../../../context/useToday";
import { getKnowledgeTestStatuses } from "../../../domain/status/knowledgeTestStatus";
import { describeStatus } from "../../../domain/status/statusLabels";
import { joinDetails } from "../../../domain/text";
import useExpiryActions from "../expiry/useExpiryActions";

/** The last row of the card of a passed knowledge test: how long it lasts, and a menu to retake or dismiss it. */
export default function KnowledgeTestValidity({ studentRecords, event }) {
  const { showMenu } = useFeedback();
  const status = getKnowledgeTestStatuses(studentRecords, useToday()).get(event.id);
  const options = useExpiryActions().listOptions("knowledgeTest", event, status);
  const { tone, icon, title, detail } = describeStatus(status);
  return (
    <>
      <Divider isInset />
      <View style={styles.row}>
        <Icon name={icon} size={18} color={TONES[tone].color} />
        <AppText variant="detail" style={styles.text}>
          {joinDetails(title, status.status !== "current" && detail)}
        </AppText>
        {options.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            size={18}
            label="Knowledge test options"
            onPress={() => showMenu({ title: "Knowledge test", options })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", paddingLeft: SPACING.lg },
  text: { flex: 1, padding: SPACING.sm },
});
