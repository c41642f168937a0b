import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { accuracyWords, positionOf } from "@watch/shared/rules/alert-position";
import { doorWords } from "@watch/shared/rules/home";
import type { ReactNode } from "react";
import { target } from "@/theme/scales";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

/** Always in view. It lies where Send just was, so one more tap there does nothing. */
export function WhereHelpGoes({ alert }: { alert: AlertView }): ReactNode {
  const { awayFromHome, place } = alert;
  return (
    <Stack accessible gap="none" style={{ minHeight: target.emergency, justifyContent: "center" }}>
      <Text centred tone="muted" variant="secondary">
        {t("Your alert says")}
      </Text>
      <Text centred numberOfLines={4} tone="strong" variant="action">
        {awayFromHome ? t("Not at home") : (doorWords(alert) ?? (place || accuracyWords(positionOf(alert))))}
      </Text>
    </Stack>
  );
}
