import { queueChecklistStep, useChecklists } from "@watch/client-core/features/checklists/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type Checklist, checklistTitle } from "@watch/shared/contracts/checklists";
import { t } from "@watch/shared/i18n/translate";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { Chip } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { EmptyState, Loaded } from "@/ui/States";
import { TextSheet } from "@/ui/TextSheet";
import type { ScreenProps } from "@/navigation/routes";
import { progressWords, sharingWords } from "./checklist-words";
import { FailedChanges } from "./FailedChanges";

export function ChecklistsScreen({ navigation }: ScreenProps<"Checklists">): ReactNode {
  const account = useAccount();
  const { query, lists } = useChecklists();
  const [naming, setNaming] = useState(false);

  async function create(title: string): Promise<void> {
    const list: Checklist = {
      id: account.newId("checklist"),
      title,
      ownerId: account.userId,
      ownerName: "",
      items: [],
      sharedUserIds: [],
      sharedPeople: [],
      updatedAt: account.serverNow().toISOString(),
    };
    await queueChecklistStep(account, list, { action: "create", list });
    navigation.navigate("Checklist", { checklistId: list.id });
  }

  return (
    <Screen footer={<Button icon={Plus} label={t("New checklist")} onPress={() => setNaming(true)} />}>
      <FailedChanges />
      {lists.length > 0 && (
        <RowCard>
          {lists.map((list) => (
            <ListRow
              chevron={!list.erasing}
              icon={ListChecks}
              key={list.id}
              onPress={
                list.erasing ? undefined : () => navigation.navigate("Checklist", { checklistId: list.id })
              }
              subtitle={`${progressWords(list)} · ${sharingWords(list, account.userId)}`}
              subtitleLines={2}
              title={list.title}
            >
              {list.pending && (
                <Chip kind="pinned" label={list.erasing ? t("Deletion pending") : t("Pending")} />
              )}
            </ListRow>
          ))}
        </RowCard>
      )}
      <Loaded query={query}>
        {() =>
          lists.length === 0 && (
            <EmptyState
              hint={t("Make one for locking up before a trip, or share one for cleaning day.")}
              icon={ListChecks}
              title={t("No checklists yet")}
            />
          )
        }
      </Loaded>
      {naming && (
        <TextSheet
          field={{ label: t("Title"), autoFocus: true }}

          onClose={() => setNaming(false)}
          onSave={create}
          schema={checklistTitle}
          submitLabel={t("Create")}
          title={t("New checklist")}
        />
      )}
    </Screen>
  );
}
