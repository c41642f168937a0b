import type { AlertView, ShownAlertKind } from "../contracts/alerts";
import { t } from "../i18n/translate";
import { hasNoPlace } from "./alert-facts";

type Advice = { lead: string; more: string };

/** For the neighbour. The first sentence must be enough by itself, since it may be all that they read. */
const adviceByKind: Record<ShownAlertKind, () => Advice> = {
  crime: () => ({
    lead: t("Keep your distance and confront nobody."),
    more: t("Watch from a safe place, and tell 112 what you see."),
  }),
  scared: () => ({
    lead: t("Look and listen from a safe place."),
    more: t(
      "Answer, so they know that someone is there. Don't go alone. If anyone seems to be in danger, call 112.",
    ),
  }),
  injury: () => ({
    lead: t("Go and help if it is safe."),
    more: t("It may be sudden illness. Call 112 and do as they tell you."),
  }),
  fire: () => ({
    lead: t("Never go into smoke."),
    more: t(
      "If it is in your home, get out and shut the door. If the stairs are smoky, stay in your flat with the door shut and call 112.",
    ),
  }),
  unknown: () => ({
    lead: t("Help only if it is safe."),
    more: t(
      "If anyone seems to be in danger, call 112. Update the app to see what kind of emergency this is.",
    ),
  }),
};

/** Nobody is told to go where there is no place to go to. The warnings of the other kinds hold anywhere. */
export function neighbourAdvice(alert: AlertView): Advice {
  const advice = adviceByKind[alert.kind]();
  return alert.kind === "injury" && hasNoPlace(alert)
    ? { ...advice, lead: t("Ask where they are.") }
    : advice;
}
