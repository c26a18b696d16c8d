import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import Banner from "../../../components/Banner";
import GroupHeading from "../../../components/GroupHeading";
import MessageView from "../../../components/MessageView";
import { useTemplate } from "../../../context/useRecords";
import { findNeededStageCheck } from "../../../domain/checklist/stageGates";
import { compareEventsByTime } from "../../../domain/events/events";
import SectionScrollView from "../studentDetail/SectionScrollView";
import EventCard from "./EventCard";

export default function EventsSection({ studentRecords }) {
  const { student } = studentRecords;
  const navigation = useNavigation();
  const neededStageCheck = findNeededStageCheck(studentRecords, useTemplate(student.templateId));
  const openEditor = (params) => navigation.navigate("EventEditor", { studentId: student.id, ...params });

  const events = [...studentRecords.events].sort(compareEventsByTime);
  const groups = [
    { title: "Scheduled", events: events.filter((event) => event.result === "pending") },
    { title: "Results", events: events.filter((event) => event.result !== "pending").reverse() },
  ].filter((group) => group.events.length > 0);

  return (
    <SectionScrollView bottomAction={{ label: "Add event", icon: "add", onPress: openEditor }}>
      {neededStageCheck && neededStageCheck.latestEvent?.result !== "pending" && (
        <Banner
          icon="flag"
          message={`Stage ${neededStageCheck.stage} check is not scheduled`}
          action={{
            label: "Schedule",
            onPress: () =>
              openEditor({ initialValues: { type: "stageCheck", gateItemId: neededStageCheck.gateItem.id } }),
          }}
        />
      )}
      {groups.length === 0 && (
        <MessageView
          icon="calendar-outline"
          title="No events yet"
          message="Schedule a stage check, knowledge test or checkride, or log a past one."
        />
      )}
      {groups.map((group) => (
        <Fragment key={group.title}>
          <GroupHeading title={group.title} />
          {group.events.map((event) => (
            <EventCard
              key={event.id}
              studentRecords={studentRecords}
              event={event}
              onPress={() => openEditor({ eventId: event.id })}
            />
          ))}
        </Fragment>
      ))}
    </SectionScrollView>
  );
}
