import type { Alert, AlertResponse, AlertView } from "@watch/shared/contracts/alerts";

/**
 * The newest version of an alert on this phone. `revision` orders the fields that are the same for everyone.
 * `myResponse` and the closures have no revision, so this phone's own sequence numbers order them.
 */
export interface KnownAlert {
  view: AlertView;
  /** The sequence number of the request that brought the closures. Zero if none has since the app started. */
  fetchedSeq: number;
  /** The sequence number of the request or event that brought `myResponse`. */
  responseSeq: number;
  /** False for an alert from storage or a late event: it may have ended since, so it must not ring yet. */
  current: boolean;
}

const noResponse: AlertResponse = { delivered: false, seen: false, answer: null, called112: false };

/** An event is the same for everyone, so it says nothing of what this person has done about the alert. */
export const unanswered = { myResponse: noResponse, closures: [], closedForMe: false };

/** A key that changes when an alert is reopened, since it then rings and is answered afresh. */
export function occurrenceOf({ id, reopenedAt }: AlertView): string {
  return `${id} ${reopenedAt}`;
}

/** Active, and not closed by a coordinator for this person. */
export function isOpen({ status, closedForMe }: AlertView): boolean {
  return status === "active" && !closedForMe;
}

export function withEvent(known: KnownAlert | undefined, alert: Alert, seq: number): KnownAlert {
  if (!known) {
    const view = { ...alert, ...unanswered };
    return { view, fetchedSeq: 0, responseSeq: 0, current: false };
  }
  if (alert.revision <= known.view.revision) return known;
  const view = { ...known.view, ...alert };
  return alert.reopenedAt === known.view.reopenedAt
    ? { ...known, view }
    : { ...known, view: { ...view, myResponse: noResponse }, responseSeq: seq, current: false };
}

export function withFetched(
  known: KnownAlert | undefined,
  fetched: AlertView,
  fetchedSeq: number,
): KnownAlert {
  if (!known) return { view: fetched, fetchedSeq, responseSeq: fetchedSeq, current: fetchedSeq > 0 };
  const isOlder = fetched.revision < known.view.revision;
  const sameOccurrence = fetched.reopenedAt === known.view.reopenedAt;
  if (isOlder && !sameOccurrence) return known;

  const { myResponse } = !sameOccurrence || fetchedSeq > known.responseSeq ? fetched : known.view;
  const { closures, closedForMe, rosterPlace } = fetchedSeq > known.fetchedSeq ? fetched : known.view;
  return {
    view: { ...(isOlder ? known.view : fetched), myResponse, closures, closedForMe, rosterPlace },
    fetchedSeq: Math.max(fetchedSeq, known.fetchedSeq),
    responseSeq: Math.max(fetchedSeq, known.responseSeq),
    current: known.current || fetchedSeq > 0,
  };
}

export function withResponse(known: KnownAlert, response: AlertResponse, seq: number): KnownAlert {
  const { delivered, seen } = known.view.myResponse;
  const myResponse = { ...response, delivered: delivered || response.delivered, seen: seen || response.seen };
  return { ...known, view: { ...known.view, myResponse }, responseSeq: seq };
}
