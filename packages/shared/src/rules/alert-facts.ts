import type { Alert, AlertView } from "../contracts/alerts";
import { t } from "../i18n/translate";
import { ageWords } from "./age-words";
import { accuracyWords, isFindable, positionOf } from "./alert-position";
import { kindName } from "./alert-words";
import { formatCoordinates } from "./coordinates";
import { doorWords } from "./home";

/** One thing that a neighbour is told about an alert, in the app and on the page behind its link. */
export interface AlertFact {
  topic:
    | "kind"
    | "home"
    | "away"
    | "place"
    | "ask"
    | "position"
    | "silence"
    | "note"
    | "called"
    | "pleaseCall"
    | "notCalled";
  label?: string;
  words: string;
  more?: string;
  strong?: boolean;
}

function callersWords(name: string | undefined, count: number): string {
  if (!name)
    return t(
      "{count, plural, one {A neighbour says they have called 112} other {# neighbours say they have called 112}}",
      { count },
    );
  if (count === 1) return t("{name} says they have called 112", { name });
  return t(
    "{count, plural, one {{name} and # more say they have called 112} other {{name} and # more say they have called 112}}",
    { name, count: count - 1 },
  );
}

/** The app never knows that 112 was called, so it reports only what people say. */
function callFact({ senderName, senderCall, called112Count, helpers, myResponse }: AlertView): AlertFact {
  const others = called112Count - 1;
  const caller = helpers.find(({ called112 }) => called112)?.displayName;
  if (senderCall === "called")
    return { topic: "called", words: t("{name} says they have called 112", { name: senderName }) };
  if (myResponse.called112 && others <= 0)
    return { topic: "called", words: t("You have said that you called 112") };
  if (others >= 0) return { topic: "called", words: callersWords(caller, called112Count) };
  return senderCall === "please_call"
    ? { topic: "pleaseCall", words: t("{name} asks you to call 112", { name: senderName }), strong: true }
    : { topic: "notCalled", words: t("Nobody has said that they called 112") };
}

/** Where the sender's phone was, how exactly, and how long ago. */
export function positionFact(
  alert: Pick<Alert, "lat" | "lng" | "accuracyM" | "locatedAt">,
  now: Date,
): AlertFact {
  const position = positionOf(alert);
  const age = alert.locatedAt
    ? ` · ${t("measured {timeAgo}", { timeAgo: ageWords(alert.locatedAt, now) })}`
    : "";
  return {
    topic: "position",
    words: accuracyWords(position),
    more: position ? formatCoordinates(position) + age : undefined,
  };
}

/** The roster only stands in for a missing address, since the sender's own word is the newer. */
export function needsRosterPlace({ status, drill, homeAddress, awayFromHome }: Alert): boolean {
  return status === "active" && !drill && !homeAddress && !awayFromHome;
}

function rosterPlaceOf(alert: AlertView): string | undefined {
  return needsRosterPlace(alert) ? alert.rosterPlace : undefined;
}

/** Nothing in a real alert tells this reader where to go. */
export function hasNoPlace(alert: AlertView): boolean {
  return (
    !alert.drill &&
    !isFindable(positionOf(alert)) &&
    !alert.homeAddress &&
    !alert.place &&
    !rosterPlaceOf(alert)
  );
}

/** Where it is and what has been said: what a neighbour needs before deciding. */
export function alertFacts(alert: AlertView, now: Date): AlertFact[] {
  const { senderName, awayFromHome, cannotTalk, note, drill, kind, status } = alert;
  if (drill)
    return [{ topic: "kind", label: t("The pretend emergency"), words: kindName(kind), strong: true }];
  const isActive = status === "active";
  const facts: AlertFact[] = [];
  const rosterPlace = rosterPlaceOf(alert);
  const homeAddress = doorWords(alert);
  if (alert.place)
    facts.push({
      topic: "place",
      label: t("Where {name} is", { name: senderName }),
      words: alert.place,
      strong: true,
    });
  if (rosterPlace) {
    const more = t("From your member list. Only coordinators see this.");
    facts.push({
      topic: "home",
      label: t("Where {name} lives", { name: senderName }),
      words: rosterPlace,
      more,
      strong: true,
    });
  }
  if (homeAddress)
    facts.push({
      topic: "home",
      label: t("{name}'s home", { name: senderName }),
      words: homeAddress,
      strong: true,
    });
  if (awayFromHome) facts.push({ topic: "away", words: t("Not at home"), strong: true });
  facts.push(positionFact(alert, now));
  if (isActive && hasNoPlace(alert))
    facts.push({
      topic: "ask",
      words: t("Ask {name} where they are, with a reply in the app.", { name: senderName }),
    });
  if (cannotTalk && isActive) {
    const more = t("Don't phone them or call out.");
    facts.push({ topic: "silence", words: t("{name} can't talk", { name: senderName }), more, strong: true });
  }
  if (note) facts.push({ topic: "note", label: t("{name} writes", { name: senderName }), words: note });
  if (isActive || alert.outcome === "unconfirmed") facts.push(callFact(alert));
  return facts;
}
