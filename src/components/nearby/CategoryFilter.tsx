import { CATEGORY_DETAILS } from "./categoryDetails";
import { CATEGORIES, type Category } from "../../../domain/nearby/poi";
import { SegmentedControl } from "../common/SegmentedControl";

export type CategoryProps = { category: Category; onCategoryChange(category: Category): void };

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_DETAILS[value].label }));

export function CategoryFilter({ category, onCategoryChange }: CategoryProps) {
  return (
    <SegmentedControl
      label="Kind of place"
      options={OPTIONS}
      value={category}
      onChange={onCategoryChange}
    />
  );
}
