import { createNotFoundError } from "../domain/errors";
import { pickChangedValues } from "../domain/forms";
import { createDraftCopy, createDraftItem } from "../domain/templates/templateDraft";
import { normalizeLine } from "../domain/text";

function toTemplateFields({ name, pathType, rating }) {
  return { name: normalizeLine(name), pathType, rating };
}

const listIds = (items) => items.map(({ id }) => id);

/**
 * Returns a Map of the order to save by item id. A draft that moved no item keeps the stored sequence and changes as
 * few orders as it can, so that it does not undo a move made on another device.
 */
function assignOrders(storedItems, initialItems, items) {
  const itemIds = new Set(listIds(items));
  const initialIds = new Set(listIds(initialItems));
  const keptIds = [...itemIds].filter((id) => initialIds.has(id));
  const hasMovedItem = [...initialIds].filter((id) => itemIds.has(id)).some((id, index) => id !== keptIds[index]);
  if (hasMovedItem) return new Map(items.map(({ id }, index) => [id, index]));

  // Each added item goes before the stored item that follows it in the draft, or else at the end.
  const storedIds = new Set(listIds(storedItems));
  const addedItemsByNextId = new Map();
  const addedItems = [];
  for (const item of items) {
    if (storedIds.has(item.id)) addedItemsByNextId.set(item.id, addedItems.splice(0));
    else addedItems.push({ id: item.id, order: 0 });
  }
  const sequence = [
    ...storedItems.flatMap((item) => [...(addedItemsByNextId.get(item.id) ?? []), item]),
    ...addedItems,
  ];

  const ordersById = new Map();
  let order = -1;
  for (const item of sequence) {
    order = Math.max(item.order, order + 1);
    ordersById.set(item.id, order);
  }
  return ordersById;
}

/** Writes only what differs between initialItems and items, so another device's edits to template are kept. */
function saveItems(transaction, template, initialItems, items) {
  const initialItemsById = new Map(initialItems.map((item) => [item.id, item]));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const ordersById = assignOrders(template.items, initialItems, items);

  for (const storedItem of template.items) {
    const initialItem = initialItemsById.get(storedItem.id);
    const item = itemsById.get(storedItem.id);
    if (initialItem && !item) {
      transaction.update("templateItem", storedItem, { deleted: true });
      continue;
    }
    const changes = initialItem && item !== initialItem ? pickChangedValues(initialItem, item) : {};
    const order = ordersById.get(storedItem.id) ?? storedItem.order;
    if (order !== storedItem.order) changes.order = order;
    if (Object.keys(changes).length > 0) transaction.update("templateItem", storedItem, changes);
  }
  for (const item of items.filter(({ id }) => !initialItemsById.has(id))) {
    transaction.create("templateItem", { ...item, templateId: template.id, order: ordersById.get(item.id) });
  }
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
        if (!template) throw createNotFoundError("template", templateId);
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
