import { AppError } from "../domain/errors";
import { pickChangedValues } from "../domain/forms";
import { createDraftCopy, createDraftItem } from "../domain/templates/templateDraft";
import { normalizeLine } from "../domain/text";

function toTemplateFields({ name, pathType, rating }) {
  return { name: normalizeLine(name), pathType, rating };
}

/** Writes only what differs between initialItems and items, so another device's edits to template are kept. */
function saveItems(transaction, template, initialItems, items) {
  const initialItemsById = new Map(initialItems.map((item) => [item.id, item]));
  const storedItemsById = new Map(template.items.map((item) => [item.id, item]));
  const itemIds = new Set(items.map((item) => item.id));
  const isOrderChanged = items.some((item, index) => item.id !== initialItems[index]?.id);

  for (const storedItem of template.items) {
    const isRemoved = initialItemsById.has(storedItem.id) && !itemIds.has(storedItem.id);
    if (isRemoved) transaction.update("templateItem", storedItem, { deleted: true });
  }
  items.forEach((item, order) => {
    const initialItem = initialItemsById.get(item.id);
    const storedItem = storedItemsById.get(item.id);
    if (!initialItem) {
      transaction.create("templateItem", { ...item, templateId: template.id, order });
    } else if (storedItem) {
      const changes = item === initialItem ? {} : pickChangedValues(initialItem, item);
      if (isOrderChanged && storedItem.order !== order) changes.order = order;
      if (Object.keys(changes).length > 0) transaction.update("templateItem", storedItem, changes);
    }
  });
}

/** No method writes to a student: progress for an item that leaves a template stays, as earlier training. */
export function createTemplateService({ adapters, store }) {
  const createId = () => adapters.crypto.createId();

  return {
    createDraftItem: (values) => createDraftItem({ ...values, id: createId() }),
    createDraftCopy: (template) => createDraftCopy(template, store.listOwnTemplates(), createId),

    addTemplate(draft) {
      return store.edit((transaction) => {
        const template = transaction.create("template", { ...toTemplateFields(draft), version: 1 });
        saveItems(transaction, { ...template, items: [] }, [], draft.items);
        return template;
      });
    },

    /** Saves the differences between initialDraft and draft, and increments the version. */
    updateTemplate(templateId, initialDraft, draft) {
      return store.edit((transaction) => {
        const template = store.getTemplate(templateId);
        if (!template) throw new AppError("record/not-found", `Template ${templateId} does not exist or is deleted`);
        const changes = pickChangedValues(toTemplateFields(initialDraft), toTemplateFields(draft));
        saveItems(transaction, template, initialDraft.items, draft.items);
        return transaction.update("template", template, { ...changes, version: template.version + 1 });
      });
    },

    deleteTemplate(templateId) {
      return store.edit((transaction) => transaction.update("template", { id: templateId }, { deleted: true }));
    },
  };
}
