import { timingSafeEqual } from "node:crypto";
import type { AlertLinkAccess } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { type LinkChannel, linkChannel } from "@watch/shared/contracts/reach";
import { t } from "@watch/shared/i18n/translate";
import { subMilliseconds } from "date-fns";
import { and, gt, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import { alertKey, idPrefixesIn } from "#features/notifications/alert-link";
import type { LinkCaller } from "#platform/authentication";
import { forbidden, HttpError } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { isActive, reaches } from "./audience";
import { alerts } from "./tables";

/** A link's token is its key, so both end at the same moment. */
const TOKEN_PREFIX = "alert-link.";

export interface LinkHolder {
  alertId: AlertId;
  userId: UserId;
  channel: LinkChannel;
}

function startsWith(id: SQLWrapper, prefix: string): SQL {
  return sql`${id} between ${prefix.padEnd(32, "0")}::uuid and ${prefix.padEnd(32, "f")}::uuid`;
}

/** Whose key it is, while they have a right to the alert and until a day after its end. */
export async function findLinkHolder(runtime: Runtime, key: string): Promise<LinkHolder | undefined> {
  const { db, clock } = runtime;
  const prefixes = idPrefixesIn(key);
  if (!prefixes) return undefined;
  const endedLately = gt(alerts.resolvedAt, subMilliseconds(clock.now(), alertTiming.linkAfterEndMs));
  const candidates = await db
    .select({ alertId: alerts.id, userId: users.id })
    .from(alerts)
    .innerJoin(users, startsWith(users.id, prefixes.user))
    .where(
      and(startsWith(alerts.id, prefixes.alert), or(isActive, endedLately), reaches(db, users.id, alerts.id)),
    );
  return candidates
    .flatMap((ids) => linkChannel.options.map((channel) => ({ ...ids, channel })))
    .find(({ alertId, userId, channel }) =>
      timingSafeEqual(Buffer.from(alertKey(runtime, alertId, userId, channel)), Buffer.from(key)),
    );
}

async function requireLinkHolder(runtime: Runtime, key: string): Promise<LinkHolder> {
  const holder = await findLinkHolder(runtime, key);
  if (holder) return holder;
  throw new HttpError(401, { code: "link_ended", message: t("This link no longer works.") });
}

export async function openAlertLink(runtime: Runtime, key: string): Promise<AlertLinkAccess> {
  return { alertId: (await requireLinkHolder(runtime, key)).alertId, accessToken: TOKEN_PREFIX + key };
}

export async function identifyByLink(
  runtime: Runtime,
  token: string | undefined,
  alertId: string | undefined,
): Promise<LinkCaller | undefined> {
  if (!token?.startsWith(TOKEN_PREFIX)) return undefined;
  const holder = await requireLinkHolder(runtime, token.slice(TOKEN_PREFIX.length));
  if (holder.alertId !== alertId) throw forbidden("other_alert", t("This link is for another alert."));
  return { userId: holder.userId, channel: holder.channel };
}
