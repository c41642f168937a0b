import type { AlertResponse, AlertView, HelpAnswer } from "../contracts/alerts";
import { t } from "../i18n/translate";
import type { Answer } from "./alert-response";

const labels: Record<Answer, () => string> = {
  coming: () => t("I'm coming"),
  watching: () => t("I'm watching", {}, "keeping watch from a safe place"),
  called_112: () => t("I called 112"),
  cannot_help: () => t("I can't help"),
};

// "I'm coming" is offered first only for an injury, where going there is least dangerous.
const forInjury: Answer[] = ["coming", "called_112", "watching", "cannot_help"];
const forDanger: Answer[] = ["called_112", "watching", "coming", "cannot_help"];

export function answersTo({ kind }: AlertView): Answer[] {
  return kind === "injury" ? forInjury : forDanger;
}

export function answerLabel(answer: Answer, { drill }: AlertView): string {
  return drill && answer === "called_112" ? t("I would call 112") : labels[answer]();
}

export function hasAnswer(response: Partial<AlertResponse>, answer: Answer): boolean {
  return answer === "called_112" ? response.called112 === true : response.answer === answer;
}

const answerWords: Record<HelpAnswer, () => string> = {
  coming: () => t("Coming", {}, "what a neighbour answered"),
  watching: () => t("Watching", {}, "what a neighbour answered"),
  cannot_help: () => t("Can't help", {}, "what a neighbour answered"),
};

/** How far an alert has got with one neighbour. */
export function responseWords({ delivered, seen, answer, called112 }: AlertResponse, drill: boolean): string {
  const said = [
    answer && answerWords[answer](),
    called112 &&
      (drill
        ? t("Would call 112", {}, "what a neighbour answered")
        : t("Called 112", {}, "what a neighbour answered")),
  ].filter(Boolean);
  if (said.length > 0) return said.join(" · ");
  if (seen) return t("Saw it, but did not answer");
  return delivered ? t("Reached the phone, not seen") : t("Did not reach the phone");
}
