import { useChangeGroup } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { type Question, useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { toast, toastError } from "@/ui/toast";

function archiveQuestion({ name, archived }: Group): Question {
  return archived
    ? {
        title: t("Unarchive {name}?", { name }),
        message: t("It will carry alerts again, and its members will be told."),
        confirmLabel: t("Unarchive"),
      }
    : {
        title: t("Archive {name}?", { name }),
        message: t(
          "It will carry no more alerts: nobody can call for help through it. Its members will be told, and can still read it. You can unarchive it later.",
        ),
        confirmLabel: t("Archive", {}, "verb"),
        destructive: true,
      };
}

export function ArchiveRow({ group }: { group: Group }): ReactNode {
  const confirm = useConfirm();
  const change = useChangeGroup();
  const { id, archived } = group;

  async function toggle(): Promise<void> {
    if (!(await confirm(archiveQuestion(group)))) return;
    await change.mutateAsync({ params: { id }, body: { archived: !archived } });
    toast(archived ? t("The group is open again") : t("The group is archived"));
  }

  return (
    <ListRow
      icon={archived ? ArchiveRestore : Archive}
      onPress={() => void toggle().catch(toastError)}
      title={archived ? t("Unarchive group") : t("Archive group")}
      tone={archived ? "blue" : "danger"}
    />
  );
}
