import { saveDraft } from "@watch/client-core/features/reports/draft";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { useConfirm } from "@/ui/confirm";
import { toastError } from "@/ui/toast";

export function DraftCallout({ onDiscarded }: { onDiscarded: () => void }): ReactNode {
  const account = useAccount();
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("Discard this report?"),
      message: t("Its text and photos are deleted from this device."),
      confirmLabel: t("Discard report"),
      destructive: true,
    });
    if (sure) await saveDraft(account, null).then(onDiscarded, toastError);
  }

  return (
    <Callout message={t("You began this report earlier. It is not posted yet.")}>
      <Link label={t("Start again")} onPress={() => void discard()} />
    </Callout>
  );
}
