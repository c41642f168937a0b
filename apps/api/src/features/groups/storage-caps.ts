import { statfsSync } from "node:fs";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import type { Stored } from "#platform/create-once";
import { HttpError } from "#platform/errors";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Transaction } from "#platform/transaction";
import { isInEstablishedGroup } from "./established";

function keepRoomForAlerts(folder: string): void {
  const { bavail, blocks, bsize } = statfsSync(folder);
  if (bavail * bsize >= Math.min(sizes.diskKeptForAlertsBytes, (blocks * bsize) / 10)) return;
  throw new HttpError(503, {
    code: "disk_full",
    message: t("The server is nearly full, so it takes only alerts for now. Try again later."),
  });
}

/** Counts what someone stores against the day's caps. Anyone can make more accounts, so strangers also share one cap. */
export async function chargeStorage(
  tx: Transaction,
  userId: UserId,
  what: Stored,
  bytes: number,
): Promise<void> {
  keepRoomForAlerts(tx.runtime.settings.dataDir);
  await consumeRateLimit(tx, `${what}BytesPerPerson`, userId, bytes);
  if (!(await isInEstablishedGroup(tx.db, userId)))
    await consumeRateLimit(tx, `${what}BytesOfStrangers`, "all", bytes);
}
