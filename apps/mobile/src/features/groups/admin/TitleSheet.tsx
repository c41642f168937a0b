import { useChangeMember } from "@watch/client-core/features/groups/admin-queries";
import { coordinatorTitle, type RosterEntry } from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { TextSheet } from "@/ui/TextSheet";

type TitleSheetProps = { groupId: GroupId; entry: RosterEntry; onClose: () => void };

export function TitleSheet({ groupId, entry, onClose }: TitleSheetProps): ReactNode {
  const change = useChangeMember();
  const params = { id: groupId, userId: entry.userId };
  return (
    <TextSheet
      field={{
        label: t("Title", undefined, "of a coordinator"),
        hint: t("Such as Chair or Secretary. Members see it beside the name."),
        autoFocus: true,
      }}
      initial={entry.title ?? ""}
      onClose={onClose}
      onSave={(title) => change.mutateAsync({ params, body: { title } })}
      schema={coordinatorTitle}
      submitLabel={t("Save")}
      title={entry.displayName}
    />
  );
}
