import { memo, useSyncExternalStore } from "react";
import SkyHeader from "../../../components/SkyHeader";
import { useServices } from "../../../context/ServicesContext";
import { useInstructor } from "../../../context/useRecords";
import { cleanName } from "../../../domain/students/cleanName";
import { splitName } from "../../../domain/students/splitName";

function getGreeting(now) {
  if (now.getHours() < 12) return "Good morning";
  return now.getHours() < 17 ? "Good afternoon" : "Good evening";
}

function GreetingHeader({ hasStudents }) {
  const { calendar } = useServices();
  const greeting = useSyncExternalStore(calendar.subscribe, () => getGreeting(calendar.getNow()));
  const { firstName } = splitName(cleanName(useInstructor().name));

  if (firstName) return <SkyHeader greeting={`${greeting},`} title={firstName} />;
  if (hasStudents) return <SkyHeader greeting={greeting} title="Your students" />;
  return <SkyHeader greeting="Welcome to" title="Shirttail" />;
}

export default memo(GreetingHeader);
