import { fetchInvitations, useResendAllInvitations } from "@watch/client-core/features/invitations/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Group } from "@watch/shared/contracts/groups";
import {
  type InvitationCounts,
  type StalledStatus,
  stalledStatus,
} from "@watch/shared/contracts/invitations";
import { mayDo } from "@watch/shared/rules/group-access";
import Printer from "lucide-react-native/icons/printer";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Card } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { countOf } from "@/widgets/groups/words";
import { NoMailWarning } from "./ServerWarnings";
import { usePrinting } from "./use-printing";
import { invitedTotal, statusLooks } from "./words";

type Props = { group: Group; counts: InvitationCounts };

/** How many invitations are sent and accepted, and what is left for the coordinator to do. */
export function InvitationProgress({ group, counts }: Props): ReactNode {
  const { queued, held, barred, sent, failed, unsent, accepted } = counts;
  const progress =
    queued > 0
      ? {
          title: `Sending: ${countOf(queued, "e-mail")} to go`,
          note: "You can close the app. Sending carries on by itself.",
          done: sent + failed + unsent,
          total: sent + failed + unsent + queued,
        }
      : {
          title: `${accepted} of ${invitedTotal(counts)} accepted`,
          note: "Whoever accepts moves from this list to the roster.",
          done: accepted,
          total: invitedTotal(counts),
        };
  return (
    <>
      {queued + unsent > 0 && <NoMailWarning />}
      {held > 0 && (
        <Callout
          kind="warning"
          message="A new group can send only a few e-mails. Ask whoever runs this server to approve your group, and the rest go out. Codes and printed invitations work now."
          title={`E-mails waiting for approval: ${held}`}
        />
      )}
      {barred > 0 && (
        <Callout
          kind="warning"
          message="They were not e-mailed, since they cannot join. Allow them back under Removed in the roster, then send the invitation again."
          title={`Invited, but removed from this group: ${barred}`}
        />
      )}
      <Card>
        <Text variant="subheading">{progress.title}</Text>
        <ProgressBar done={progress.done} label={progress.title} total={progress.total} />
        <Text tone="muted" variant="secondary">
          {sent > 0 && `${countOf(sent, "e-mail")} sent. `}
          {progress.note}
        </Text>
        {mayDo(group, "administer") && <NextSteps counts={counts} group={group} />}
      </Card>
    </>
  );
}

function NextSteps({ group, counts }: Props): ReactNode {
  const account = useAccount();
  const canMail = useServerFacts()?.mail === "smtp";
  const confirm = useConfirm();
  const printing = usePrinting(group);
  const resendAll = useResendAllInvitations();
  const unreached = (["paper", "failed", "unsent", "held"] as const).filter((status) => counts[status] > 0);
  const stalled = stalledStatus.options.filter(
    (status) => counts[status] > 0 && (canMail || status === "expired"),
  );
  const toPrint = unreached.reduce((sum, status) => sum + counts[status], 0);

  function print(): void {
    printing.print(async () =>
      (await Promise.all(unreached.map((status) => fetchInvitations(account, group.id, status)))).flat(),
    );
  }

  async function resend(status: StalledStatus): Promise<void> {
    const agreed = await confirm({
      title: `Send ${countOf(counts[status], "invitation")} again?`,
      message: `Each gets another 14 days.${status === "expired" ? " They get new codes, so any on paper must be printed again." : ""}`,
      confirmLabel: "Send again",
    });
    if (!agreed) return;
    const { renewed } = await resendAll.mutateAsync({ params: { id: group.id }, body: { status } });
    toast(`${countOf(renewed, "invitation")} renewed`);
  }

  if (unreached.length + stalled.length === 0) return null;
  return (
    <Row wrap>
      {toPrint > 0 && (
        <Button
          busy={printing.busy}
          grow
          icon={Printer}
          label={`Print the ${toPrint} not mailed`}
          onPress={print}
        />
      )}
      {stalled.map((status) => (
        <Button
          grow
          icon={RotateCw}
          key={status}
          kind="outline"
          label={`Resend the ${counts[status]} ${statusLooks[status].label.toLowerCase()}`}
          onPress={() => void resend(status).catch(toastError)}
        />
      ))}
    </Row>
  );
}
