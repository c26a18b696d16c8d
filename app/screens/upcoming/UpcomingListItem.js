import { memo } from "react";
import { StyleSheet } from "react-native";
import CardSegment from "../../../components/CardSegment";
import ContentColumn from "../../../components/ContentColumn";
import GroupHeading from "../../../components/GroupHeading";
import { SPACING } from "../../../constants/theme";
import { UPCOMING_SECTIONS } from "./upcomingSections";

function UpcomingListItem({ sectionName, isFirst, isLast, ...rowProps }) {
  const { title, Row } = UPCOMING_SECTIONS[sectionName];
  return (
    <ContentColumn style={isLast && styles.lastItem}>
      {isFirst && <GroupHeading title={title} style={styles.heading} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row {...rowProps} />
      </CardSegment>
    </ContentColumn>
  );
}

export default memo(UpcomingListItem);

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  lastItem: { paddingBottom: SPACING.sm },
});
