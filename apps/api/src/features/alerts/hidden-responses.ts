import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, getTableColumns } from "drizzle-orm";
import { blocks } from "#features/blocks/tables";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { emit, type Transaction } from "#platform/transaction";
import { alertResponses } from "./tables";

// To someone whom they have blocked, a neighbour looks as if they never opened an alert.

type HiddenResponse = typeof alertResponses.$inferSelect & { hiddenFrom: UserId };

export async function loadHiddenResponses(
  db: Db,
  alertIds: AlertId[],
  viewerId?: UserId,
): Promise<HiddenResponse[]> {
  if (alertIds.length === 0) return [];
  return db
    .select({ ...getTableColumns(alertResponses), hiddenFrom: blocks.blockedId })
    .from(blocks)
    .innerJoin(alertResponses, eq(alertResponses.userId, blocks.blockerId))
    .where(
      and(
        amongIds(alertResponses.alertId, alertIds),
        alertResponses.seen,
        viewerId && eq(blocks.blockedId, viewerId),
      ),
    );
}

export function withoutResponses(alert: Alert, responses: HiddenResponse[]): Alert {
  const hidden = responses.filter(({ alertId }) => alertId === alert.id);
  const count = (matches: (response: HiddenResponse) => boolean): number => hidden.filter(matches).length;
  const { reach, helpers, called112Count, cannotHelpCount } = alert;
  return {
    ...alert,
    reach: {
      ...reach,
      seen: reach.seen - hidden.length,
      coming: reach.coming - count(({ answer }) => answer === "coming"),
    },
    cannotHelpCount: cannotHelpCount - count(({ answer }) => answer === "cannot_help"),
    called112Count: called112Count - count(({ called112 }) => called112),
    helpers: helpers.filter((helper) => !hidden.some(({ userId }) => userId === helper.userId)),
  };
}

/** Emits an alert that may have responses. Whoever a responder has blocked gets a copy of their own. */
export async function emitAlert(
  tx: Transaction,
  userIds: UserId[],
  name: "alert:new" | "alert:update",
  alert: Alert,
): Promise<void> {
  const hidden = await loadHiddenResponses(tx.db, alert.reach.seen > 0 ? [alert.id] : []);
  const byViewer = Map.groupBy(hidden, ({ hiddenFrom }) => hiddenFrom);
  for (const [responses, viewerIds] of Map.groupBy(userIds, (userId) => byViewer.get(userId))) {
    emit(tx, viewerIds, name, responses ? withoutResponses(alert, responses) : alert);
  }
}
