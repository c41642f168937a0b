import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import type { GroupRow } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import type { Secrets } from "#platform/secrets";
import type { InvitationRow } from "./tables";

/** Only the mail holds it. Other coordinators know the code, and must not learn the e-mail address from that. */
export function linkKey(secrets: Secrets, { id, code }: InvitationRow): string {
  // Hexadecimal, since mail programs cut a dash from the end of a link.
  return Buffer.from(secrets.fingerprint(`invitation link ${id} ${code}`), "base64url").toString(
    "hex",
    0,
    12,
  );
}

/** Mail programs make a link of a bare host name too, so any word with a dot, a colon or an @ inside it goes. */
export function withoutLinks(text: string): string {
  return text.replace(/[^ ]+/g, (word) =>
    /[.。:@\\].*[\p{L}\p{N}]/u.test(word.normalize("NFKC")) ? "[…]" : word,
  );
}

/** `senderName` is null once the sender no longer runs the group. */
export function invitationMail(
  { publicUrl, secrets }: Runtime,
  { row, group, senderName }: { row: InvitationRow; group: GroupRow; senderName: string | null },
): { subject: string; text: string } {
  const theirs = (text: string): string => (group.established ? text : withoutLinks(text));
  const groupName = theirs(group.name);
  const sender = senderName && theirs(senderName);
  return {
    subject: sender
      ? t("{sender} invites you to {groupName}", { sender, groupName })
      : t("You are invited to {groupName}", { groupName }),
    text: [
      row.name ? t("Hello {name},", { name: theirs(row.name) }) : t("Hello,"),
      sender
        ? t(
            "{sender} invites you to join {groupName} on Neighbourhood Watch, where neighbours warn and help one another. Other members will not see your e-mail address.",
            { sender, groupName },
          )
        : t(
            "You are invited to join {groupName} on Neighbourhood Watch, where neighbours warn and help one another. Other members will not see your e-mail address.",
            { groupName },
          ),
      ...(sender && row.note ? [t("{sender} writes: {note}", { sender, note: theirs(row.note) })] : []),
      `${t("To join, open this link. There is nothing to install.")}\n${joinLink(publicUrl, row.code)}?key=${linkKey(secrets, row)}`,
      t('If you already have the app, you can choose "Join with code" and type {code}', {
        code: spacedJoinCode(row.code),
      }),
      t("The invitation is for one person, and ends on {date}. If you don't want to join, just ignore it.", {
        date: formatDate(row.expiresAt, "6 January 2027"),
      }),
    ].join("\n\n"),
  };
}
