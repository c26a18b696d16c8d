import { ITEM_CATEGORY_LABELS } from "../../constants/labels";
import { calculateCompletion } from "../checklist/completion";
import { listEarlierTraining } from "../checklist/earlierTraining";
import { indexItemProgress } from "../checklist/progress";
import { formatDate } from "../dates";
import { joinDetails } from "../text";
import { renderChip, renderNote } from "./page";
import { renderTable } from "./table";

function renderCompletion({ progress }) {
  if (!progress?.complete) return renderNote("Not yet");
  return renderChip({ tone: "success", label: progress.completedAt ? formatDate(progress.completedAt) : "Complete" });
}

const COLUMNS = [
  { title: "Item", widthPercent: 62, renderCell: ({ title, progress }) => [title, renderNote(progress?.note)] },
  { title: "Reference", widthPercent: 21, renderCell: ({ reference }) => renderNote(reference) },
  { title: "Completed", widthPercent: 17, renderCell: renderCompletion },
];

/** Renders a table for each category of template, which may be null. */
export function renderChecklist(studentRecords, template) {
  if (!template) return renderTable({ title: "Checklist", rows: [], emptyMessage: "No template assigned." });
  const progressByItemId = indexItemProgress(studentRecords.itemProgress);

  return Object.entries(ITEM_CATEGORY_LABELS).map(([category, label]) => {
    const items = template.items.filter((item) => item.category === category);
    if (items.length === 0) return null;
    const { completedItemCount } = calculateCompletion(studentRecords, { items });
    return renderTable({
      title: joinDetails("Checklist", label),
      detail: `${completedItemCount} of ${items.length} complete`,
      columns: COLUMNS,
      rows: items.map(({ id, title, reference }) => ({ title, reference, progress: progressByItemId.get(id) })),
    });
  });
}

export function renderEarlierTraining(studentRecords, template) {
  const rows = listEarlierTraining(studentRecords, template).map((progress) => ({
    title: progress.titleSnapshot,
    reference: progress.referenceSnapshot,
    progress,
  }));
  return rows.length > 0 && renderTable({ title: "Earlier training", columns: COLUMNS, rows });
}
