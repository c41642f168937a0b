/**
 * Awaits statements that were started together in one transaction, and so cost one round trip. When one
 * fails, so do those behind it. Unlike `Promise.all`, this always throws the cause.
 */
export async function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  for (const outcome of await Promise.allSettled(steps))
    if (outcome.status === "rejected") throw outcome.reason;
  return Promise.all(steps);
}
