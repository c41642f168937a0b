import { randomUUID } from "node:crypto";
import type { AddressedAlert, AlertView, NewAlert } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { mayDo } from "@watch/shared/rules/group-access";
import { subMilliseconds } from "date-fns";
import { and, eq, gt, not, or } from "drizzle-orm";
import { amongIds } from "../db/columns";
import { clash, idTaken, notAllowed, tooSoon } from "../errors";
import { lockGroups } from "../groups/gate";
import { groups, memberships } from "../groups/tables";
import { lockUser } from "../people/profile";
import type { Runtime } from "../runtime";
import { transact, type Work } from "../work";
import { viewAlert } from "./present";
import { raiseAlert } from "./raise";
import { alerts, withdrawnAlerts } from "./tables";

/** Unlike other posts, an alert goes to whichever of its groups can still take it. */
export async function openGroupsAmong(work: Work, userId: string, groupIds: string[]): Promise<string[]> {
  await lockGroups(work, groupIds, "post");
  const standings = await work.db
    .select({ id: groups.id, archived: groups.archived, role: memberships.role })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), amongIds(memberships.groupId, groupIds)))
    .orderBy(groups.id);
  return standings.filter((standing) => mayDo(standing, "post")).map(({ id }) => id);
}

export function noGroupLeft(): Error {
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
      const sender = await lockUser(work, userId);
      const waitStart = subMilliseconds(work.now, alertTiming.betweenAlertsMs);
      const earlier = await work.db
        .select({ id: alerts.id, senderId: alerts.senderId, createdAt: alerts.createdAt })
        .from(alerts)
        .where(
          or(
            eq(alerts.id, id),
            and(eq(alerts.senderId, userId), not(alerts.drill), gt(alerts.createdAt, waitStart)),
          ),
        );

      const repeat = earlier.find((alert) => alert.id === id);
      if (repeat?.senderId === userId) return addressed(await viewAlert(work.db, userId, id), input.groupIds);
      if (repeat) throw idTaken();
      if (
        await work.db.$count(
          withdrawnAlerts,
          and(eq(withdrawnAlerts.senderId, userId), eq(withdrawnAlerts.alertId, id)),
        )
      ) {
        throw clash("alert_withdrawn", "You cancelled this alert, so it was not sent.");
      }

      const askedFor = input.allGroups ? await everyGroupOf(work, userId) : input.groupIds;
      const groupIds = await openGroupsAmong(work, userId, askedFor);
      if (groupIds.length === 0) throw noGroupLeft();

      const [recent] = earlier;
      if (recent) {
        throw tooSoon(
          "alert_too_soon",
          "You sent an alert less than 2 minutes ago. Update that one, or wait before sending another. Call 112 if you need help now.",
          recent.createdAt.getTime() - waitStart.getTime(),
          { alertId: recent.id },
        );
      }
      return addressed(
        await raiseAlert(work, sender, { ...input, id, groupIds, drill: false }),
        input.groupIds,
      );
    },
    { urgent: true },
  );
}
