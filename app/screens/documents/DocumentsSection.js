import { useState } from "react";
import GroupHeading from "../../../components/GroupHeading";
import MessageView from "../../../components/MessageView";
import useToday from "../../../context/useToday";
import { groupDocuments } from "../../../domain/documents/documentGroups";
import { getDocumentStatuses } from "../../../domain/status/documentStatus";
import PhotoGrid from "../photos/PhotoGrid";
import SectionScrollView from "../studentDetail/SectionScrollView";
import DocumentCard from "./DocumentCard";
import DocumentSheet from "./DocumentSheet";

export default function DocumentsSection({ studentRecords }) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { student, documents } = studentRecords;
  const statuses = getDocumentStatuses(studentRecords, today);
  const { activeDocuments, earlierDocuments } = groupDocuments(documents, statuses);

  function renderCard(document) {
    return <DocumentCard key={document.id} document={document} status={statuses.get(document.id)} today={today} />;
  }

  return (
    <SectionScrollView
      bottomAction={{ label: "Add document", icon: "camera-outline", onPress: () => setIsSheetOpen(true) }}
    >
      {documents.length === 0 && (
        <MessageView
          icon="documents-outline"
          title="No documents yet"
          message="Photograph the medical, the student certificate or a logbook page. Add a date to be reminded before it expires."
        />
      )}
      {activeDocuments.length > 0 && <PhotoGrid>{activeDocuments.map(renderCard)}</PhotoGrid>}
      {earlierDocuments.length > 0 && (
        <>
          <GroupHeading title="History" />
          <PhotoGrid>{earlierDocuments.map(renderCard)}</PhotoGrid>
        </>
      )}
      {isSheetOpen && <DocumentSheet studentId={student.id} onClose={() => setIsSheetOpen(false)} />}
    </SectionScrollView>
  );
}
