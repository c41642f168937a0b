import type { Alert, AlertOutcome, ChangedPart, ShownAlertKind } from "../contracts/alerts";

export const kindNames: Record<ShownAlertKind, string> = {
  crime: "Crime in progress",
  scared: "Feeling scared",
  injury: "Injury",
  fire: "Fire",
  unknown: "Emergency",
};

/** The sender may be hiding, so their phone must make no sound. */
export function needsSilence(kind: ShownAlertKind): boolean {
  return kind === "crime" || kind === "scared" || kind === "unknown";
}

export function alertHeadline({
  drill,
  kind,
  senderName,
}: Pick<Alert, "drill" | "kind" | "senderName">): string {
  return drill
    ? `Drill, not a real emergency: ${kindNames[kind]}`
    : `${kindNames[kind]}: ${senderName} needs help`;
}

export function changeHeadline(
  what: ChangedPart,
  { kind, senderName }: Pick<Alert, "kind" | "senderName">,
): string {
  return what === "kind"
    ? `${senderName}'s alert has changed to: ${kindNames[kind]}`
    : `The place has changed in ${senderName}'s alert`;
}

/** For someone whose alerts go to the coordinators only. */
export const heldAlertsWarning =
  "Your alerts go to the coordinators first. Everyone gets them if no coordinator can be reached, or none answers within a minute. In an emergency, call 112.";

const endings: Record<AlertOutcome, (name: string) => string> = {
  safe: (name) => `All clear: ${name} is safe`,
  help_arrived: (name) => `All clear: help has reached ${name}`,
  mistake: (name) => `All clear: ${name} sent it by mistake`,
  unconfirmed: (name) => `Ended, nobody confirmed that ${name} is safe`,
};

type Ending = Pick<Alert, "drill" | "outcome" | "senderName" | "anotherIsActive">;

export function isAllClear({ outcome, anotherIsActive }: Ending): boolean {
  return outcome !== null && outcome !== "unconfirmed" && !anotherIsActive;
}

export function endingHeadline({ drill, outcome, senderName, anotherIsActive }: Ending): string {
  if (drill) return "The drill is over";
  if (anotherIsActive) return `${senderName} still has another active alert`;
  return endings[outcome ?? "unconfirmed"](senderName);
}
