import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Text } from "@/ui/Text";

export function CallFirst(): ReactNode {
  return (
    <Text>
      <Text tone="strong" weight="bold">
        {t("Call first, if you can.")}
      </Text>{" "}
      {t("This app does not contact the emergency services.")}
    </Text>
  );
}
