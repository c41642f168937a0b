import type { ChecklistStep } from "@watch/client-core/features/checklists/writes";
import { queueChecklistStep, useChecklists } from "@watch/client-core/features/checklists/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { sizes } from "@watch/shared/limits";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Chip } from "@/ui/Badge";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { EmptyState, Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import type { ScreenProps } from "@/navigation/routes";
import { AddItem } from "./AddItem";
import { progressWords } from "./checklist-words";
import { Items } from "./Items";
import { OwnerMenu } from "./OwnerMenu";
import { FailedChanges } from "./FailedChanges";
import { useDelayReason } from "@watch/client-core/platform/write-queue/delays";
import { t } from "@watch/shared/i18n/translate";
import { SharedWith } from "./SharedWith";

export function ChecklistScreen({ route, navigation }: ScreenProps<"Checklist">): ReactNode {
  const { checklistId } = route.params;
  const account = useAccount();
  const { query, lists } = useChecklists();
  const list = lists.find(({ id, erasing }) => id === checklistId && !erasing);
  const delay = useDelayReason(checklistId);
  const [additions, setAdditions] = useState(0);

  if (!list) {
    return (
      <Screen>
        <FailedChanges checklistId={checklistId} />
        <Loaded query={query}>
          {() => (
            <EmptyState
              hint={t("It has been deleted, or is no longer shared with you.")}
              title={t("This checklist is gone")}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const take = (step: ChecklistStep): Promise<void> => queueChecklistStep(account, list, step);
  function add(text: string): Promise<void> {
    setAdditions(additions + 1);
    return take({ action: "addItem", item: { id: account.newId("checklistItem"), text, done: false } });
  }

  return (
    <Screen
      additions={additions}
      footer={<AddItem isFull={list.items.length >= sizes.itemsPerChecklist} onAdd={add} />}
      margin="none"
    >
      <Stack gap="xs" padded style={styles.head}>
        <Row gap="none" wrap>
          <Text style={styles.title} variant="heading">
            {list.title}
          </Text>
          {list.ownerId === account.userId && (
            <OwnerMenu list={list} onErased={navigation.goBack} take={take} />
          )}
        </Row>
        <SharedWith list={list} />
        <Row>
          <Text tone="muted" variant="secondary">
            {progressWords(list)}
          </Text>
          {list.pending && <Chip kind="pinned" label={t("Pending")} />}
        </Row>
        {list.pending && delay && (
          <Text tone="muted" variant="secondary">
            {delay}
          </Text>
        )}
        <FailedChanges checklistId={checklistId} />
      </Stack>
      <Items list={list} take={take} />
      {list.items.length === 0 && (
        <EmptyState
          hint={t("Type the first one below, and press Add.")}
          icon={ListChecks}
          title={t("No items yet")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: space.md },
  title: { flexGrow: 1, flexBasis: "65%" },
});
