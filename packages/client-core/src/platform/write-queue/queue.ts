import { useMemo } from "react";
import { useStore } from "zustand";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { storedWrites } from "./stored-writes";
import type { QueuedWrite, WriteKind } from "./write-kind";

/** Resolves once the write is stored on the phone, and throws if it could not be. */
export function queueWrite<Payload>(
  account: Account,
  kind: WriteKind<Payload>,
  payload: Payload,
): Promise<void> {
  const queuedAt = account.serverNow().toISOString();
  const write = { id: account.newId(), kind: kind.name, payload, queuedAt, error: null };
  return storedWrites(account).change((writes) => [...writes, write]);
}

/** Tries a rejected write again, in its old place, with a corrected payload or the same one. */
export function resendWrite<Payload>(
  account: Account,
  { id }: QueuedWrite<Payload>,
  payload: Payload,
): Promise<void> {
  return storedWrites(account).change((writes) =>
    writes.map((write) => (write.id === id ? { ...write, payload, error: null } : write)),
  );
}

export async function discardWrite<Payload>(
  account: Account,
  kind: WriteKind<Payload>,
  { id, payload }: QueuedWrite<Payload>,
): Promise<void> {
  await storedWrites(account).change((writes) => writes.filter((write) => write.id !== id));
  // If this fails, the leftover file is erased on signing out.
  await kind.release?.(account, payload).catch(() => {});
}

function ofKind<Payload>(writes: QueuedWrite[], kind: WriteKind<Payload>): QueuedWrite<Payload>[] {
  return writes.filter((write): write is QueuedWrite<Payload> => write.kind === kind.name);
}

/** The pending and rejected writes of one kind, oldest first. */
export function queuedWrites<Payload>(account: Account, kind: WriteKind<Payload>): QueuedWrite<Payload>[] {
  return ofKind(storedWrites(account).state.getState(), kind);
}

export function useQueuedWrites<Payload>(kind: WriteKind<Payload>): QueuedWrite<Payload>[] {
  const writes = useStore(storedWrites(useAccount()).state);
  return useMemo(() => ofKind(writes, kind), [writes, kind]);
}
