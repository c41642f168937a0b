import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";

function Broken({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen centred margin="form">
      <Text variant="title">{t("This screen could not be shown")}</Text>
      <Text>{t("Try again, or close the app and open it again. In an emergency, call 112 now.")}</Text>
      <Call112 />
      <Button kind="outline" label={t("Try again")} onPress={resetErrorBoundary} />
    </Screen>
  );
}

/** Contains a screen's render error, so that the Emergency button and Call 112 still work. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}
