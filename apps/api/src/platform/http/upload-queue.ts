import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import type { Context } from "hono";
import pLimit from "p-limit";
import { tooManyRequests } from "#platform/errors";

// An upload is held in memory while it is handled. The app's own are small, and do not wait behind large ones.
const SMALL_BYTES = 2 * 1024 * 1024;
const queues = { small: pLimit(10), large: pLimit(2) };

export function inUploadQueue<Result>(http: Context, handle: () => Promise<Result>): Promise<Result> {
  const queue = queues[Number(http.req.header("content-length")) <= SMALL_BYTES ? "small" : "large"];
  if (queue.pendingCount < sizes.uploadsWaiting) return queue(handle);
  throw tooManyRequests("too_many", t("The server is busy with other files. Try again in a moment."), 10_000);
}
