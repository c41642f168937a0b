import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { clearPendingEmergency } from "@/navigation/pending-emergency";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";

/** Where the cover's Emergency button leads before sign-in and the profile are done. */
export function SignedOutEmergency(): ReactNode {
  return (
    <Screen centred headerless margin="form">
      <Text variant="title">{t("In an emergency, call 112")}</Text>
      <Call112 />
      <Text>{t("The app can alert your neighbours once you have signed in and joined a group.")}</Text>
      <Button kind="outline" label={t("Continue to the app")} onPress={clearPendingEmergency} />
    </Screen>
  );
}
