import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { sessionApi } from "@watch/shared/contracts/sessions";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Card } from "@/ui/Card";
import { CopyButton } from "@/ui/CopyButton";
import { Screen } from "@/ui/Screen";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";

export function OtherDeviceScreen(): ReactNode {
  const { api, queryClient, serverUrl } = useAccount();
  const { data, mutate, isPending } = useMutation(
    { mutationFn: () => api(sessionApi.makeDeviceCode, {}), onError: toastError, gcTime: 0 },
    queryClient,
  );
  return (
    <Screen margin="settings">
      <Text>
        {t("Get a code to sign in on another phone or computer, or in the app on your home screen.")}
      </Text>
      <Text>
        {t("There, open the app or {host}, and tap “No e-mail? Use a code”.", {
          host: new URL(serverUrl).host,
        })}
      </Text>
      <Callout
        kind="warning"
        message={t("Whoever has the code can use your account. Never give it to someone who asks for it.")}
      />
      {data && (
        <Card>
          <Text centred role="none" selectable variant="title">
            {spacedJoinCode(data.code)}
          </Text>
          <Text centred tone="muted" variant="secondary">
            {t("It works once, until {time}.", { time: formatDate(data.expiresAt, "14:30") })}
          </Text>
          <Row>
            <CopyButton kind="blue" label={t("Copy code")} text={data.code} />
          </Row>
        </Card>
      )}
      <Button
        busy={isPending}
        kind={data ? "outline" : "blue"}
        label={data ? t("Get a new code") : t("Get a code")}
        onPress={() => mutate()}
      />
    </Screen>
  );
}
