import DataLoader from "dataloader";

/**
 * Serves many callers with one statement. A lone call runs at once; calls that arrive while a batch
 * is running go together in the next. `run` returns a result or an error for each input, in order.
 */
export function inBatches<Input, Result>(
  run: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Input, Result>(
    (inputs) => {
      const results = run(inputs);
      running = results.catch(() => {});
      return results;
    },
    { cache: false, batchScheduleFn: (dispatch) => void running.then(dispatch) },
  );
  return (input) => loader.load(input);
}
