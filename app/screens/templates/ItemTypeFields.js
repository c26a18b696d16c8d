import ChipGroup from "../../../components/ChipGroup";
import { bindValueField } from "../../../components/formBindings";
import { ITEM_CATEGORY_LABELS, ITEM_KIND_LABELS } from "../../../constants/labels";
import { toOptions } from "../../../domain/forms";

const KIND_OPTIONS = toOptions(ITEM_KIND_LABELS);
const CATEGORY_OPTIONS = toOptions(ITEM_CATEGORY_LABELS);

export default function ItemTypeFields({ form }) {
  return (
    <>
      <ChipGroup label="Kind" options={KIND_OPTIONS} {...bindValueField(form, "kind")} />
      <ChipGroup label="Category" options={CATEGORY_OPTIONS} {...bindValueField(form, "category")} />
    </>
  );
}
