import { useMutation } from "@tanstack/react-query";
import { useSender } from "@watch/client-core/features/emergency/account-sender";
import type { Progress } from "@watch/client-core/features/emergency/state";
import { attemptStatusMessage } from "@watch/client-core/features/emergency/status-messages";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useAlert } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertKind } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useSteadyNow } from "../parts/use-steady-now";
import { StatusCard } from "../parts/StatusCard";
import { Countdown } from "./Countdown";

type TooSoonProps = { kind: AlertKind; progress: Extract<Progress, { phase: "too_soon" }> };

/** A second alert has to wait, but the first can say the same thing at once. */
export function TooSoon({ kind, progress }: TooSoonProps): ReactNode {
  const sender = useSender();
  const first = useAlert(progress.firstAlertId).data;
  const update = useMutation({ mutationFn: sender.updateFirstAlert }, useAccount().queryClient);
  const mayResend = useSteadyNow() >= progress.waitUntil;
  const isActive = first?.status === "active";

  function offer(label: string, reopen: boolean, explanation: string): ReactNode {
    return (
      <Stack gap="xs">
        <Button
          busy={update.isPending && update.variables.reopen === reopen}
          kind={reopen && isActive ? "outline" : "blue"}
          label={label}
          onPress={() => update.mutate({ reopen })}
          size="large"
        />
        <Text centred tone="muted" variant="secondary">
          {explanation}
        </Text>
      </Stack>
    );
  }

  if (mayResend) {
    return (
      <>
        <StatusCard
          status={{
            mood: "bad",
            title: t("This alert has not been sent"),
            message: t("The wait is over. You can send it now."),
          }}
        />
        <Button label={t("Send it now")} onPress={sender.sendAgain} size="large" />
      </>
    );
  }

  return (
    <>
      <StatusCard status={attemptStatusMessage(progress)}>
        <Countdown
          label={(timeLeft) => t("You can send it in {timeLeft}", { timeLeft }, "a countdown, such as 4:30")}
          until={progress.waitUntil}
        />
      </StatusCard>
      {update.error && (
        <Callout kind="danger" message={errorMessage(update.error)} title={t("That did not get through")} />
      )}
      {isActive &&
        offer(
          t("Update my first alert"),
          false,
          first.kind === kind
            ? t("It is still active.")
            : t("It is still active, and will say “{whatIsWrong}”.", { whatIsWrong: kindName(kind) }),
        )}
      {first &&
        (isActive ? first.reopenedAt === null : !first.reopenedAfterEnd) &&
        offer(
          isActive ? t("Tell everyone again") : t("Reopen my first alert"),
          true,
          t("Everyone is alerted again."),
        )}
    </>
  );
}
