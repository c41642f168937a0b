/** Polls until the check stops throwing and returns something other than undefined or false. */
export async function eventually<Result>(
  check: () => Result | undefined | false | Promise<Result | undefined | false>,
  timeoutMs: number = 15_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (let pauseMs = 2; ; pauseMs = Math.min(pauseMs * 1.5, 100)) {
    let failure: unknown = new Error(`Never happened: ${check.toString()}`);
    try {
      const result = await check();
      if (result !== undefined && result !== false) return result;
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadline) throw failure;
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
}
