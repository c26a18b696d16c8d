import { BUILT_IN_TEMPLATES_BY_ID } from "../../constants/templates";

export function getItems(templateId) {
  return BUILT_IN_TEMPLATES_BY_ID[templateId].items;
}

export function getItemsBefore(templateId, slug) {
  const items = getItems(templateId);
  const index = items.findIndex((item) => item.id === `${templateId}-${slug}`);
  if (index === -1) throw new Error(`Template ${templateId} has no item with slug ${slug}`);
  return items.slice(0, index);
}
