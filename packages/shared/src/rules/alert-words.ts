import type { Alert, AlertOutcome, ChangedPart, ShownAlertKind } from "../contracts/alerts";
import { t } from "../i18n/translate";

const kindNames: Record<ShownAlertKind, () => string> = {
  crime: () => t("Crime in progress"),
  scared: () => t("Feeling scared"),
  injury: () => t("Injury"),
  fire: () => t("Fire"),
  unknown: () => t("Emergency"),
};

export function kindName(kind: ShownAlertKind): string {
  return kindNames[kind]();
}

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
    ? t("Drill, not a real emergency: {whatIsWrong}", { whatIsWrong: kindName(kind) })
    : `${kindName(kind)}: ${t("{name} needs help", { name: senderName })}`;
}

export function changeHeadline(
  what: ChangedPart,
  { kind, senderName }: Pick<Alert, "kind" | "senderName">,
): string {
  return what === "kind"
    ? t("{name}'s alert has changed to: {whatIsWrong}", { name: senderName, whatIsWrong: kindName(kind) })
    : t("The place has changed in {name}'s alert", { name: senderName });
}

/** For someone whose alerts go to the coordinators only. */
export function heldAlertsWarning(): string {
  return t(
    "Your alerts go to the coordinators first. Everyone gets them if no coordinator can be reached, or none answers within a minute. In an emergency, call 112.",
  );
}

const endings: Record<AlertOutcome, (name: string) => string> = {
  safe: (name) => t("All clear: {name} is safe", { name }),
  help_arrived: (name) => t("All clear: help has reached {name}", { name }),
  mistake: (name) => t("All clear: {name} sent it by mistake", { name }),
  unconfirmed: (name) => t("Ended, nobody confirmed that {name} is safe", { name }),
};

type Ending = Pick<Alert, "drill" | "outcome" | "senderName" | "anotherIsActive">;

export function isAllClear({ outcome, anotherIsActive }: Ending): boolean {
  return outcome !== null && outcome !== "unconfirmed" && !anotherIsActive;
}

export function endingHeadline({ drill, outcome, senderName, anotherIsActive }: Ending): string {
  if (drill) return t("The drill is over");
  if (anotherIsActive) return t("{name} still has another active alert", { name: senderName });
  return endings[outcome ?? "unconfirmed"](senderName);
}
