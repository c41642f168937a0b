import { useSession } from "@watch/client-core/platform/session/hooks";
import { useNavigation } from "@react-navigation/native";
import { errorMessage, isApiError } from "@watch/client-core/platform/http/errors";
import { useApiMutation } from "@watch/client-core/platform/query/mutations";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { accountApi } from "@watch/shared/contracts/accounts";
import type { GroupId } from "@watch/shared/contracts/ids";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Card, RowCard } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";

const backupWords = {
  embedded:
    "This server keeps a week of daily backups, so your details are gone from those after seven days.",
  postgres: "Whoever runs this server may keep backups. Ask them for how long.",
  memory: "This server keeps no backups.",
};

export function DeleteAccountScreen(): ReactNode {
  const confirm = useConfirm();
  const session = useSession();
  const database = useServerFacts()?.database ?? "embedded";
  const erase = useApiMutation(accountApi.erase, () => {
    toast("Your account is deleted.");
    return session.signOut();
  });
  const toHandOver = isApiError(erase.error, 409) ? erase.error.problem.groupIds : undefined;

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: "Delete your account?",
      message: "This cannot be undone.",
      confirmLabel: "Delete for good",
      destructive: true,
      mustType: "delete",
    });
    if (confirmed) erase.mutate({});
  }

  return (
    <Screen
      footer={
        <>
          {erase.error && <Callout kind="danger" message={errorMessage(erase.error)} />}
          <Button
            busy={erase.isPending}
            kind="danger"
            label="Delete my account"
            onPress={() => void askToDelete()}
          />
        </>
      }
      margin="settings"
    >
      {toHandOver && <GroupsToHandOver groupIds={toHandOver} />}
      <Card kind="danger">
        <Text tone="danger" variant="subheading">
          What is erased
        </Text>
        <Text variant="message">
          Your profile, photo, e-mail and home addresses, memberships, events, checklists, alarm notices and
          the positions in your alerts.
        </Text>
        <Text variant="message">
          Alerts stop reaching you. An active alert of yours ends, with nobody confirming that you are safe.
        </Text>
      </Card>
      <Stack gap="sm">
        <Text variant="subheading">What stays</Text>
        <Text variant="message">
          Your reports, comments and messages stay, with “Former member” in place of your name.
        </Text>
        <Text variant="message">{backupWords[database]}</Text>
      </Stack>
    </Screen>
  );
}

function GroupsToHandOver({ groupIds }: { groupIds: GroupId[] }): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups().data?.items.filter(
    ({ id, role }) => role === "coordinator" && groupIds.includes(id),
  );
  return (
    <RowCard label="Hand over first">
      {groups?.map(({ id, name }) => (
        <ListRow
          chevron
          icon={Users}
          key={id}
          onPress={() => navigation.navigate("Roster", { groupId: id })}
          subtitle="Make someone else a coordinator"
          title={name}
        />
      ))}
    </RowCard>
  );
}
