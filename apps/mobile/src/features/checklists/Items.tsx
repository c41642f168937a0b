import type { ChecklistStep, ShownChecklist } from "@watch/client-core/features/checklists/writes";
import type { ChecklistItemId } from "@watch/shared/contracts/ids";
import { type ChecklistItem, itemText } from "@watch/shared/contracts/checklists";
import { t } from "@watch/shared/i18n/translate";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { announce } from "@/device/accessibility/announce";
import { IconButton } from "@/ui/Button";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { TextSheet } from "@/ui/TextSheet";
import { toastError } from "@/ui/toast";
import { CheckRow } from "@/ui/ToggleRows";
import { useCramped } from "@/ui/use-cramped";
import { DraggableRows } from "./DraggableRows";
import { SwipeToDelete } from "./SwipeToDelete";
import { withoutItem } from "@watch/shared/rules/checklist-items";

type ItemsProps = { list: ShownChecklist; take: (step: ChecklistStep) => Promise<void> };

export function Items({ list, take }: ItemsProps): ReactNode {
  const [menuId, setMenuId] = useState<ChecklistItemId>();
  const [rewording, setRewording] = useState<ChecklistItem>();
  const chosen = list.items.find(({ id }) => id === menuId);
  const cramped = useCramped();
  const act = (step: ChecklistStep): void => void take(step).catch(toastError);

  function move(item: ChecklistItem, position: number): void {
    // Others may add or delete items before this arrives, so a number alone would not do.
    const afterId = withoutItem(list.items, item.id)[position - 1]?.id ?? null;
    act({ action: "changeItem", item, change: { afterId, position } });
    announce(
      t("{text} is now number {number} of {total}.", {
        text: item.text,
        number: position + 1,
        total: list.items.length,
      }),
    );
  }

  function moves(item: ChecklistItem): SheetAction[] {
    return [
      { label: t("Move up"), icon: ArrowUp, position: item.position - 1 },
      { label: t("Move down"), icon: ArrowDown, position: item.position + 1 },
    ]
      .filter(({ position }) => position in list.items)
      .map(({ position, ...action }) => ({ ...action, onPress: () => move(item, position) }));
  }

  function cells(item: ChecklistItem): ReactNode {
    return (
      <>
        <Stack grow>
          <CheckRow
            checked={item.done}
            detail={list.pendingItemIds?.includes(item.id) ? t("Pending") : undefined}
            onChange={(done) => act({ action: "changeItem", item, change: { done } })}
            title={item.text}
            tone={item.done ? "muted" : undefined}
          />
        </Stack>
        <IconButton
          icon={Ellipsis}
          label={t("Move, edit or delete {text}", { text: item.text })}
          onPress={() => setMenuId(item.id)}
          tone="muted"
        />
      </>
    );
  }

  return (
    <>
      {/* Very large text leaves no room for a handle or a swipe. The menu does the same. */}
      {cramped ? (
        list.items.map((item) => (
          <Row gap="none" key={item.id}>
            {cells(item)}
          </Row>
        ))
      ) : (
        <DraggableRows
          items={list.items}
          onMove={move}
          renderItem={(item) => (
            <SwipeToDelete name={item.text} onDelete={() => act({ action: "eraseItem", item })}>
              {cells(item)}
            </SwipeToDelete>
          )}
        />
      )}
      {chosen && (
        <Sheet
          actions={[
            ...moves(chosen),
            { label: t("Edit"), icon: Pencil, onPress: () => setRewording(chosen) },
            {
              label: t("Delete"),
              icon: Trash,
              destructive: true,
              onPress: () => act({ action: "eraseItem", item: chosen }),
            },
          ]}
          onClose={() => setMenuId(undefined)}
          title={chosen.text}
        />
      )}
      {rewording && (
        <TextSheet
          field={{ label: t("Item"), autoFocus: true }}
          initial={rewording.text}

          onClose={() => setRewording(undefined)}
          onSave={(text) => take({ action: "changeItem", item: rewording, change: { text } })}
          schema={itemText}
          submitLabel={t("Save")}
          title={t("Edit item")}
        />
      )}
    </>
  );
}
