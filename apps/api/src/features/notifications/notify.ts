import { randomUUID } from "node:crypto";
import type { NoticeContent, NoticeTopic } from "@watch/shared/contracts/notifications";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, lt, ne, type SQL } from "drizzle-orm";
import { takeMark } from "#platform/db/sequence";
import { memberIdsOf } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Work } from "#platform/transaction";
import type { PushPayload } from "./push-gateway";

const toggles: Partial<Record<NoticeTopic, SQL>> = {
  report: eq(memberships.notifyReports, true),
  alarm: eq(memberships.notifyAlarms, true),
  chat: eq(memberships.notifyChat, true),
};

const delivery = { lane: "local", priority: "ordinary", giveUpAfterMs: millisecondsInDay } as const;

/** Recipients are read at delivery, so someone who was removed meanwhile gets nothing. */
export const deliverGroupNotice: Job<{ payload: PushPayload; mark: number; coordinatorsOnly: boolean }> = {
  ...delivery,
  name: "group notice",
  async run({ db, push }, { payload, mark, coordinatorsOnly }) {
    const wantsIt = and(
      lt(memberships.joinedMark, mark),
      toggles[payload.topic],
      coordinatorsOnly ? eq(memberships.role, "coordinator") : undefined,
      payload.authorId ? ne(memberships.userId, payload.authorId) : undefined,
    );
    await push.deliver(await memberIdsOf(db, payload.groupIds, wantsIt), payload);
  },
};

export const deliverPersonalNotice: Job<{ payload: PushPayload; userIds: string[] }> = {
  ...delivery,
  name: "personal notice",
  run: ({ push }, { payload, userIds }) => push.deliver(userIds, payload),
};

type QuietContent = Omit<NoticeContent, "rings">;

/** Notifies the members of these groups, other than the author, according to their toggles. */
export async function notifyGroups(
  work: Work,
  groupIds: string[],
  content: QuietContent,
  { coordinatorsOnly = false }: { coordinatorsOnly?: boolean } = {},
): Promise<void> {
  const payload = { ...content, id: randomUUID(), groupIds, rings: false };
  await enqueue(work, deliverGroupNotice, [{ payload, mark: await takeMark(work.db), coordinatorsOnly }]);
}

export async function notifyPeople(work: Work, userIds: string[], content: QuietContent): Promise<void> {
  const payload = { ...content, id: randomUUID(), groupIds: [], rings: false };
  await enqueue(work, deliverPersonalNotice, [{ payload, userIds }]);
}
