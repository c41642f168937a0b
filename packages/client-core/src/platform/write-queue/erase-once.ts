import { isFinalError } from "#platform/http/errors";

/** For a queued deletion: when its answer was lost, the second try finds nothing, and that is success. */
export async function eraseOnce(request: Promise<void>): Promise<null> {
  await request.catch((error: unknown) => {
    if (!isFinalError(error) || error.status !== 404) throw error;
  });
  return null;
}
