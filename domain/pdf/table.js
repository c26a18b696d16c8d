import { splitIntoBatches } from "../collections";
import { markup } from "./markup";
import { renderHeading } from "./page";

/** About a third of a page of short rows, which limits the gap that an unbreakable group leaves. */
const DEFAULT_ROWS_PER_GROUP = 10;

function renderRow(columns, row) {
  const cells = columns.map(
    ({ widthPercent, renderCell }) => markup`<td style="width:${widthPercent}%">${renderCell(row)}</td>`,
  );
  return markup`<tr>${cells}</tr>`;
}

/**
 * Renders a heading and a table. columns is [{ title, widthPercent, renderCell(row) }].
 *
 * Chromium, which prints on Android, repeats <thead> on each page. WebKit, which prints on iOS, does not. So the rows
 * are split into groups with a copy of the header each, which the style sheet shows and keeps unbroken on iOS only.
 * The first group also holds a copy of the heading, because WebKit ignores break-after: avoid.
 */
export function renderTable({ title, detail, columns, rows, emptyMessage, rowsPerGroup = DEFAULT_ROWS_PER_GROUP }) {
  if (rows.length === 0) return markup`<section>${renderHeading(title)}<p class="empty">${emptyMessage}</p></section>`;

  const heading = renderHeading(title, detail);
  const headerCells = columns.map((column) => markup`<th style="width:${column.widthPercent}%">${column.title}</th>`);
  const groups = splitIntoBatches(rows, rowsPerGroup).map((groupRows, groupIndex) => {
    const bodyRows = groupRows.map((row) => renderRow(columns, row));
    const headingRow = groupIndex === 0 && markup`<tr class="group-header"><td>${heading}</td></tr>`;
    return markup`<tbody>${headingRow}<tr class="group-header">${headerCells}</tr>${bodyRows}</tbody>`;
  });
  return markup`<div class="table-heading">${heading}</div><table><thead><tr>${headerCells}</tr></thead>${groups}</table>`;
}
