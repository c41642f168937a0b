import type { AlertResponse, AlertView, HelpAnswer } from "../contracts/alerts";
import type { Answer } from "./alert-response";

const labels: Record<Answer, string> = {
  coming: "I'm coming",
  watching: "I'm watching",
  called_112: "I called 112",
  cannot_help: "I can't help",
};

// "I'm coming" is offered first only for an injury, where going there is least dangerous.
const forInjury: Answer[] = ["coming", "called_112", "watching", "cannot_help"];
const forDanger: Answer[] = ["called_112", "watching", "coming", "cannot_help"];

export function answersTo({ kind }: AlertView): Answer[] {
  return kind === "injury" ? forInjury : forDanger;
}

export function answerLabel(answer: Answer, { drill }: AlertView): string {
  return drill && answer === "called_112" ? "I would call 112" : labels[answer];
}

export function hasAnswer(response: Partial<AlertResponse>, answer: Answer): boolean {
  return answer === "called_112" ? response.called112 === true : response.answer === answer;
}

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
