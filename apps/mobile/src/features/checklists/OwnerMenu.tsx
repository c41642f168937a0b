import type { ChecklistStep } from "@watch/client-core/features/checklists/writes";
import { type Checklist, checklistTitle } from "@watch/shared/contracts/checklists";
import { t } from "@watch/shared/i18n/translate";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { IconButton } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { Sheet } from "@/ui/Sheet";
import { Row } from "@/ui/Stack";
import { TextSheet } from "@/ui/TextSheet";
import { toastError } from "@/ui/toast";
import { SharedPeopleSheet } from "@/widgets/SharedPeopleField";

type OwnerMenuProps = { list: Checklist; take: (step: ChecklistStep) => Promise<void>; onErased: () => void };

export function OwnerMenu({ list, take, onErased }: OwnerMenuProps): ReactNode {
  const confirm = useConfirm();
  const [menuOpen, setMenuOpen] = useState(false);
  const [editing, setEditing] = useState<"title" | "people">();

  async function erase(): Promise<void> {
    const message = t("Its items go too, also for anyone it is shared with.");
    if (
      await confirm({
        title: t("Delete “{title}”?", { title: list.title }),
        message,
        confirmLabel: t("Delete checklist"),
        destructive: true,
      })
    ) {
      await take({ action: "erase" }).then(onErased, toastError);
    }
  }

  return (
    <Row gap="none">
      <IconButton icon={UserPlus} label={t("Share this checklist")} onPress={() => setEditing("people")} />
      <IconButton
        icon={Ellipsis}
        label={t("Rename or delete this checklist")}
        onPress={() => setMenuOpen(true)}
      />
      <Sheet
        actions={[
          { label: t("Rename"), icon: Pencil, onPress: () => setEditing("title") },
          { label: t("Delete"), icon: Trash, destructive: true, onPress: () => void erase() },
        ]}
        onClose={() => setMenuOpen(false)}
        open={menuOpen}
        title={list.title}
      />
      {editing === "title" && (
        <TextSheet
          field={{ label: t("Title"), autoFocus: true }}
          initial={list.title}

          onClose={() => setEditing(undefined)}
          onSave={(title) => take({ action: "rename", title })}
          schema={checklistTitle}
          submitLabel={t("Save")}
          title={t("Rename checklist")}
        />
      )}
      {editing === "people" && (
        <SharedPeopleSheet
          onChange={(people) => void take({ action: "share", people }).catch(toastError)}
          onClose={() => setEditing(undefined)}
          value={list.sharedPeople}
        />
      )}
    </Row>
  );
}
