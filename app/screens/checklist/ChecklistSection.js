import { useState } from "react";
import { useTemplate } from "../../../context/useRecords";
import ChecklistList from "./ChecklistList";
import ItemSheet from "./ItemSheet";

export default function ChecklistSection({ studentRecords }) {
  const template = useTemplate(studentRecords.student.templateId);
  const [editedItem, setEditedItem] = useState(null);
  return (
    <>
      <ChecklistList
        key={template?.id}
        studentRecords={studentRecords}
        template={template}
        onEditItem={setEditedItem}
      />
      {editedItem && (
        <ItemSheet
          studentRecords={studentRecords}
          template={template}
          item={editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
