import { type CalendarEvent, calendarApi } from "@watch/shared/contracts/calendar";
import type { EventId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { inLocalDays } from "@watch/shared/rules/calendar-days";
import { withReplaced, writeToWholeLists } from "#platform/query/whole-lists";
import type { Account } from "#platform/session/account";
import { eraseOnce } from "#platform/write-queue/erase-once";
import { discardWrite, queuedWrites, queueWrite } from "#platform/write-queue/queue";
import type { QueuedWrite, WriteKind } from "#platform/write-queue/write-kind";

type EventWrite = { action: "create" | "change" | "erase"; event: CalendarEvent };

/** An event with its queued writes applied. */
export type ShownEvent = CalendarEvent & {
  /** A deletion that is pending stays on show, since others can still see the event. */
  pending?: "save" | "erase";
  error?: string;
};

function send({ api }: Account, { action, event }: EventWrite): Promise<CalendarEvent | null> {
  const params = { id: event.id };
  if (action === "erase") return eraseOnce(api(calendarApi.delete, { params }));
  return action === "create"
    ? api(calendarApi.create, { body: event })
    : api(calendarApi.change, { params, body: event });
}

export const eventWrite: WriteKind<EventWrite> = {
  name: "event",
  subjectOf: ({ event }) => event.id,
  send: async (account, write) =>
    writeToWholeLists(account, pathOf(calendarApi.list), write.event.id, await send(account, write)),
};

export function withEventWrites(events: CalendarEvent[], writes: QueuedWrite<EventWrite>[]): ShownEvent[] {
  let shown: ShownEvent[] = events;
  for (const { payload, error } of writes) {
    const { action, event } = payload;
    // Later errors follow from the first, so the first is shown.
    const cause = shown.find(({ id }) => id === event.id)?.error ?? error;
    const state =
      cause === null ? ({ pending: action === "erase" ? "erase" : "save" } as const) : { error: cause };
    shown = withReplaced(shown, event.id, { ...event, pending: undefined, error: undefined, ...state });
  }
  return shown
    .map(inLocalDays)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt) || a.id.localeCompare(b.id));
}

function refusedWrites(account: Account, eventId: EventId): QueuedWrite<EventWrite>[] {
  return queuedWrites(account, eventWrite).filter(
    ({ payload, error }) => payload.event.id === eventId && error !== null,
  );
}

async function discardAll(account: Account, writes: QueuedWrite<EventWrite>[]): Promise<void> {
  for (const write of writes) await discardWrite(account, eventWrite, write);
}

export function discardRefusedEvent(account: Account, eventId: EventId): Promise<void> {
  return discardAll(account, refusedWrites(account, eventId));
}

/** Queues the write in place of any that the server refused for this event. */
export async function queueEventWrite(
  account: Account,
  action: EventWrite["action"],
  event: CalendarEvent,
): Promise<void> {
  const refused = refusedWrites(account, event.id);
  const neverCreated = action === "change" && refused.some(({ payload }) => payload.action === "create");
  await queueWrite(account, eventWrite, { action: neverCreated ? "create" : action, event });
  await discardAll(account, refused);
}
