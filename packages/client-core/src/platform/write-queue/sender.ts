import { serverApi } from "@watch/shared/contracts/server";
import { isFinalError, isApiError, NetworkError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { discardWrite } from "./queue";
import { storedWrites } from "./stored-writes";
import type { QueuedWrite, WriteKind } from "./write-kind";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
/** A write that fails this often while the server is within reach stops holding up the others. */
const FAILURES_BEFORE_GIVING_WAY = 3;

type Outcome = "settled" | "failed" | "offline";

function refusalWords({ problem }: { problem: { message: string; fields?: object } }): string {
  return problem.fields ? Object.values(problem.fields).join(" ") : problem.message;
}

/** Sends the account's stored writes, one at a time and oldest first, until the account closes. */
export function sendQueuedWrites(account: Account, kinds: WriteKind[]): void {
  const stored = storedWrites(account);
  const failures = new Map<string, number>();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let nudges = 0;
  let closed = false;

  async function attempt(kind: WriteKind, write: QueuedWrite): Promise<Outcome> {
    try {
      await kind.send(account, write.payload);
      await discardWrite(account, kind, write);
      return "settled";
    } catch (error) {
      // A 401 is about the session, and says nothing about this write.
      if (isFinalError(error) && error.status !== 401) {
        const refusal = refusalWords(error);
        await stored.change((writes) =>
          writes.map((other) => (other.id === write.id ? { ...other, refusal } : other)),
        );
        return "settled";
      }
      if (!(error instanceof NetworkError)) return "failed";
      // Tells a photo that is too slow for this signal from having no signal at all.
      return account.api(serverApi.health, {}).then(
        () => "failed",
        (probe: unknown) => (isApiError(probe) ? "failed" : "offline"),
      );
    }
  }

  /** Resolves with whether nothing is left to retry. */
  async function sendAll(): Promise<boolean> {
    const heldSubjects = new Set<string>();
    for (;;) {
      const [next] = (await stored.read()).flatMap((write) => {
        const kind = kinds.find(({ name }) => name === write.kind);
        const isDue = kind && write.refusal === null && !heldSubjects.has(kind.subjectOf(write.payload));
        return isDue ? [{ kind, write }] : [];
      });
      if (!next || closed) return heldSubjects.size === 0;
      const { kind, write } = next;
      const outcome = await attempt(kind, write);
      if (outcome === "offline") return false;
      if (outcome === "settled") {
        failures.delete(write.id);
        continue;
      }
      const failed = (failures.get(write.id) ?? 0) + 1;
      failures.set(write.id, failed);
      if (failed < FAILURES_BEFORE_GIVING_WAY) return false;
      heldSubjects.add(kind.subjectOf(write.payload));
    }
  }

  async function run(): Promise<void> {
    running = true;
    const nudgesBefore = nudges;
    clearTimeout(retryTimer);
    const finished = await sendAll().catch(() => false);
    running = false;
    if (closed) return;
    if (nudges > nudgesBefore) return run();
    if (!finished) retryTimer = setTimeout(nudge, retryMs);
    retryMs = finished ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function nudge(): void {
    nudges += 1;
    if (!running && !closed) void run();
  }

  stored.state.subscribe(nudge);
  account.onWake(nudge);
  account.onClose(() => {
    closed = true;
    clearTimeout(retryTimer);
  });
  nudge();
}
