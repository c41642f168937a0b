import { setTimeout as sleep } from "node:timers/promises";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { doorWords } from "@watch/shared/rules/home";
import { type NotificationData, notificationFacts } from "@watch/shared/rules/notification-kinds";
import { addMilliseconds, max, subMilliseconds } from "date-fns";
import { and, between, eq, getTableColumns, isNotNull, or, type SQL, sql } from "drizzle-orm";
import { memoize, partition } from "es-toolkit";
import { inBatches } from "#platform/db/batches";
import { amongIds, uuidArray } from "#platform/db/columns";
import type { JobOutcome } from "#platform/outbox/jobs";
import { perRuntime, type Runtime } from "#platform/runtime";
import { alertLink } from "../alert-link";
import { shouldBeTold } from "../recipients";
import { type AlertMessageRow, alertMessages } from "../tables";
import type { AlertItem, Medium } from "./medium";
import { settle } from "./owed";
import { isDrill } from "../notification";

interface Row extends AlertMessageRow {
  address: string | null;
  isHiding: boolean;
  hasSeen: boolean;
  mayBeCalled: boolean;
  mayHearEnding: boolean;
  wasJustCalled: boolean | null;
}

/** What they are owed, and the calls for help that they were sent a moment ago. */
function readRows(runtime: Runtime, medium: Medium, readerIds: readonly UserId[]): Promise<Row[]> {
  const { alerts } = runtime.hooks.notifications;
  const { alertId, userId, seq } = alertMessages;
  const now = runtime.clock.now();
  const wasJustCalled = between(
    alertMessages.calledAt,
    subMilliseconds(now, alertTiming.betweenMessagesMs),
    now,
  );
  // No author is needed: the alert's own audience leaves out whom its sender has blocked.
  const mayBeTold = (kind: string): SQL<boolean> =>
    sql`${shouldBeTold(runtime, userId, { kind: sql`${kind}::text`, authorId: sql`null::uuid`, subjectId: alertId, groupIds: uuidArray([]), audienceSeq: seq })}`;
  return runtime.db
    .select({
      ...getTableColumns(alertMessages),
      address: sql<string | null>`${medium.addressOf(userId)}`,
      isHiding: sql<boolean>`${medium.isLoud ? alerts.mayBeHiding(userId) : sql`false`}`,
      hasSeen: sql<boolean>`${alerts.hasConfirmed(userId, alertId, "seen")}`,
      mayBeCalled: mayBeTold("alert_active"),
      mayHearEnding: mayBeTold("alert_ended"),
      wasJustCalled: sql<boolean | null>`${wasJustCalled}`,
    })
    .from(alertMessages)
    .where(
      and(
        amongIds(userId, readerIds),
        eq(alertMessages.channel, medium.name),
        or(isNotNull(alertMessages.owed), wasJustCalled),
      ),
    )
    .orderBy(seq);
}

// An alert's messages go to many at once, so they share their queries.

const rowsOf = perRuntime((runtime) =>
  memoize((medium: Medium) =>
    inBatches(async (readerIds: readonly UserId[]) => {
      const rows = await readRows(runtime, medium, readerIds);
      return readerIds.map((readerId) => rows.filter(({ userId }) => userId === readerId));
    }),
  ),
);

const describeAlert = perRuntime(({ db, hooks }) =>
  inBatches((alertIds: readonly AlertId[]) => {
    const describe = memoize((alertId: AlertId) => hooks.notifications.alerts.describe(db, alertId));
    return Promise.all(alertIds.map((alertId) => describe(alertId)));
  }),
);

/** Each time, every open roster is fetched again. */
const BETWEEN_SHOWINGS_MS = 500;

const showSent = perRuntime((runtime) =>
  inBatches(async (alertIds: readonly AlertId[]) => {
    for (const alertId of new Set(alertIds))
      await runtime.hooks.notifications.alerts.showSent(runtime, alertId);
    await sleep(BETWEEN_SHOWINGS_MS, undefined, { ref: false });
    return alertIds.map(() => undefined);
  }),
);

function newsOf(owed: Row["owed"], call: NotificationData<"alert_active">): NotificationData {
  if (owed === "kind" || owed === "place")
    return { kind: "alert_changed", params: { ...call.params, what: owed } };
  return owed === "reply" ? { kind: "alert_reply", params: call.params } : call;
}

/** Nothing, if it is no longer true, no longer for them, or about an alert that they never heard of. */
async function whatToSay(runtime: Runtime, row: Row): Promise<Omit<AlertItem, "link"> | undefined> {
  if (!row.mayHearEnding || row.address === null) return undefined;
  const { whereabouts, ...current } = await describeAlert(runtime)(row.alertId);
  const isActive = current.kind === "alert_active";
  if (row.owed === "ending") {
    if (!row.sent || (isActive && row.mayBeCalled)) return undefined;
    return {
      notification: isActive ? { kind: "alert_closed", params: current.params } : current,
      place: undefined,
    };
  }
  // If it has ended, the notification of that is on its way, and will make the ending owed.
  if (!isActive || !row.mayBeCalled || (row.owed === "call" && row.hasSeen)) return undefined;
  return {
    notification: newsOf(row.owed, current),
    place: whereabouts.awayFromHome ? t("Not at home") : (doorWords(whereabouts) ?? undefined),
  };
}

function callsForHelp(notification: NotificationData): boolean {
  return notificationFacts(notification).rings && !isDrill(notification);
}

/** Sends one person all that they are owed about alerts, in one message. */
export async function sendOwed(runtime: Runtime, medium: Medium, userId: UserId): Promise<JobOutcome> {
  const rows = await rowsOf(runtime)(medium)(userId);
  const owed = rows.filter((row) => row.owed);
  const waitFrom = (time: Date): JobOutcome => ({
    again: { dueAt: addMilliseconds(time, alertTiming.betweenMessagesMs), priority: "nextAlert" },
  });
  if (owed[0]?.isHiding) return waitFrom(runtime.clock.now());
  const lastCalls = rows.flatMap(({ wasJustCalled, calledAt }) => (wasJustCalled && calledAt) || []);
  const canWait = owed.length > 0 && owed.every((row) => row.owed === "call" && !row.sent);
  if (canWait && lastCalls.length > 0) return waitFrom(max(lastCalls));

  const worded = await Promise.all(owed.map(async (row) => ({ row, item: await whatToSay(runtime, row) })));
  await Promise.all(worded.filter(({ item }) => !item).map(({ row }) => settle(runtime)(row)));
  const items = worded.flatMap(({ row, item }) =>
    item ? [{ ...item, row, link: alertLink(runtime, row.alertId, userId, medium.name) }] : [],
  );
  const [first, ...rest] = partition(items, ({ notification }) => callsForHelp(notification)).flat();
  if (!first?.row.address) return {};

  const outcome = await medium.sendAlerts(runtime, first.row.address, [first, ...rest]);
  const settled = items.map(({ row, notification }) =>
    outcome.sent
      ? { ...row, sent: true, calledAt: callsForHelp(notification) ? runtime.clock.now() : null }
      : row,
  );
  await Promise.all(settled.map((row) => settle(runtime)(row)));
  const firstSent = items.filter(({ row }) => outcome.sent && !row.sent);
  void Promise.allSettled(firstSent.map(({ row }) => showSent(runtime)(row.alertId)));
  return outcome;
}
