import { useSession } from "@watch/client-core/platform/session/hooks";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { errorMessage, isApiError } from "@watch/client-core/platform/http/errors";
import { useApiMutation } from "@watch/client-core/platform/query/mutations";
import { useErasurePreview } from "@watch/client-core/features/accounts/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { accountApi, type ErasurePreview } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useCallback, useState } from "react";
import { Button } from "@/ui/Button";
import { Card, RowCard } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { CheckRow } from "@/ui/ToggleRows";

export function DeleteAccountScreen(): ReactNode {
  const confirm = useConfirm();
  const session = useSession();
  const database = useServerFacts()?.database ?? "embedded";
  const erase = useApiMutation(accountApi.erase, () => {
    toast(t("Your account is deleted."));
    return session.signOut();
  });
  const [eraseMessages, setEraseMessages] = useState(false);
  const { data: preview, refetch } = useErasurePreview();
  const { groupsDeleted = [], groupsToHandOver = [] } = preview ?? {};
  // Handing over happens on another screen.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const isHandedOver = isApiError(erase.error, 409) && preview?.groupsToHandOver.length === 0;

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t("Delete your account?"),
      message: t("This cannot be undone."),
      confirmLabel: t("Delete for good"),
      destructive: true,
      mustType: t("delete", {}, "one word, typed to confirm"),
    });
    if (confirmed)
      erase.mutate({ query: { eraseMessages: String(eraseMessages) } }, { onError: () => void refetch() });
  }

  return (
    <Screen
      footer={
        <>
          {erase.error && !isHandedOver && <Callout kind="danger" message={errorMessage(erase.error)} />}
          <Button
            busy={erase.isPending}
            kind="danger"
            label={t("Delete my account")}
            onPress={() => void askToDelete()}
          />
        </>
      }
      margin="settings"
    >
      {groupsToHandOver.length > 0 && <GroupsToHandOver groups={groupsToHandOver} />}
      <Card kind="danger">
        <Text tone="danger" variant="subheading">
          {t("What is erased")}
        </Text>
        <Text variant="message">
          {t(
            "Your profile, photo, e-mail and home addresses, memberships, events, checklists, alarm notices and the locations in your alerts.",
          )}
        </Text>
        <Text variant="message">
          {t(
            "Alerts stop reaching you. An active alert of yours ends, with nobody confirming that you are safe.",
          )}
        </Text>
        {groupsDeleted.map(({ id, name }) => (
          <Text key={id} variant="message" weight="semibold">
            {t("The group {name} is deleted too, with all that is in it, since you are its only member.", {
              name,
            })}
          </Text>
        ))}
      </Card>
      <RowCard>
        <CheckRow
          checked={eraseMessages}
          onChange={setEraseMessages}
          title={t("Also erase my messages, comments and replies")}
        />
      </RowCard>
      <Stack gap="sm">
        <Text variant="subheading">{t("What stays")}</Text>
        <Text variant="message">
          {eraseMessages
            ? t("Your reports stay, with “Former member” in place of your name.")
            : t(
                "Your reports, messages, comments and replies stay, with “Former member” in place of your name.",
              )}
        </Text>
        <Text variant="message">{t("Notices and events that you made for a group stay with it.")}</Text>
        <Text variant="message">
          {database === "memory"
            ? t("This server keeps no backups.")
            : t(
                "This server keeps a week of daily backups, so your details are gone from those after seven days.",
              )}
        </Text>
      </Stack>
    </Screen>
  );
}

function GroupsToHandOver({ groups }: { groups: ErasurePreview["groupsToHandOver"] }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowCard label={t("Hand over first")}>
      {groups.map(({ id, name }) => (
        <ListRow
          chevron
          icon={Users}
          key={id}
          onPress={() => navigation.navigate("Roster", { groupId: id })}
          subtitle={t("Make someone else a coordinator")}
          title={name}
        />
      ))}
    </RowCard>
  );
}
