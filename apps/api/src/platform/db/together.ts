/** A statement that is on its way. One of Drizzle's builders, which would start late and out of order, is not. */
export interface Started extends Promise<unknown> {
  execute?: never;
}

type Results<Steps> = { [Index in keyof Steps]: Awaited<Steps[Index]> };

/**
 * Awaits statements that were started together in one transaction, and so cost one round trip. When one
 * fails, so do those behind it. Unlike `Promise.all`, this always throws the cause. A function
 * that gives a step must start its `prepared` statement before it awaits anything.
 */
export async function together<Steps extends Started[]>(...steps: Steps): Promise<Results<Steps>> {
  return (await Promise.allSettled(steps)).map((outcome) => {
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  }) as Results<Steps>;
}
