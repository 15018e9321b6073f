import { moveItem } from "./moveItem";

it.each([
  ["b", -1, "bac"],
  ["b", 1, "acb"],
  ["a", -1, "abc"],
  ["c", 1, "abc"],
])("moves %s by %d to give %s", (item, offset, expected) => {
  expect(moveItem(["a", "b", "c"], item, offset).join("")).toBe(expected);
});
