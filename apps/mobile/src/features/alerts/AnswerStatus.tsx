import { useLocalResponse } from "@watch/client-core/features/alerts/responses";
import type { AlertView } from "@watch/shared/contracts/alerts";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { answersTo, hasAnswer, answerLabel } from "@watch/shared/rules/alert-answers";

/** Whether the sender has this neighbour's answer, in words. */
export function AnswerStatus({ alert }: { alert: AlertView }): ReactNode {
  const { unconfirmed, struggling, error } = useLocalResponse(alert.id);
  const waiting = "answer" in unconfirmed || "called112" in unconfirmed;
  const confirmed = answersTo(alert)
    .filter((answer) => hasAnswer(alert.myResponse, answer))
    .map((answer) => `“${answerLabel(answer, alert)}”`);

  return (
    <>
      {error ? <Callout kind="danger" message={error} title="Your answer was not sent" /> : null}
      {waiting && struggling && (
        <Callout
          announced
          kind="warning"
          message={`${alert.senderName} may not have your latest answer. The app keeps trying while it is open.`}
          title="No connection"
        />
      )}
      {waiting && !struggling && <Callout icon={Clock} message="Sending your answer…" />}
      {!waiting && confirmed.length > 0 && (
        <Callout
          announced
          kind="success"
          message={`You answered ${confirmed.join(" and ")}. Tap again to take it back.`}
        />
      )}
    </>
  );
}
