import { fetchInvitations, useResendAllInvitations } from "@watch/client-core/features/invitations/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Group } from "@watch/shared/contracts/groups";
import {
  type InvitationCounts,
  type StalledStatus,
  stalledStatus,
} from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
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
import { NoMailWarning } from "./ServerWarnings";
import { usePrinting } from "./use-printing";
import { invitedTotal } from "./words";

type Props = { group: Group; counts: InvitationCounts };

/** How many invitations are sent and accepted, and what is left for the coordinator to do. */
export function InvitationProgress({ group, counts }: Props): ReactNode {
  const { queued, held, barred, sent, failed, unsent, accepted } = counts;
  const progress =
    queued > 0
      ? {
          title: t("{count, plural, one {Sending: # e-mail to go} other {Sending: # e-mails to go}}", {
            count: queued,
          }),
          note: t("You can close the app. Sending carries on by itself."),
          done: sent + failed + unsent,
          total: sent + failed + unsent + queued,
        }
      : {
          title: t("{accepted} of {total} accepted", { accepted, total: invitedTotal(counts) }),
          note: t("Whoever accepts moves from this list to the member list."),
          done: accepted,
          total: invitedTotal(counts),
        };
  return (
    <>
      {queued + unsent > 0 && <NoMailWarning />}
      {held > 0 && (
        <Callout
          kind="warning"
          message={t(
            "A new group can send only a few e-mails. Ask whoever runs this server to approve your group, and the rest go out. Codes and printed invitations work now.",
          )}
          title={t("E-mails waiting for approval: {count}", { count: held })}
        />
      )}
      {barred > 0 && (
        <Callout
          kind="warning"
          message={t(
            "They were not e-mailed, since they cannot join. Allow them back under Removed in the member list, then send the invitation again.",
          )}
          title={t("Invited, but removed from this group: {count}", { count: barred })}
        />
      )}
      <Card>
        <Text variant="subheading">{progress.title}</Text>
        <ProgressBar done={progress.done} label={progress.title} total={progress.total} />
        <Text tone="muted" variant="secondary">
          {sent > 0 &&
            `${t("{count, plural, one {# e-mail sent.} other {# e-mails sent.}}", { count: sent })} `}
          {progress.note}
        </Text>
        {mayDo(group, "administer") && <NextSteps counts={counts} group={group} />}
      </Card>
    </>
  );
}

const resendLabels: Record<StalledStatus, (count: number) => string> = {
  failed: (count) => t("{count, plural, one {Resend the # failed} other {Resend the # failed}}", { count }),
  unsent: (count) =>
    t("{count, plural, one {Resend the # not sent} other {Resend the # not sent}}", { count }),
  expired: (count) =>
    t("{count, plural, one {Resend the # expired} other {Resend the # expired}}", { count }),
};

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
      title: t("{count, plural, one {Send # invitation again?} other {Send # invitations again?}}", {
        count: counts[status],
      }),
      message:
        status === "expired"
          ? t("Each gets another 14 days. They get new codes, so any on paper must be printed again.")
          : t("Each gets another 14 days."),
      confirmLabel: t("Send again"),
    });
    if (!agreed) return;
    const { renewed } = await resendAll.mutateAsync({ params: { id: group.id }, body: { status } });
    toast(t("{count, plural, one {# invitation renewed} other {# invitations renewed}}", { count: renewed }));
  }

  if (unreached.length + stalled.length === 0) return null;
  return (
    <Row wrap>
      {toPrint > 0 && (
        <Button
          busy={printing.busy}
          grow
          icon={Printer}
          label={t("{count, plural, one {Print the # not mailed} other {Print the # not mailed}}", {
            count: toPrint,
          })}
          onPress={print}
        />
      )}
      {stalled.map((status) => (
        <Button
          grow
          icon={RotateCw}
          key={status}
          kind="outline"
          label={resendLabels[status](counts[status])}
          onPress={() => void resend(status).catch(toastError)}
        />
      ))}
    </Row>
  );
}
