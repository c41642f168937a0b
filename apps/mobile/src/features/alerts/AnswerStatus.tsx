import { useLocalResponse } from "@watch/client-core/features/alerts/responses";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { answersTo, hasAnswer, answerLabel } from "@watch/shared/rules/alert-answers";

/** Whether the sender has this neighbour's answer, in words. */
export function AnswerStatus({ alert }: { alert: AlertView }): ReactNode {
  const { unconfirmed, struggling, error } = useLocalResponse(alert.id);
  const waiting = "answer" in unconfirmed || "called112" in unconfirmed;
  const [first, second] = answersTo(alert)
    .filter((answer) => hasAnswer(alert.myResponse, answer))
    .map((answer) => answerLabel(answer, alert));

  return (
    <>
      {error ? <Callout kind="danger" message={error} title={t("Your answer was not sent")} /> : null}
      {waiting && struggling && (
        <Callout
          announced
          kind="warning"
          message={t("{name} may not have your latest answer. The app keeps trying while it is open.", {
            name: alert.senderName,
          })}
          title={t("No connection")}
        />
      )}
      {waiting && !struggling && <Callout icon={Clock} message={t("Sending your answer…")} />}
      {!waiting && first !== undefined && (
        <Callout
          announced
          kind="success"
          message={
            second
              ? t("You answered “{first}” and “{second}”. Tap again to take it back.", { first, second })
              : t("You answered “{answer}”. Tap again to take it back.", { answer: first })
          }
        />
      )}
    </>
  );
}
