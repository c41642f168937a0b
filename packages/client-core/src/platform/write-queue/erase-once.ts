import { isFinalError } from "#platform/http/errors";

/** For a queued deletion. If its response was lost, the retry gets a 404, which counts as success. */
export async function eraseOnce(request: Promise<void>): Promise<null> {
  await request.catch((error: unknown) => {
    if (!isFinalError(error) || error.status !== 404) throw error;
  });
  return null;
}
