import { serverApi } from "@watch/shared/contracts/server";
import { phoneClock } from "#platform/clock";
import { type ApiError, isApiError, NetworkError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { discardWrite } from "./queue";
import { type PendingWrite, sendUntilConfirmed } from "./send-until-confirmed";
import { storedWrites } from "./stored-writes";
import type { QueuedWrite, WriteKind } from "./write-kind";
import { delayReasons } from "./delays";

const LONGEST_PAUSE_MS = 60_000;
/** A write that fails this often while the server is within reach stops holding up the others. */
const FAILURES_BEFORE_GIVING_WAY = 3;

function reasonOf({ problem }: ApiError): string {
  return problem.fields ? Object.values(problem.fields).join(" ") : problem.message;
}

/** The everyday lane: sends the account's queued writes one at a time, oldest first, until the account closes. */
export function sendQueuedWrites(account: Account, kinds: WriteKind[]): void {
  const stored = storedWrites(account);
  const failures = new Map<string, number>();

  function toPending(kind: WriteKind, { id, payload }: QueuedWrite): PendingWrite {
    const subject = kind.subjectOf(payload);
    const setDelayReason = (reason?: string): void => delayReasons(account).setState({ [subject]: reason });
    return {
      subject,
      async send() {
        // Another browser tab may have sent or discarded it.
        const write = (await stored.read()).find((other) => other.id === id && other.error === null);
        if (!write) return;
        await kind.send(account, write.payload);
        setDelayReason();
        await discardWrite(account, kind, write);
      },
      onRejected: (error) =>
        stored.change((writes) =>
          writes.map((other) => (other.id === id ? { ...other, error: reasonOf(error) } : other)),
        ),
      async onFailed(error) {
        setDelayReason(isApiError(error) ? reasonOf(error) : undefined);
        // The health check separates a photo that is too slow for this signal from having no signal at all.
        const isOnline =
          !(error instanceof NetworkError) ||
          (await account.api(serverApi.health, {}).then(() => true, isApiError));
        if (isOnline) failures.set(id, (failures.get(id) ?? 0) + 1);
      },
    };
  }

  /** The oldest write. If that one has given way, the next of another subject as well, and so on. */
  function pending(writes: QueuedWrite[]): PendingWrite[] {
    const due: PendingWrite[] = [];
    for (const write of writes) {
      const kind = kinds.find(({ name }) => name === write.kind);
      if (!kind || write.error !== null) continue;
      const next = toPending(kind, write);
      if (due.some(({ subject }) => subject === next.subject)) continue;
      due.push(next);
      if ((failures.get(write.id) ?? 0) < FAILURES_BEFORE_GIVING_WAY) break;
    }
    return due;
  }

  const lane = sendUntilConfirmed({
    store: stored.state,
    pending,
    longestPauseMs: LONGEST_PAUSE_MS,
    clock: phoneClock,
  });

  function wake(): void {
    // If the storage cannot be read now, the next wake or write reads it.
    stored.read().catch(() => {});
    lane.retryNow();
  }

  account.onWake(wake);
  account.onClose(stored.state.subscribe(lane.retryNow));
  account.onClose(lane.stop);
  wake();
}
