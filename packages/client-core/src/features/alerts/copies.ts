import type { Alert, AlertResponse, AlertView } from "@watch/shared/contracts/alerts";

/**
 * The best copy of an alert that this phone has. `revision` orders what everyone shares. What is particular to
 * one person has no revision, so it is ordered by a count that this phone keeps of when it asked or heard.
 */
export interface KnownAlert {
  view: AlertView;
  /** When the closures in it were asked for. Zero if the server has not been asked since the app started. */
  askedAt: number;
  respondedAt: number;
  /** False for a copy from storage or a late event: it may have ended since, so it must not ring yet. */
  current: boolean;
}

const noResponse: AlertResponse = { delivered: false, seen: false, answer: null, called112: false };

/** An event is the same for everyone, so it says nothing of what this person has done about the alert. */
export const unanswered = { myResponse: noResponse, closures: [], closedForMe: false };

/** A reopened alert starts afresh, so it is told apart from its first time. */
export function roundOf({ id, reopenedAt }: AlertView): string {
  return `${id} ${reopenedAt}`;
}

/** A coordinator's closing takes an alert away from their group, though it has not ended. */
export function isOpen({ status, closedForMe }: AlertView): boolean {
  return status === "active" && !closedForMe;
}

export function withEvent(known: KnownAlert | undefined, alert: Alert, now: number): KnownAlert {
  if (!known) {
    const view = { ...alert, ...unanswered };
    return { view, askedAt: 0, respondedAt: 0, current: false };
  }
  if (alert.revision <= known.view.revision) return known;
  const view = { ...known.view, ...alert };
  return alert.reopenedAt === known.view.reopenedAt
    ? { ...known, view }
    : { ...known, view: { ...view, myResponse: noResponse }, respondedAt: now, current: false };
}

export function withAnswer(known: KnownAlert | undefined, answer: AlertView, askedAt: number): KnownAlert {
  if (!known) return { view: answer, askedAt, respondedAt: askedAt, current: askedAt > 0 };
  const isOlder = answer.revision < known.view.revision;
  const sameRound = answer.reopenedAt === known.view.reopenedAt;
  if (isOlder && !sameRound) return known;

  const { myResponse } = !sameRound || askedAt > known.respondedAt ? answer : known.view;
  const { closures, closedForMe } = askedAt > known.askedAt ? answer : known.view;
  return {
    view: { ...(isOlder ? known.view : answer), myResponse, closures, closedForMe },
    askedAt: Math.max(askedAt, known.askedAt),
    respondedAt: Math.max(askedAt, known.respondedAt),
    current: known.current || askedAt > 0,
  };
}

export function withResponse(known: KnownAlert, response: AlertResponse, now: number): KnownAlert {
  const { delivered, seen } = known.view.myResponse;
  const myResponse = { ...response, delivered: delivered || response.delivered, seen: seen || response.seen };
  return { ...known, view: { ...known.view, myResponse }, respondedAt: now };
}
