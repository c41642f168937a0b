import { useTelling } from "@watch/client-core/features/alerts/responses";
import type { AlertView } from "@watch/shared/contracts/alerts";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { answersTo, holds, labelOf } from "./answers";

/** Whether the sender has this neighbour's answer, in words. */
export function AnswerStatus({ alert }: { alert: AlertView }): ReactNode {
  const { untold, struggling, refusal } = useTelling(alert.id);
  const waiting = "answer" in untold || "called112" in untold;
  const told = answersTo(alert)
    .filter((answer) => holds(alert.myResponse, answer))
    .map((answer) => `“${labelOf(answer, alert)}”`);

  return (
    <>
      {refusal ? <Callout kind="danger" message={refusal} title="Your answer was not sent" /> : null}
      {waiting && struggling && (
        <Callout
          announced
          kind="warning"
          message={`${alert.senderName} may not have your latest answer. The app keeps trying while it is open.`}
          title="No connection"
        />
      )}
      {waiting && !struggling && <Callout icon={Clock} message="Sending your answer…" />}
      {!waiting && told.length > 0 && (
        <Callout
          announced
          kind="success"
          message={`You answered ${told.join(" and ")}. Tap again to take it back.`}
        />
      )}
    </>
  );
}
