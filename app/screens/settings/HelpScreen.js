import { Fragment } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardList from "../../../components/CardList";
import GroupHeading from "../../../components/GroupHeading";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { SPACING } from "../../../constants/theme";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import HelpQuestion from "./HelpQuestion";
import { HELP_TOPICS, PRIVACY_PARAGRAPHS } from "./helpTopics";

export default function HelpScreen() {
  const { device, shareDebugLog } = useServices();
  const { runAction, isRunning } = useAction();

  return (
    <Screen title="Help & Support">
      <PageScrollView>
        <Banner
          tone="primary"
          icon="information-circle"
          message="Shirttail reports what you have on file. It is not a logbook, and it does not replace your judgment as the instructor."
        />
        {HELP_TOPICS.map(({ title, questions }) => (
          <Fragment key={title}>
            <GroupHeading title={title} />
            <CardList>
              {questions.map(({ question, answer }) => (
                <HelpQuestion key={question} question={question} answer={answer} />
              ))}
            </CardList>
          </Fragment>
        ))}

        <GroupHeading title="Privacy" />
        <Card style={styles.card}>
          {PRIVACY_PARAGRAPHS.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>

        <GroupHeading title="Something not working?" />
        <Card style={styles.card}>
          <AppText color="textSecondary">
            Send the debug log with your report. It lists what the app did and any error codes, and has no names, notes
            or photos.
          </AppText>
          <Button
            label="Export debug log"
            icon="share-outline"
            variant="tinted"
            isBusy={isRunning}
            onPress={() => runAction(shareDebugLog)}
          />
        </Card>
        <AppText variant="detail" color="textSecondary" isCentered>
          Shirttail version {device.appInfo.version}
        </AppText>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
