import { randomUUID } from "node:crypto";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationContent, NotificationTopic } from "@watch/shared/contracts/notifications";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, lt, ne, type SQL } from "drizzle-orm";
import { takeSeq } from "#platform/db/sequence";
import { memberIdsOf } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Transaction } from "#platform/transaction";
import type { PushPayload } from "./push-gateway";

const toggles: Partial<Record<NotificationTopic, SQL>> = {
  report: eq(memberships.notifyReports, true),
  alarm: eq(memberships.notifyAlarms, true),
  chat: eq(memberships.notifyChat, true),
};

const delivery = { lane: "local", priority: "ordinary", giveUpAfterMs: millisecondsInDay } as const;

/** Recipients are read at delivery, so someone who was removed meanwhile gets nothing. */
export const deliverGroupNotice: Job<{ payload: PushPayload; seq: number; coordinatorsOnly: boolean }> = {
  ...delivery,
  name: "group notice",
  async run({ db, push }, { payload, seq, coordinatorsOnly }) {
    const wantsIt = and(
      lt(memberships.joinedSeq, seq),
      toggles[payload.topic],
      coordinatorsOnly ? eq(memberships.role, "coordinator") : undefined,
      payload.authorId ? ne(memberships.userId, payload.authorId) : undefined,
    );
    await push.deliver(await memberIdsOf(db, payload.groupIds, wantsIt), payload);
  },
};

export const deliverPersonalNotice: Job<{ payload: PushPayload; userIds: UserId[] }> = {
  ...delivery,
  name: "personal notice",
  run: ({ push }, { payload, userIds }) => push.deliver(userIds, payload),
};

type QuietContent = Omit<NotificationContent, "rings">;

/** Notifies the members of these groups, other than the author, according to their toggles. */
export async function notifyGroups(
  tx: Transaction,
  groupIds: GroupId[],
  content: QuietContent,
  { coordinatorsOnly = false }: { coordinatorsOnly?: boolean } = {},
): Promise<void> {
  const payload = { ...content, id: randomUUID(), groupIds, rings: false };
  await enqueue(tx, deliverGroupNotice, [{ payload, seq: await takeSeq(tx.db), coordinatorsOnly }]);
}

export async function notifyPeople(tx: Transaction, userIds: UserId[], content: QuietContent): Promise<void> {
  const payload = { ...content, id: randomUUID(), groupIds: [], rings: false };
  await enqueue(tx, deliverPersonalNotice, [{ payload, userIds }]);
}
