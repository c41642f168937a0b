import { subHours, subMilliseconds } from "date-fns";
import { millisecondsInMinute } from "date-fns/constants";
import { and, eq, gt, lt, lte, sum } from "drizzle-orm";
import { MAIL_CONNECTIONS } from "#platform/mail/mailer";
import type { Runtime } from "#platform/runtime";
import type { Lane } from "./jobs";
import { isRationed, isUrgent, ranks } from "./priorities";
import { laneSends } from "./tables";

/** How much a lane may do at once, and in an hour or a minute. */
export interface LaneRules {
  width: number;
  /** How many of those workers may take what is not urgent. */
  ordinaryWidth: number;
  /** Of these ranks, those that may send now. `running` has the ranks of the jobs that are under way. */
  allowedRanks?(runtime: Runtime, wanted: number[], running: number[]): Promise<number[]>;
  /** Whether a message of this rank must be counted. */
  counts?(runtime: Runtime, rank: number): boolean;
  /** How long after a message the next may go. */
  gapMs?(runtime: Runtime): number;
}

const NEWS_MAILS_PER_HOUR = 50;

async function mailRanks(runtime: Runtime, wanted: number[], running: number[]): Promise<number[]> {
  const { db, clock, settings } = runtime;
  const allowance = settings.mailPerHour;
  if (!allowance && wanted.every(isUrgent)) return wanted;
  const sent = await db
    .select({ rank: laneSends.rank, count: sum(laneSends.count).mapWith(Number) })
    .from(laneSends)
    .where(and(eq(laneSends.lane, "mail"), gt(laneSends.sentAt, subHours(clock.now(), 1))))
    .groupBy(laneSends.rank);
  const used = (isCounted: (rank: number) => boolean): number =>
    sent.reduce((total, { rank, count }) => total + (isCounted(rank) ? count : 0), 0) +
    running.filter(isCounted).length;

  return wanted.filter((rank) => {
    if (!allowance) return rank !== ranks.news || used((each) => each === ranks.news) < NEWS_MAILS_PER_HOUR;
    if (!isRationed(rank)) return true;
    // Anyone can make a group, so the last quarter is kept from new groups' alerts too.
    return (
      used(() => true) < allowance * 0.75 &&
      (isUrgent(rank) || used((each) => !isUrgent(each)) + 1 <= allowance / 2)
    );
  });
}

function textGapMs({ settings }: Runtime): number {
  return settings.sms ? millisecondsInMinute / settings.sms.perMinute : 0;
}

/** A long text is several SMS, and keeps the modem busy for as many gaps. */
async function textRanks(runtime: Runtime, wanted: number[]): Promise<number[]> {
  const now = runtime.clock.now();
  const gapMs = textGapMs(runtime);
  const recent = await runtime.db
    .select()
    .from(laneSends)
    .where(
      and(
        eq(laneSends.lane, "sms"),
        gt(laneSends.sentAt, subMilliseconds(now, 10 * gapMs)),
        lte(laneSends.sentAt, now),
      ),
    );
  return recent.some(({ sentAt, count }) => sentAt.getTime() + count * gapMs > now.getTime()) ? [] : wanted;
}

const rules: Record<Lane, LaneRules> = {
  mail: {
    // More than the connections, so that none idles while jobs read the database. Invitations that a slow
    // mail server holds must not take every connection.
    width: 6 * MAIL_CONNECTIONS,
    ordinaryWidth: MAIL_CONNECTIONS - 2,
    allowedRanks: mailRanks,
    counts: ({ settings }, rank) => settings.mailPerHour !== undefined || rank === ranks.news,
  },
  sms: { width: 1, ordinaryWidth: 1, allowedRanks: textRanks, counts: () => true, gapMs: textGapMs },
};

/** Any other lane runs one job at a time, so that notifications keep their order. */
export function rulesOf(lane: Lane): LaneRules {
  return rules[lane] ?? { width: 1, ordinaryWidth: 1 };
}

export async function countSent({ db }: Runtime, send: typeof laneSends.$inferInsert): Promise<void> {
  await db.insert(laneSends).values(send);
}

export async function deleteOldSends({ db, clock }: Runtime): Promise<void> {
  await db.delete(laneSends).where(lt(laneSends.sentAt, subHours(clock.now(), 1)));
}
