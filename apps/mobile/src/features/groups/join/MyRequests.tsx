import { useMyJoinRequests, useWithdrawRequest } from "@watch/client-core/features/groups/queries";
import type { MyJoinRequest } from "@watch/shared/contracts/groups";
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
      title: "Withdraw your request?",
      message: `To ask ${groupName} again, you will need its code.`,
      confirmLabel: "Withdraw",
      cancelLabel: "Keep waiting",
      destructive: true,
    });
    if (sure) clear();
  }

  return declined ? (
    <Callout
      message={`A coordinator of ${groupName} said no. If you think that is a mistake, speak to them and then ask again.`}
      title="Your request was declined"
    >
      <Button busy={withdrawal.isPending} kind="outline" label="Dismiss" onPress={clear} />
    </Callout>
  ) : (
    <Callout
      icon={Hourglass}
      message={`You have asked to join ${groupName}. The answer will show here. Until then, your alerts do not reach this group.`}
      title="Waiting for approval"
    >
      <Button
        busy={withdrawal.isPending}
        kind="outline"
        label="Withdraw request"
        onPress={() => void withdraw()}
      />
    </Callout>
  );
}
