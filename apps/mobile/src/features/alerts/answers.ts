import type { ResponseChange } from "@watch/client-core/features/alerts/responses";
import type { AlertResponse, AlertView } from "@watch/shared/contracts/alerts";
import type { Answer } from "@watch/shared/rules/alert-response";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import Footprints from "lucide-react-native/icons/footprints";
import PhoneCall from "lucide-react-native/icons/phone-call";
import type { Glyph } from "@/ui/Icon";

export const answers: Record<Answer, { label: string; icon: Glyph }> = {
  coming: { label: "I'm coming", icon: Footprints },
  watching: { label: "I'm watching", icon: Eye },
  called_112: { label: "I called 112", icon: PhoneCall },
  cannot_help: { label: "I can't help", icon: Ban },
};

// "I'm coming" is offered first only for an injury, where going there is least dangerous.
const forInjury: Answer[] = ["coming", "called_112", "watching", "cannot_help"];
const forDanger: Answer[] = ["called_112", "watching", "coming", "cannot_help"];

export function answersTo({ kind }: AlertView): Answer[] {
  return kind === "injury" ? forInjury : forDanger;
}

export function labelOf(answer: Answer, { drill }: AlertView): string {
  return drill && answer === "called_112" ? "I would call 112" : answers[answer].label;
}

export function hasAnswer(response: ResponseChange | AlertResponse, answer: Answer): boolean {
  return answer === "called_112" ? response.called112 === true : response.answer === answer;
}
