import type { Responder } from "@watch/shared/contracts/alerts";
import { line } from "@watch/shared/contracts/fields";
import { anyId } from "@watch/shared/contracts/ids";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, not, sql } from "drizzle-orm";
import { z } from "zod";
import { amongIds } from "#platform/db/columns";
import { mapPage, readCursor, toPage } from "#platform/db/paging";
import { forbidden } from "#platform/errors";
import { viewGroup } from "#features/groups/gate";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { hasBlocked } from "#features/blocks/conditions";
import { addresseesOf } from "./audience";
import { presentResponse } from "./present";
import { viewAlert } from "./views";
import { alertResponses } from "./tables";
import { reachedBy } from "./reached-by";

const nameCursor = z.tuple([line(0, sizes.displayName), anyId]);

/** A drill lists its whole audience, to its group's coordinators. A real alert lists those who saw it, to its sender. */
export async function listResponders(
  { db }: Runtime,
  userId: UserId,
  alertId: AlertId,
  { cursor, limit }: PageQuery,
): Promise<Page<Responder>> {
  const alert = await viewAlert(db, userId, alertId);
  if (alert.drill) {
    for (const groupId of alert.groupIds) await viewGroup(db, userId, groupId, "readAdmin");
  } else if (alert.senderId !== userId) {
    throw forbidden("not_sender", t("Only the person who sent this alert can see who has seen it."));
  }

  const after = readCursor(nameCursor, cursor);
  const isHidden = hasBlocked(users.id, userId);
  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      stored: alertResponses,
      reachedBy: reachedBy(alertId, users.id),
      isHidden: sql<boolean>`${isHidden}`,
    })
    .from(users)
    .leftJoin(alertResponses, and(eq(alertResponses.alertId, alertId), eq(alertResponses.userId, users.id)))
    .where(
      and(
        alert.drill
          ? amongIds(users.id, (await addresseesOf(db, alert)).counted)
          : and(alertResponses.seen, not(isHidden)),
        after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, (row) => [row.displayName, row.userId]),
    (row) => ({
      ...presentResponse(row.isHidden ? null : row.stored),
      delivered: row.stored !== null,
      reachedBy: alert.drill ? row.reachedBy : undefined,
      userId: row.userId,
      displayName: shownName(row.displayName),
    }),
  );
}
