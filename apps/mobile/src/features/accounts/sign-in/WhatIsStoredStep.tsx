import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useEffect } from "react";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { WhatIsStored } from "../WhatIsStored";

export function WhatIsStoredStep({ onClose }: { onClose: () => void }): ReactNode {
  useEffect(() => captureBackPress(onClose), [onClose]);
  return (
    <Screen headerless margin="form">
      <Button kind="outline" label={t("Back")} onPress={onClose} />
      <Text variant="title">{t("Your data")}</Text>
      <WhatIsStored />
    </Screen>
  );
}
