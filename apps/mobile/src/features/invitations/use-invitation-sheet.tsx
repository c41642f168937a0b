import { useResendInvitation, useRevokeInvitation } from "@watch/client-core/features/invitations/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import type { Group } from "@watch/shared/contracts/groups";
import type { Invitation } from "@watch/shared/contracts/invitations";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import Ban from "lucide-react-native/icons/ban";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, useState } from "react";
import { useConfirm } from "@/ui/confirm";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { CodeBox } from "./CodeBox";
import { EmailSheet } from "./EmailSheet";
import { usePrinting } from "./use-printing";
import { invitationWords, statusLooks } from "./words";

/** One invitation and what can be done with it. A hook, because its confirmations stay open after the sheet closes. */
export function useInvitationSheet(group: Group): {
  sheet: ReactNode;
  open: (invitation: Invitation) => void;
} {
  const [shown, setShown] = useState<Invitation>();
  const [correcting, setCorrecting] = useState<Invitation>();
  const publicUrl = useServerFacts()?.publicUrl;
  const confirm = useConfirm();
  const { print } = usePrinting(group);
  const resending = useResendInvitation();
  const revoking = useRevokeInvitation();
  if (correcting) {
    return {
      sheet: <EmailSheet invitation={correcting} onClose={() => setCorrecting(undefined)} />,
      open: setShown,
    };
  }
  if (!shown) return { sheet: null, open: setShown };

  const { id, status, code, byMail, expiresAt } = shown;
  const params = { id: group.id, inviteId: id };
  const { title, subtitle } = invitationWords(shown);

  async function resend(): Promise<void> {
    await resending.mutateAsync({ params });
    toast(
      byMail
        ? t("Queued to be sent again")
        : code
          ? t("Renewed for 14 days")
          : t("Renewed for 14 days. Print it again: its code is new."),
    );
  }

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: t("Cancel this invitation?"),
      message: t("{name} can no longer join with it, and is skipped if you use the same list again.", {
        name: title,
      }),
      confirmLabel: t("Cancel the invitation"),
      cancelLabel: t("Keep it"),
      destructive: true,
    });
    if (!agreed) return;
    await revoking.mutateAsync({ params });
    toast(t("Invitation cancelled"));
  }

  const actions: SheetAction[] = [];
  if (code)
    actions.push({ label: t("Print"), icon: Printer, onPress: () => print(() => Promise.resolve([shown])) });
  if (status !== "queued") {
    actions.push({
      label: byMail ? t("Send again") : t("Renew"),
      hint: t("Good for another 14 days"),
      icon: RotateCw,
      onPress: () => void resend().catch(toastError),
    });
  }
  if (status !== "revoked") {
    actions.push({
      label: byMail ? t("Correct the e-mail address") : t("Send by e-mail instead"),
      icon: Pencil,
      onPress: () => setCorrecting(shown),
    });
    actions.push({
      label: t("Cancel the invitation"),
      icon: Ban,
      destructive: true,
      onPress: () => void revoke().catch(toastError),
    });
  }

  const sheet = (
    <Sheet actions={actions} onClose={() => setShown(undefined)} subtitle={subtitle} title={title}>
      <Text variant="message">
        {statusLooks()[status].meaning}
        {code &&
          ` ${t("It works once, until {dateAndTime}.", { dateAndTime: formatDate(expiresAt, "6 Jan, 14:30") })}`}
      </Text>
      {code && publicUrl ? <CodeBox code={code} group={group} publicUrl={publicUrl} /> : null}
    </Sheet>
  );
  return { sheet, open: setShown };
}
