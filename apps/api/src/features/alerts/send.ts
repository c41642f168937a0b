import { randomUUID } from "node:crypto";
import type { AddressedAlert, AlertView, NewAlert } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { mayDo, type Standing } from "@watch/shared/rules/group-access";
import { differenceInMilliseconds } from "date-fns";
import { eq, sql } from "drizzle-orm";
import { oneRow, prepared, slot } from "#platform/db/prepared";
import { theRow } from "#platform/db/rows";
import { together } from "#platform/db/together";
import { feedEntries } from "#features/feed/tables";
import { amongIds } from "#platform/db/columns";
import { clash, idTaken, notAllowed, type Refusal, tooSoon } from "#platform/errors";
import { lockGroups } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { transact, type Work } from "#platform/transaction";
import { viewAlert } from "./present";
import { raiseAlert, takeRoll } from "./raise";
import { alerts, withdrawnAlerts } from "./tables";

/** All that decides whether an alert may go, in one statement. */
const findCircumstances = prepared("alert circumstances", (db) => {
  const [userId, alertId] = [slot("userId"), slot("alertId")];
  return db
    .select({
      standings: sql<(Standing & { id: string })[]>`to_json(array(
        select json_build_object('id', id, 'archived', archived, 'role', role)
        from ${memberships} join ${groups} on id = group_id
        where user_id = ${userId} and ${amongIds(sql`group_id`, slot("groupIds"))} order by id))`,
      isRepeat: sql<boolean>`exists (select from ${alerts} where id = ${alertId} and sender_id = ${userId})`,
      isIdTaken: sql<boolean>`exists (select from ${alerts} where id = ${alertId})
        or exists (select from ${feedEntries} where item_id = ${alertId})`,
      isWithdrawn: sql<boolean>`exists (
        select from ${withdrawnAlerts} where sender_id = ${userId} and alert_id = ${alertId})`,
      latest: sql<{ id: string; createdAt: string } | null>`(
        select json_build_object('id', id, 'createdAt', created_at) from ${alerts}
        where sender_id = ${userId} and not drill order by mark desc limit 1)`,
    })
    .from(oneRow);
});

/** Unlike other posts, an alert goes to whichever of its groups can still take it. */
export async function enterOpenGroups(work: Work, userId: string, alertId: string, groupIds: string[]) {
  const [, { standings, ...facts }] = await together(
    lockGroups(work, groupIds, "post"),
    findCircumstances(work.db).execute({ userId, alertId, groupIds }).then(theRow),
  );
  return { ...facts, groupIds: standings.filter((standing) => mayDo(standing, "post")).map(({ id }) => id) };
}

function noGroupLeft(): Refusal {
  return notAllowed(
    "no_group_left",
    "Nobody was told: those groups are archived, or you are no longer in them. Call 112.",
  );
}

export function addressed(view: AlertView, askedFor: string[]): AddressedAlert {
  return { ...view, skippedGroupIds: askedFor.filter((groupId) => !view.groupIds.includes(groupId)) };
}

async function everyGroupOf({ db }: Work, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return rows.map(({ id }) => id);
}

export function sendAlert(runtime: Runtime, userId: string, input: NewAlert): Promise<AddressedAlert> {
  const { id = randomUUID() } = input;
  return transact(
    runtime,
    async (work) => {
      const askedFor = input.allGroups ? await everyGroupOf(work, userId) : input.groupIds;
      const [sender, { groupIds, isRepeat, isIdTaken, isWithdrawn, latest }, rollOfAll] = await together(
        lockUser(work, userId),
        enterOpenGroups(work, userId, id, askedFor),
        takeRoll(work, askedFor),
      );

      if (isRepeat) return addressed(await viewAlert(work.db, userId, id), input.groupIds);
      if (isIdTaken) throw idTaken();
      if (isWithdrawn) throw clash("alert_withdrawn", "You cancelled this alert, so it was not sent.");
      if (groupIds.length === 0) throw noGroupLeft();
      const waitMs = latest
        ? alertTiming.betweenAlertsMs - differenceInMilliseconds(work.now, latest.createdAt)
        : 0;
      if (waitMs > 0) {
        throw tooSoon(
          "alert_too_soon",
          "You sent an alert less than 2 minutes ago. Update that one, or wait before sending another. Call 112 if you need help now.",
          waitMs,
          { alertId: latest?.id },
        );
      }
      const roll = groupIds.length === askedFor.length ? rollOfAll : await takeRoll(work, groupIds);
      return addressed(
        raiseAlert(work, sender, { ...input, id, groupIds, drill: false }, roll),
        input.groupIds,
      );
    },
    { urgent: true },
  );
}
