import { useNavigation } from "@react-navigation/native";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useGroupSummary, useRemoveMember } from "@watch/client-core/features/groups/admin-queries";
import { useDeleteGroup } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { Callout } from "@/ui/Callout";
import { Sheet } from "@/ui/Sheet";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import type { GroupSheetProps } from "../sheets";
import { SuccessorSheet } from "./SuccessorSheet";
import { useExit } from "./use-exit";

export function LeaveSheet(props: GroupSheetProps): ReactNode {
  if (props.group.role === "member") return <PlainLeave {...props} />;
  return props.group.memberCount === 1 ? <AloneLeave {...props} /> : <CoordinatorLeave {...props} />;
}

function CoordinatorLeave(props: GroupSheetProps): ReactNode {
  const summary = useGroupSummary(props.group.id);
  if (!summary.data) {
    return (
      <Sheet onClose={props.onClose} title={t("Leave group")}>
        <PendingState query={summary} />
      </Sheet>
    );
  }
  return summary.data.coordinators > 1 ? (
    <PlainLeave {...props} />
  ) : (
    <SuccessorSheet purpose="leave" {...props} />
  );
}

function PlainLeave({ group, onClose }: GroupSheetProps): ReactNode {
  const { userId } = useAccount();
  const leaving = useRemoveMember();
  const exit = useExit();
  const leave = (): void =>
    void leaving.mutateAsync({ params: { id: group.id, userId } }).then(
      () => exit(t("You have left {name}", { name: group.name })),
      () => {},
    );

  return (
    <Sheet onClose={onClose} title={t("Leave {name}?", { name: group.name })}>
      <Text>
        {t(
          "Your alerts will no longer reach its members, and theirs will not reach you. To come back, you will need the group's code.",
        )}
      </Text>
      {leaving.error && <Callout kind="danger" message={errorMessage(leaving.error)} />}
      <Button busy={leaving.isPending} kind="danger" label={t("Leave")} onPress={leave} />
      <Button kind="grey" label={t("Stay")} onPress={onClose} />
    </Sheet>
  );
}

function AloneLeave({ group, onClose }: GroupSheetProps): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteGroup();
  const exit = useExit();

  function invite(): void {
    onClose();
    navigation.navigate("Invite", { groupId: group.id });
  }

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: t("Delete {name}?", { name: group.name }),
      message: t(
        "Its feed and chat go with it, and its code and invitations stop working. This cannot be undone.",
      ),
      confirmLabel: t("Delete for good"),
      destructive: true,
      mustType: t("delete", {}, "typed to confirm"),
    });
    if (!sure) return;
    await deletion.mutateAsync({ params: { id: group.id } });
    exit(t("{name} has been deleted", { name: group.name }));
  }

  return (
    <Sheet onClose={onClose} title={t("Promote another member first")}>
      <Text>
        {t("A group must have a coordinator, and you are its only member.")}{" "}
        {group.archived
          ? t("Open it again, invite someone and make them a coordinator. Or delete the group.")
          : t("Invite someone and make them a coordinator. Or delete the group.")}
      </Text>
      {!group.archived && <Button label={t("Invite people")} onPress={invite} />}
      <Button
        busy={deletion.isPending}
        kind="danger"
        label={t("Delete group")}
        onPress={() => void erase().catch(toastError)}
      />
    </Sheet>
  );
}
