import { type SeenMark, unreadApi } from "@watch/shared/contracts/unread";
import { withoutSeen } from "@watch/shared/rules/unread";
import { writeCached } from "#platform/query/queries";
import { type Account, perAccount } from "#platform/session/account";
import { queueWrite } from "#platform/write-queue/queue";
import type { WriteKind } from "#platform/write-queue/write-kind";

export const seenWrite: WriteKind<SeenMark[]> = {
  name: "seen marks",
  subjectOf: () => "seen marks",
  async send(account, marks) {
    await account.api(unreadApi.markSeen, { body: { marks } });
    writeCached(account, unreadApi.read, {}, (unread) => unread && withoutSeen(unread, marks));
  },
};

const markedPositions = perAccount(() => new Map<string, number>());

/** Queues those of the marks that say something new, so it can be called on every scroll. */
export async function markSeen(account: Account, marks: SeenMark[]): Promise<void> {
  const marked = markedPositions(account);
  const fresh = marks.filter(({ subjectId, position }) => position > (marked.get(subjectId) ?? -1));
  if (fresh.length === 0) return;
  for (const { subjectId, position } of fresh) marked.set(subjectId, position);
  // If the storage is full, they stay unread until they are seen again.
  await queueWrite(account, seenWrite, fresh).catch(() => {
    for (const { subjectId } of fresh) marked.delete(subjectId);
  });
}

/** Since the app was opened, sent or not. */
export function marksMadeHere(account: Account): SeenMark[] {
  return Array.from(markedPositions(account), ([subjectId, position]) => ({ subjectId, position }));
}
