import { alertKind } from "@watch/shared/contracts/alerts";
import { anyId } from "@watch/shared/contracts/ids";
import { needsSilence } from "@watch/shared/rules/alert-words";
import { getUnixTime, subHours } from "date-fns";
import { and, eq, exists, gt, gte, inArray, not, notExists, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { isActive } from "#features/alerts/audience";
import { alerts } from "#features/alerts/tables";
import type { Runtime } from "#platform/runtime";
import { isNoticeFor, noticeColumns } from "../list";
import { notices, ntfyTopics } from "../tables";

/** One line of ntfy's JSON stream, without its topic. */
export interface NtfyMessage {
  id: string;
  time: number;
  event: "message";
  title: string;
  message: string;
  priority: number;
  click: string;
}

// The ntfy app rings for 5, gives its usual sound for 3, and makes none for 2.
const priorities = { ringing: 5, usual: 3, silent: 2 };
const REPLAY_HOURS = 12;

/** ntfy's `since`: a message's id, a Unix time, or anything else for all that is kept. */
export function sinceCondition({ db }: Runtime, since: string): SQL | undefined {
  if (/^\d{1,11}$/.test(since)) return gte(notices.createdAt, new Date(Number(since) * 1000));
  if (!anyId.safeParse(since).success) return undefined;
  const last = alias(notices, "last");
  return sql`${notices.seq} > coalesce(${db.select({ seq: last.seq }).from(last).where(eq(last.id, since))}, 0)`;
}

/** Each time from the database, so that a revoked topic or a removed member gets nothing, live or replayed. */
export async function messagesFor(
  { db, clock, publicUrl }: Runtime,
  fingerprints: string[],
  only: SQL | undefined,
): Promise<{ fingerprint: string; message: NtfyMessage }[]> {
  const anyAlert = (condition: SQL | undefined): SQL =>
    sql`${db.select({ id: alerts.id }).from(alerts).where(condition)}`;
  const silentKinds = alertKind.options.filter(needsSilence);
  const isHiding = exists(
    anyAlert(
      and(
        eq(alerts.senderId, ntfyTopics.userId),
        isActive,
        not(alerts.drill),
        inArray(alerts.kind, silentKinds),
      ),
    ),
  );
  const hasNotEnded = notExists(anyAlert(and(eq(alerts.id, notices.subjectId), not(isActive))));

  const rows = await db
    .select({
      notice: noticeColumns,
      fingerprint: ntfyTopics.fingerprint,
      isHiding: sql<boolean>`${isHiding}`,
    })
    .from(ntfyTopics)
    .innerJoin(notices, and(isNoticeFor(ntfyTopics.userId), gt(notices.seq, ntfyTopics.sinceSeq)))
    .where(
      and(
        inArray(ntfyTopics.fingerprint, fingerprints),
        eq(notices.topic, "alert"),
        gt(notices.createdAt, subHours(clock.now(), REPLAY_HOURS)),
        // A phone that was off all night is told how it ended, and is not woken by how it began.
        or(not(notices.rings), hasNotEnded),
        only,
      ),
    )
    .orderBy(notices.seq);

  return rows.map(({ notice, fingerprint, isHiding: silent }) => ({
    fingerprint,
    message: {
      id: notice.id,
      time: getUnixTime(notice.createdAt),
      event: "message",
      title: notice.title,
      message: notice.body,
      priority: silent ? priorities.silent : priorities[notice.rings ? "ringing" : "usual"],
      click: `${publicUrl}/app${notice.path}`,
    },
  }));
}
