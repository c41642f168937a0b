import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertLinkPath, webLink } from "@watch/shared/contracts/screens";
import { type NotificationData, notificationFacts } from "@watch/shared/rules/notification-kinds";
import type { LinkChannel } from "@watch/shared/contracts/reach";
import type { Runtime } from "#platform/runtime";

// A key must fit in a text, and making 2,000 must cost no write. So it holds the start of both ids, by which
// they are looked up, and an 80-bit signature of the whole ids and the channel that carried it.
const PREFIX_DIGITS = 6;
const SIGNATURE_DIGITS = 20;
const KEY_LENGTH = 25;

export function alertKey(
  { secrets }: Pick<Runtime, "secrets">,
  alertId: AlertId,
  userId: UserId,
  channel: LinkChannel = "mail",
): string {
  const signature = Buffer.from(
    secrets.fingerprint(`alert link ${alertId} ${userId} ${channel}`),
    "base64url",
  );
  const hex =
    alertId.slice(0, PREFIX_DIGITS) +
    userId.slice(0, PREFIX_DIGITS) +
    signature.toString("hex").slice(0, SIGNATURE_DIGITS);
  // Letters and digits only, so that no messaging app cuts the link short.
  return BigInt(`0x${hex}`).toString(36).padStart(KEY_LENGTH, "0");
}

/** The first hex digits of the two ids that a key names. */
export function idPrefixesIn(key: string): { alert: string; user: string } | undefined {
  if (key.length !== KEY_LENGTH || /[^\da-z]/.test(key)) return undefined;
  const value = Array.from(key).reduce((sum, digit) => sum * 36n + BigInt(parseInt(digit, 36)), 0n);
  const hex = value.toString(16).padStart(2 * PREFIX_DIGITS + SIGNATURE_DIGITS, "0");
  return { alert: hex.slice(0, PREFIX_DIGITS), user: hex.slice(PREFIX_DIGITS, 2 * PREFIX_DIGITS) };
}

/** A secret: it opens this alert as this person, with no sign-in. */
export function alertLink(
  runtime: Pick<Runtime, "secrets" | "publicUrl">,
  alertId: AlertId,
  userId: UserId,
  channel?: LinkChannel,
): string {
  return runtime.publicUrl + alertLinkPath(alertKey(runtime, alertId, userId, channel));
}

/** Where a mail, a text or ntfy sends its reader: their own link for an alert, and the app for anything else. */
export function linkFor(
  runtime: Pick<Runtime, "secrets" | "publicUrl">,
  notification: NotificationData,
  userId: UserId,
  channel?: LinkChannel,
): string {
  return "alertId" in notification.params
    ? alertLink(runtime, notification.params.alertId, userId, channel)
    : webLink(runtime.publicUrl, notificationFacts(notification).path);
}
