import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import CardList from "../../../components/CardList";
import GroupHeading from "../../../components/GroupHeading";
import MessageView from "../../../components/MessageView";
import useToday from "../../../context/useToday";
import { groupEndorsements } from "../../../domain/endorsements/groupEndorsements";
import SoloCards from "../expiry/SoloCards";
import useExpiryActions from "../expiry/useExpiryActions";
import SectionScrollView from "../studentDetail/SectionScrollView";
import EndorsementRow from "./EndorsementRow";

export default function EndorsementsSection({ studentRecords }) {
  const navigation = useNavigation();
  const today = useToday();
  const { listOptions, sheet } = useExpiryActions();
  const { id: studentId, firstName } = studentRecords.student;
  const groups = groupEndorsements(studentRecords, today);
  const openPicker = () => navigation.navigate("EndorsementPicker", { studentId });

  return (
    <SectionScrollView bottomAction={{ label: "Issue", icon: "ribbon-outline", onPress: openPicker }}>
      <SoloCards studentRecords={studentRecords} />
      {groups.length === 0 && (
        <MessageView
          icon="ribbon-outline"
          title="No endorsements yet"
          message={`Issue one to ${firstName}, or record one that another instructor signed. Shirttail tracks the dates.`}
        />
      )}
      {groups.map(({ title, rows }) => (
        <Fragment key={title}>
          <GroupHeading title={title} />
          <CardList>
            {rows.map(({ endorsement, status }) => (
              <EndorsementRow
                key={endorsement.id}
                endorsement={endorsement}
                status={status}
                today={today}
                options={listOptions("endorsement", endorsement, status)}
                onPress={() =>
                  navigation.navigate("EndorsementDetail", { studentId, endorsementIds: [endorsement.id] })
                }
              />
            ))}
          </CardList>
        </Fragment>
      ))}
      {sheet}
    </SectionScrollView>
  );
}
