import { randomUUID } from "node:crypto";
import type { AddressedAlert, AlertView, NewAlert } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { mayDo, type Standing } from "@watch/shared/rules/group-access";
import { differenceInMilliseconds } from "date-fns";
import { eq, sql } from "drizzle-orm";
import { oneRow, prepared, param } from "#platform/db/prepared";
import { onlyRow } from "#platform/db/rows";
import { together } from "#platform/db/together";
import { feedEntries } from "#features/feed/tables";
import { amongIds } from "#platform/db/columns";
import { conflict, idTaken, forbidden, type HttpError, tooManyRequests } from "#platform/errors";
import { lockGroups } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { viewAlert } from "./present";
import { raiseAlert, readAudience } from "./raise";
import { alerts, withdrawnAlerts } from "./tables";

/** All that decides whether an alert may go, in one statement. */
const findCircumstances = prepared("alert circumstances", (db) => {
  const [userId, alertId] = [param("userId"), param("alertId")];
  return db
    .select({
      standings: sql<(Standing & { id: string })[]>`to_json(array(
        select json_build_object('id', id, 'archived', archived, 'role', role)
        from ${memberships} join ${groups} on id = group_id
        where user_id = ${userId} and ${amongIds(sql`group_id`, param("groupIds"))} order by id))`,
      isRepeat: sql<boolean>`exists (select from ${alerts} where id = ${alertId} and sender_id = ${userId})`,
      isIdTaken: sql<boolean>`exists (select from ${alerts} where id = ${alertId})
        or exists (select from ${feedEntries} where item_id = ${alertId})`,
      isWithdrawn: sql<boolean>`exists (
        select from ${withdrawnAlerts} where sender_id = ${userId} and alert_id = ${alertId})`,
      latest: sql<{ id: string; createdAt: string } | null>`(
        select json_build_object('id', id, 'createdAt', created_at) from ${alerts}
        where sender_id = ${userId} and not drill order by seq desc limit 1)`,
    })
    .from(oneRow);
});

/** Unlike other posts, an alert goes to whichever of its groups can still take it. */
export async function enterOpenGroups(
  tx: Transaction,
  userId: UserId,
  alertId: AlertId,
  groupIds: GroupId[],
) {
  const [, { standings, ...facts }] = await together(
    lockGroups(tx, groupIds, "post"),
    findCircumstances(tx.db).execute({ userId, alertId, groupIds }).then(onlyRow),
  );
  return { ...facts, groupIds: standings.filter((standing) => mayDo(standing, "post")).map(({ id }) => id) };
}

function noGroupLeft(): HttpError {
  return forbidden(
    "no_group_left",
    "Nobody was told: those groups are archived, or you are no longer in them. Call 112.",
  );
}

export function addressed(view: AlertView, askedFor: string[]): AddressedAlert {
  return { ...view, skippedGroupIds: askedFor.filter((groupId) => !view.groupIds.includes(groupId)) };
}

async function everyGroupOf({ db }: Transaction, userId: UserId): Promise<string[]> {
  const rows = await db
    .select({ id: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return rows.map(({ id }) => id);
}

export function sendAlert(runtime: Runtime, userId: UserId, input: NewAlert): Promise<AddressedAlert> {
  const { id = randomUUID() } = input;
  return inTransaction(
    runtime,
    async (tx) => {
      const askedFor = input.allGroups ? await everyGroupOf(tx, userId) : input.groupIds;
      const [sender, { groupIds, isRepeat, isIdTaken, isWithdrawn, latest }, rollOfAll] = await together(
        lockUser(tx, userId),
        enterOpenGroups(tx, userId, id, askedFor),
        readAudience(tx, askedFor),
      );

      if (isRepeat) return addressed(await viewAlert(tx.db, userId, id), input.groupIds);
      if (isIdTaken) throw idTaken();
      if (isWithdrawn) throw conflict("alert_withdrawn", "You cancelled this alert, so it was not sent.");
      if (groupIds.length === 0) throw noGroupLeft();
      const waitMs = latest
        ? alertTiming.betweenAlertsMs - differenceInMilliseconds(tx.now, latest.createdAt)
        : 0;
      if (waitMs > 0) {
        throw tooManyRequests(
          "alert_too_soon",
          "You sent an alert less than 2 minutes ago. Update that one, or wait before sending another. Call 112 if you need help now.",
          waitMs,
          { alertId: latest?.id },
        );
      }
      const roll = groupIds.length === askedFor.length ? rollOfAll : await readAudience(tx, groupIds);
      return addressed(
        raiseAlert(tx, sender, { ...input, id, groupIds, drill: false }, roll),
        input.groupIds,
      );
    },
    { urgent: true },
  );
}
