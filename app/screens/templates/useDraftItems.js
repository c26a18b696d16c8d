import { useMemo, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { findItemCountError, insertItem, moveItem, removeItem } from "../../../domain/templates/templateDraft";
import { formatCount } from "../../../domain/text";

/**
 * Holds the editor's items outside Formik, which clones its initial values on every render.
 * Returns { items, actions }. The identity of actions never changes, so unchanged rows do not re-render.
 */
export default function useDraftItems(initialItems) {
  const { templates } = useServices();
  const { showMenu, showSnackbar } = useFeedback();
  const [items, setItemsState] = useState(initialItems);
  const itemsRef = useRef(initialItems);

  const actions = useMemo(() => {
    const findIndex = (item) => itemsRef.current.findIndex(({ id }) => id === item.id);

    function setItems(nextItems) {
      itemsRef.current = nextItems;
      setItemsState(nextItems);
    }

    /** Returns whether one more item fits, and tells the user when it does not. */
    function checkCapacity() {
      const message = findItemCountError(itemsRef.current.length + 1);
      if (message) showSnackbar({ message });
      return !message;
    }

    function saveItem(item) {
      const index = findIndex(item);
      if (index === -1) setItems([...itemsRef.current, item]);
      else setItems(itemsRef.current.map((other) => (other.id === item.id ? item : other)));
    }

    function addPastedItems(itemValues) {
      setItems([...itemsRef.current, ...itemValues.map(templates.createDraftItem)]);
      showSnackbar({ message: `Added ${formatCount(itemValues.length, "item")}` });
    }

    function moveItemBy(item, offset) {
      setItems(moveItem(itemsRef.current, item.id, offset));
      AccessibilityInfo.announceForAccessibility(`Now item ${findIndex(item) + 1} of ${itemsRef.current.length}`);
    }

    function duplicateItem(item) {
      if (checkCapacity()) setItems(insertItem(itemsRef.current, findIndex(item) + 1, templates.createDraftItem(item)));
    }

    function removeItemWithUndo(item) {
      const index = findIndex(item);
      setItems(removeItem(itemsRef.current, item.id));
      const undoRemoval = () => setItems(insertItem(removeItem(itemsRef.current, item.id), index, item));
      showSnackbar({ message: "Item removed", action: { label: "Undo", onPress: undoRemoval } });
    }

    function openItemMenu(item) {
      const index = findIndex(item);
      const isLast = index === itemsRef.current.length - 1;
      const options = [
        index > 0 && { label: "Move up", icon: "arrow-up", onPress: () => moveItemBy(item, -1) },
        !isLast && { label: "Move down", icon: "arrow-down", onPress: () => moveItemBy(item, 1) },
        { label: "Duplicate item", icon: "copy-outline", onPress: () => duplicateItem(item) },
        { label: "Remove item", icon: "trash-outline", isDestructive: true, onPress: () => removeItemWithUndo(item) },
      ];
      showMenu({ title: item.title, options: options.filter(Boolean) });
    }

    return { setItems, checkCapacity, saveItem, addPastedItems, moveItemBy, removeItemWithUndo, openItemMenu };
  }, [showMenu, showSnackbar, templates]);

  return { items, actions };
}
