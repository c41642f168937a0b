type Results<Steps> = { [Index in keyof Steps]: Awaited<Steps[Index]> };

/**
 * Awaits statements that were started together in one transaction, and so cost one round trip. When one
 * fails, so do those behind it. Unlike `Promise.all`, this always throws the cause. Use it with
 * `prepared` statements, which start at once; Drizzle's builders start only when awaited, and so out of order.
 */
export async function together<Steps extends Promise<unknown>[]>(...steps: Steps): Promise<Results<Steps>> {
  return (await Promise.allSettled(steps)).map((outcome) => {
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  }) as Results<Steps>;
}
