import { useState } from "react";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { useStudentRecords } from "../../../context/useRecords";
import { findEndorsement, isOwnAndNotVoid } from "../../../domain/endorsements/history";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import SignedCopies from "../photos/SignedCopies";
import IssuedCard from "./IssuedCard";
import SavePdfButton from "./SavePdfButton";
import StatusCard from "./StatusCard";
import VoidSheet from "./VoidSheet";

function IssuedEndorsement({ endorsement, studentRecords, isInBundle }) {
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const getSpokenLabel = (label) => (isInBundle ? `${label}, ${endorsement.title}` : label);

  return (
    <>
      <IssuedCard endorsement={endorsement} />
      <StatusCard endorsement={endorsement} studentRecords={studentRecords} />
      <SavePdfButton
        endorsements={[endorsement]}
        variant={isInBundle ? "tinted" : "primary"}
        aria-label={getSpokenLabel("Save PDF")}
      />
      <SignedCopies endorsement={endorsement} />
      {!endorsement.voidedAt && (
        <Button
          label="Void"
          aria-label={getSpokenLabel("Void")}
          variant="destructiveText"
          onPress={() => setIsVoidSheetOpen(true)}
        />
      )}
      {isVoidSheetOpen && (
        <VoidSheet
          endorsement={endorsement}
          studentRecords={studentRecords}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Shows one issued endorsement, or all those of a bundle that was just issued. */
export default function EndorsementDetailScreen({ route }) {
  const { studentId, endorsementIds } = route.params;
  const studentRecords = useStudentRecords(studentId);
  if (!studentRecords) return <DeletedRecordScreen />;
  const endorsements = endorsementIds.flatMap((id) => findEndorsement(studentRecords, id) ?? []);
  if (endorsements.length === 0) return <DeletedRecordScreen recordName="endorsement" />;

  const isBundle = endorsements.length > 1;
  const needsLogbookSignature = endorsements.some(isOwnAndNotVoid);

  return (
    <Screen title={isBundle ? `${endorsements.length} Endorsements` : "Endorsement"}>
      <PageScrollView footer={isBundle && <SavePdfButton label="Save all as one PDF" endorsements={endorsements} />}>
        {endorsements.map((endorsement) => (
          <IssuedEndorsement
            key={endorsement.id}
            endorsement={endorsement}
            studentRecords={studentRecords}
            isInBundle={isBundle}
          />
        ))}
        {needsLogbookSignature && (
          <AppText variant="detail" color="textSecondary" isCentered>
            Sign {isBundle ? "these" : "this"} in {studentRecords.student.firstName}’s logbook too.
          </AppText>
        )}
      </PageScrollView>
    </Screen>
  );
}
