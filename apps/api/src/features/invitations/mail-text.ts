import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { format } from "date-fns";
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
    subject: sender ? `${sender} invites you to ${groupName}` : `You are invited to ${groupName}`,
    text: [
      row.name ? `Hello ${theirs(row.name)},` : "Hello,",
      sender
        ? `${sender} invites you to join ${groupName} on Neighbourhood Watch, where neighbours warn and help one another. Other members will not see your e-mail address.`
        : `You are invited to join ${groupName} on Neighbourhood Watch, where neighbours warn and help one another. Other members will not see your e-mail address.`,
      ...(sender && row.note ? [`${sender} writes: ${theirs(row.note)}`] : []),
      `To join, open this link. There is nothing to install.\n${joinLink(publicUrl, row.code)}?key=${linkKey(secrets, row)}`,
      `If you already have the app, you can choose "Join with code" and type ${spacedJoinCode(row.code)}`,
      `The invitation is for one person, and ends on ${format(row.expiresAt, "d MMMM yyyy")}. If you don't want to join, just ignore it.`,
    ].join("\n\n"),
  };
}
