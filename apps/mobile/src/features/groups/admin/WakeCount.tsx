import { useRemindToSetUp } from "@watch/client-core/features/notifications/reach-queries";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";

export function WakeCount({ groupId, counts }: { groupId: GroupId; counts: GroupSummary }): ReactNode {
  const { canBeWoken, joined } = counts;
  const remind = useRemindToSetUp();
  const confirm = useConfirm();

  async function askToRemind(): Promise<void> {
    const confirmed = await confirm({
      title: t("Remind the rest?"),
      message: t(
        "They are asked to set up their phones: in the app, and by e-mail if they do not read it there. You can do this once a day.",
      ),
      confirmLabel: t("Send the reminder"),
    });
    if (!confirmed) return;
    const { reminded } = await remind.mutateAsync({ params: { id: groupId } });
    toast(
      t(
        "{reminded, plural, =0 {Everyone else can be woken. Check your own phone in Settings.} one {# member will be reminded.} other {# members will be reminded.}}",
        { reminded },
      ),
    );
  }

  return (
    <Card>
      <Text tone="strong" variant="action">
        {t("{canBeWoken} of {joined} can be woken at night", { canBeWoken, joined })}
      </Text>
      <Text tone="muted" variant="secondary">
        {t("By text, ntfy or Night watch, as their phones are now. The member list shows who.")}
      </Text>
      {canBeWoken < joined && (
        <Button
          busy={remind.isPending}
          kind="outline"
          label={t("Remind the rest")}
          onPress={() => void askToRemind().catch(toastError)}
        />
      )}
    </Card>
  );
}
