import { useMyJoinRequests, useWithdrawRequest } from "@watch/client-core/features/groups/queries";
import type { MyJoinRequest } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { Callout } from "@/ui/Callout";
import { toastError } from "@/ui/toast";

export function MyRequests(): ReactNode {
  return useMyJoinRequests().data?.items.map((request) => <RequestBox key={request.groupId} {...request} />);
}

export function RequestBox({
  groupId,
  groupName,
  declined,
}: Pick<MyJoinRequest, "groupId" | "groupName" | "declined">): ReactNode {
  const confirm = useConfirm();
  const withdrawal = useWithdrawRequest();
  const clear = (): void => withdrawal.mutate({ params: { groupId } }, { onError: toastError });

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: t("Withdraw your request?"),
      message: t("To ask {groupName} again, you will need its code.", { groupName }),
      confirmLabel: t("Withdraw request"),
      cancelLabel: t("Keep waiting"),
      destructive: true,
    });
    if (sure) clear();
  }

  return declined ? (
    <Callout
      message={t(
        "A coordinator of {groupName} said no. If you think that is a mistake, speak to them and then ask again.",
        { groupName },
      )}
      title={t("Your request was declined")}
    >
      <Button busy={withdrawal.isPending} kind="outline" label={t("Dismiss")} onPress={clear} />
    </Callout>
  ) : (
    <Callout
      icon={Hourglass}
      message={t(
        "You have asked to join {groupName}. The answer will show here. Until then, your alerts do not reach this group.",
        { groupName },
      )}
      title={t("Waiting for approval")}
    >
      <Button
        busy={withdrawal.isPending}
        kind="outline"
        label={t("Withdraw request")}
        onPress={() => void withdraw()}
      />
    </Callout>
  );
}
