import DataLoader from "dataloader";
import { withTimeout } from "es-toolkit";

/**
 * Serves many callers with one statement. A lone call runs at once; calls that arrive while a batch
 * is running go together in the next. `run` returns a result or an error for each input, in order.
 * With `longestWaitMs`, the next batch starts after that long even if this one is stuck.
 */
export function inBatches<Input, Result>(
  run: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
  longestWaitMs?: number,
): (input: Input) => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  const nextTurn = (): Promise<unknown> =>
    longestWaitMs ? withTimeout(() => running, longestWaitMs) : running;
  const loader = new DataLoader<Input, Result>(
    (inputs) => {
      const results = run(inputs);
      running = results.catch(() => {});
      return results;
    },
    { cache: false, batchScheduleFn: (dispatch) => void nextTurn().then(dispatch, dispatch) },
  );
  return (input) => loader.load(input);
}
