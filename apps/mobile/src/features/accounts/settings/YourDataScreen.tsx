import { useExportAccount } from "@watch/client-core/features/accounts/queries";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { shareFile } from "@/device/sharing/share-file";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { toastError } from "@/ui/toast";
import { WhatIsStored } from "../WhatIsStored";

export function YourDataScreen(): ReactNode {
  const { mutateAsync, isPending } = useExportAccount();

  async function download(): Promise<void> {
    const content = new Uint8Array(await mutateAsync({}));
    await shareFile({ name: "my-data.json", mimeType: "application/json", content });
  }

  return (
    <Screen margin="settings">
      <Button
        busy={isPending}
        kind="blue"
        label={t("Download my data")}
        onPress={() => void download().catch(toastError)}
      />
      <WhatIsStored />
    </Screen>
  );
}
