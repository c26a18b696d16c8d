import useToday from "../../../context/useToday";
import { listSoloSummaries } from "../../../domain/status/soloSummary";
import SoloCard from "./SoloCard";

/** One card for each make and model in which the student has an open or expired solo endorsement. */
export default function SoloCards({ studentRecords }) {
  const today = useToday();
  return listSoloSummaries(studentRecords, today).map((summary) => (
    <SoloCard key={summary.endorsement.id} student={studentRecords.student} summary={summary} />
  ));
}
