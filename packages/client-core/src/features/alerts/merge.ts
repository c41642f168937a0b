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

/** A key that changes whenever the alert is to ring afresh: when it is reopened, or changes under a helper. */
export function occurrenceOf({ id, reopenedAt, myResponse }: AlertView): string {
  return `${id} ${reopenedAt} ${myResponse.news?.revision}`;
}

/** This copy shows a change or an ending that this helper has yet to see. */
export function hasUnseenNews(
  { revision, myResponse: { news } }: AlertView,
  seenRevision: number = 0,
): boolean {
  return news !== undefined && !news.seen && news.revision <= revision && news.revision > seenRevision;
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
  const { delivered, seen, news } = known.view.myResponse;
  const myResponse = { ...response, delivered: delivered || response.delivered, seen: seen || response.seen };
  // A slow response must not undo a change that came meanwhile.
  if (news && news.revision > (response.news?.revision ?? 0)) myResponse.news = news;
  return { ...known, view: { ...known.view, myResponse }, responseSeq: seq };
}
