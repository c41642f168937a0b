import type { AddressedAlert, AlertView, NewAlert } from "@watch/shared/contracts/alerts";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { mayDo } from "@watch/shared/rules/group-access";
import { waitLeftMs } from "@watch/shared/rules/waiting";
import { and, desc, eq, inArray, not } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import { refuseIdInFeeds } from "#features/feed/entries";
import { conflict, forbidden, type HttpError, tooManyRequests } from "#platform/errors";
import { lockGroups } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { lockUser } from "#features/accounts/profile";
import { newId } from "#platform/ids";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { groupIdsOfMember } from "#features/groups/audience";
import { viewAlert } from "./views";
import { createAlert } from "./create";
import { alerts } from "./tables";

/** Locks the groups, and returns those that the sender may post to. Unlike other posts, an alert skips the rest. */
export async function lockPostableGroups(
  tx: Transaction,
  userId: UserId,
  groupIds: GroupId[],
): Promise<GroupId[]> {
  await lockGroups(tx, groupIds, "post");
  const rows = await tx.db
    .select({ id: groups.id, archived: groups.archived, role: memberships.role })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), inArray(memberships.groupId, groupIds)))
    .orderBy(groups.id);
  return rows.filter((row) => mayDo(row, "post")).map(({ id }) => id);
}

async function refuseTooSoon({ db, now }: Transaction, userId: UserId): Promise<void> {
  const [latest] = await db
    .select({ id: alerts.id, createdAt: alerts.createdAt })
    .from(alerts)
    .where(and(eq(alerts.senderId, userId), not(alerts.drill)))
    .orderBy(desc(alerts.seq))
    .limit(1);
  if (!latest) return;
  const waitMs = waitLeftMs(latest.createdAt, alertTiming.betweenAlertsMs, now);
  if (waitMs <= 0) return;
  throw tooManyRequests(
    "alert_too_soon",
    t(
      "You sent an alert less than 2 minutes ago. Update that one, or wait before sending another. Call 112 if you need help now.",
    ),
    waitMs,
    { alertId: latest.id },
  );
}

function noGroupLeft(): HttpError {
  return forbidden(
    "no_group_left",
    t("Nobody was told: those groups are archived, or you are no longer in them. Call 112."),
  );
}

export function withSkippedGroups(view: AlertView, askedFor: GroupId[]): AddressedAlert {
  return { ...view, skippedGroupIds: askedFor.filter((groupId) => !view.groupIds.includes(groupId)) };
}

export function sendAlert(runtime: Runtime, userId: UserId, input: NewAlert): Promise<AddressedAlert> {
  const { id = newId("alert") } = input;
  return inTransaction(
    runtime,
    async (tx) => {
      const sender = await lockUser(tx, userId);
      const askedFor = input.allGroups ? await groupIdsOfMember(tx.db, userId) : input.groupIds;
      const groupIds = await lockPostableGroups(tx, userId, askedFor);

      const view = await createOnce(tx, {
        id,
        userId,
        isForEmergency: true,
        idColumn: alerts.id,
        isRepeat: eq(alerts.senderId, userId),
        read: () => viewAlert(tx.db, userId, id),
        whenDeleted: () => {
          throw conflict("alert_withdrawn", t("You cancelled this alert, so it was not sent."));
        },
        create: async () => {
          await refuseIdInFeeds(tx.db, id);
          if (groupIds.length === 0) throw noGroupLeft();
          await refuseTooSoon(tx, userId);
          return createAlert(tx, sender, { ...input, id, groupIds, drill: false });
        },
      });
      return withSkippedGroups(view, input.groupIds);
    },
    { urgent: true },
  );
}
