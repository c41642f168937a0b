import { useSender, useUnconfirmedDetails } from "@watch/client-core/features/emergency/account-sender";
import { type Draft, draftOf } from "@watch/client-core/features/emergency/flow";
import type { Attempt } from "@watch/client-core/features/emergency/state";
import { attemptStatusMessage } from "@watch/client-core/features/emergency/status-messages";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { kindName } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/ui/Button";
import { Frame, type FrameBasics } from "../parts/Frame";
import { ReadAloud } from "../parts/ReadAloud";
import { StatementRows } from "../parts/StatementRows";
import { WhereRows } from "../parts/WhereRows";
import { StatusCard } from "../parts/StatusCard";
import type { StepProps } from "./CallStep";
import { Countdown } from "./Countdown";
import { TooSoon } from "./TooSoon";

type AttemptStepProps = FrameBasics & { attempt: Attempt; onCancel: (choices: Draft) => void };

/** From Send until the server has the alert, or it is clear that it will not. */
export function AttemptStep({ attempt, onBack, onCancel }: AttemptStepProps): ReactNode {
  const { id, kind, raisedAt, progress } = attempt;
  const sender = useSender();
  const choices = draftOf(attempt, useUnconfirmedDetails(id), useMyGroups().data?.items ?? []);
  const { statements } = choices;
  const { phase } = progress;

  function dismiss(): void {
    onBack();
    sender.dismiss();
  }

  const footer =
    phase === "sending" ? (
      <Button kind="outline" label={t("Cancel")} onPress={() => onCancel(choices)} size="large" />
    ) : (
      (phase === "gave_up" || phase === "refused") && (
        <Button label={t("Try again")} onPress={sender.sendAgain} size="large" />
      )
    );

  return (
    <Frame arrangement={phase} footer={footer} onBack={onBack} title={kindName(kind)}>
      {progress.phase === "too_soon" ? (
        <TooSoon kind={kind} progress={progress} />
      ) : (
        progress.phase !== "sent" && (
          <StatusCard status={attemptStatusMessage(progress)}>
            {progress.phase === "sending" && progress.struggling && (
              <Countdown
                label={(timeLeft) =>
                  t("Trying for another {timeLeft}", { timeLeft }, "a countdown, such as 4:30")
                }
                until={raisedAt + alertTiming.retryForMs}
              />
            )}
          </StatusCard>
        )
      )}
      <ReadAloud awayFromHome={statements.awayFromHome} />
      {phase === "sending" && (
        <>
          <WhereRows fleeting onChange={(change) => sender.update(id, change)} said={statements} />
          <StatementRows onChange={(change) => sender.update(id, change)} statements={statements} />
        </>
      )}
      {phase === "gave_up" && <Button kind="outline" label={t("Dismiss")} onPress={dismiss} size="large" />}
    </Frame>
  );
}

export function CancelledStep({ draft, onDraft, onBack }: StepProps): ReactNode {
  const isWithdrawing = useStore(useSender().state, ({ toWithdraw }) => toWithdraw.length > 0);
  const message = isWithdrawing
    ? t(
        "The app has stopped trying. If the alert did get through, your neighbours think that you need help until the app is open with a connection again.",
      )
    : t("The alert is not active. Anyone who got it is told that it was a mistake.");
  return (
    <Frame
      footer={<Button kind="outline" label={t("Done")} onPress={onBack} size="large" />}
      onBack={onBack}
      title={kindName(draft.kind)}
    >
      <StatusCard status={{ mood: "over", title: t("Cancelled"), message }} />
      <Button
        label={t("I still need help")}
        onPress={() => onDraft({ ...draft, step: "groups" })}
        size="large"
      />
    </Frame>
  );
}
