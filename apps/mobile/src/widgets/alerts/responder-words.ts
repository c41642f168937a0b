import type { Alert, AlertResponse, HelpAnswer } from "@watch/shared/contracts/alerts";
import { countOf } from "../groups/words";

const answerWords: Record<HelpAnswer, string> = {
  coming: "Coming",
  watching: "Watching",
  cannot_help: "Can't help",
};

/** How far an alert has got with one neighbour. */
export function responseWords({ delivered, seen, answer, called112 }: AlertResponse, drill: boolean): string {
  const said = [answer && answerWords[answer], called112 && (drill ? "Would call 112" : "Called 112")].filter(
    Boolean,
  );
  if (said.length > 0) return said.join(" · ");
  if (seen) return "Saw it, but did not answer";
  return delivered ? "Reached the phone, not seen" : "Did not reach the phone";
}

export function reachWords({ members, delivered, seen }: Alert["reach"]): string {
  return `Reached ${delivered} of ${countOf(members, "member")}. Seen by ${seen}.`;
}
