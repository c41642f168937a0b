import { useNavigation } from "@react-navigation/native";
import { useInvitationCounts, useRegenerateCode } from "@watch/client-core/features/invitations/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import MailCheck from "lucide-react-native/icons/mail-check";
import Printer from "lucide-react-native/icons/printer";
import QrCode from "lucide-react-native/icons/qr-code";
import { type ReactNode, useState } from "react";
import { Link } from "@/ui/Button";
import { Card, RowCard } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import type { ScreenProps } from "@/navigation/routes";
import { CodeBox } from "./CodeBox";
import { ForCoordinator } from "./ForCoordinator";
import { QrSheet } from "./QrSheet";
import { LocalLinkWarning } from "./ServerWarnings";
import { usePrinting } from "./use-printing";
import { invitedTotal } from "./words";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactNode {
  return (
    <ForCoordinator action="administer" groupId={route.params.groupId}>
      {(group) => (
        <Screen>
          <LocalLinkWarning />
          <GroupCode code={group.inviteCode ?? ""} group={group} />
          <PersonalInvitations groupId={group.id} />
          <NewCodeLink groupId={group.id} />
        </Screen>
      )}
    </ForCoordinator>
  );
}

function GroupCode({ group, code }: { group: Group; code: string }): ReactNode {
  const { serverUrl } = useAccount();
  const publicUrl = useServerFacts()?.publicUrl ?? serverUrl;
  const { print } = usePrinting(group);
  const [showsQr, setShowsQr] = useState(false);
  return (
    <>
      <Card>
        <Text variant="subheading">{t("The code for {groupName}", { groupName: group.name })}</Text>
        <Text tone="muted" variant="secondary">
          {group.approvalRequired
            ? t("Anyone who has it can ask to join.")
            : t("Anyone who has it can join.")}{" "}
          {t("Only coordinators see it here.")}
        </Text>
        <CodeBox code={code} group={group} publicUrl={publicUrl} />
      </Card>
      <RowCard>
        <ListRow
          icon={QrCode}
          onPress={() => setShowsQr(true)}
          subtitle={t("For a neighbour to scan from your screen")}
          title={t("Show the QR code")}
        />
        <ListRow
          icon={Printer}
          onPress={() => print(() => Promise.resolve([{ code }]))}
          subtitle={t("A4 in large type, for a noticeboard or letterboxes")}
          title={t("Print an invitation")}
        />
      </RowCard>
      {showsQr && (
        <QrSheet code={code} groupName={group.name} onClose={() => setShowsQr(false)} publicUrl={publicUrl} />
      )}
    </>
  );
}

function PersonalInvitations({ groupId }: { groupId: GroupId }): ReactNode {
  const navigation = useNavigation();
  const counts = useInvitationCounts(groupId).data;
  return (
    <RowCard label={t("Personal invitations")}>
      <ListRow
        chevron
        icon={FileSpreadsheet}
        onPress={() => navigation.navigate("ImportResidents", { groupId })}
        subtitle={t("Type addresses, or use your spreadsheet")}
        title={t("Invite by e-mail or list")}
      />
      <ListRow
        chevron
        icon={MailCheck}
        onPress={() => navigation.navigate("Invitations", { groupId })}
        subtitle={
          counts &&
          (invitedTotal(counts) > 0
            ? t("{accepted} of {total} accepted", { accepted: counts.accepted, total: invitedTotal(counts) })
            : t("None yet"))
        }
        title={t("Invitations")}
      />
    </RowCard>
  );
}

function NewCodeLink({ groupId }: { groupId: GroupId }): ReactNode {
  const confirm = useConfirm();
  const regenerate = useRegenerateCode();

  async function replace(): Promise<void> {
    const agreed = await confirm({
      title: t("Replace the group’s code?"),
      message: t(
        "Posters, links and QR codes with the old code stop working at once. Members stay, and personal invitations still work.",
      ),
      confirmLabel: t("Replace the code"),
      destructive: true,
    });
    if (!agreed) return;
    await regenerate.mutateAsync({ params: { id: groupId } });
    toast(t("The group has a new code. Remember to replace your posters."));
  }

  return (
    <Link
      centred
      label={t("Replace the group’s code")}
      onPress={() => void replace().catch(toastError)}
      tone="muted"
    />
  );
}
