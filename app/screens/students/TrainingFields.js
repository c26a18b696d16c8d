import { useState } from "react";
import Card from "../../../components/Card";
import ChipGroup from "../../../components/ChipGroup";
import FieldFrame from "../../../components/FieldFrame";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { TRAINING_PATH_LABELS } from "../../../constants/labels";
import { useServices } from "../../../context/ServicesContext";
import { useTemplate } from "../../../context/useRecords";
import { toOptions } from "../../../domain/forms";
import { formatCount, joinDetails } from "../../../domain/text";
import TemplatePickerSheet from "../templates/TemplatePickerSheet";

const PATH_OPTIONS = toOptions(TRAINING_PATH_LABELS);

/** Only a new student's checklist is chosen here. Student Detail reassigns one, and confirms what carries over. */
export default function TrainingFields({ form, isNewStudent }) {
  const { students } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { trainingPath, templateId } = form.values;
  const template = useTemplate(templateId);
  const title = template?.name ?? "No template";
  const subtitle = joinDetails(
    template ? formatCount(template.items.length, "item") : "You can assign one later",
    templateId === students.getLastUsedTemplateId() && "last used",
  );

  function changePath(nextPath) {
    if (nextPath === trainingPath) return;
    const keepsTemplate = !isNewStudent || template?.pathType === nextPath;
    const nextTemplateId = keepsTemplate ? templateId : students.findTemplateIdForPath(nextPath);
    form.setValues({ ...form.values, trainingPath: nextPath, templateId: nextTemplateId });
  }

  function selectTemplate(nextTemplateId) {
    form.setFieldValue("templateId", nextTemplateId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ChipGroup label="Training path" options={PATH_OPTIONS} value={trainingPath} onChange={changePath} />
      {isNewStudent && (
        <FieldFrame label="Checklist">
          <Card isPadded={false}>
            <ListRow
              aria-label={`Checklist, ${title}, ${subtitle}`}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon="clipboard-outline" tone={template ? "primary" : "neutral"} />}
              onPress={() => setIsPickerOpen(true)}
            />
          </Card>
        </FieldFrame>
      )}
      {isPickerOpen && (
        <TemplatePickerSheet
          selectedTemplateId={templateId}
          onSelect={selectTemplate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
