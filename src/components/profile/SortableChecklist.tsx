import { useState } from "react";
import Sortable, { type SortableGridProps } from "react-native-sortables";

import { ChecklistItemSheet } from "./ChecklistItemSheet";
import { ChecklistRow } from "./ChecklistRow";
import type { ChecklistItem } from "../../../domain/account/account";
import { moveItem } from "../../../domain/account/moveItem";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { useServices } from "../../store/ServicesContext";
import { spacing } from "../../theme/metrics";

type Props = {
  items: ChecklistItem[];
  scrollRef: SortableGridProps<ChecklistItem>["scrollableRef"];
  onChange(items: ChecklistItem[]): void;
};

export function SortableChecklist({ items, scrollRef, onChange }: Props) {
  const { haptics } = useServices();
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const [moveAnnouncement, setMoveAnnouncement] = useState<string>();
  useAnnouncement(moveAnnouncement);

  function handleMove(item: ChecklistItem, offset: number) {
    const movedItems = moveItem(items, item, offset);
    onChange(movedItems);
    setMoveAnnouncement(`${item.text}, ${movedItems.indexOf(item) + 1} of ${items.length}`);
  }

  function handleRename(text: string) {
    onChange(items.map((item) => (item === editedItem ? { ...item, text } : item)));
  }

  return (
    <>
      <Sortable.Grid
        customHandle
        data={items}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={0}
        scrollableRef={scrollRef}
        onOrderChange={() => haptics.playFeedback("selection")}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item }) => (
          <ChecklistRow
            text={item.text}
            onEdit={() => setEditedItem(item)}
            onMove={(offset) => handleMove(item, offset)}
            onRemove={() => onChange(items.filter((other) => other !== item))}
          />
        )}
      />
      {editedItem && (
        <ChecklistItemSheet
          text={editedItem.text}
          index={items.indexOf(editedItem)}
          itemCount={items.length}
          onMove={(offset) => handleMove(editedItem, offset)}
          onRename={handleRename}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
