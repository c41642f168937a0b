import type { Invitation, InvitationCounts, InvitationStatus } from "@watch/shared/contracts/invitations";
import type { ColumnRole, Resident } from "@watch/shared/contracts/resident-lists";
import type { ChipKind } from "@/ui/Badge";

export const statusLooks: Record<InvitationStatus, { label: string; kind: ChipKind; meaning: string }> = {
  queued: { label: "Queued", kind: "muted", meaning: "Waiting for the mail server to take it." },
  held: {
    label: "Waiting",
    kind: "pinned",
    meaning:
      "Its e-mail waits until whoever runs the server approves this group. You can print it or copy its link now.",
  },
  barred: {
    label: "Removed",
    kind: "danger",
    meaning:
      "No e-mail went out, because this person was removed from the group. Allow them back in the roster, then send it again.",
  },
  sent: { label: "Sent", kind: "blue", meaning: "The mail server took it. It has not been accepted yet." },
  unsent: {
    label: "Not sent",
    kind: "pinned",
    meaning: "No e-mail went out. You can print it or copy its link.",
  },
  failed: {
    label: "Failed",
    kind: "danger",
    meaning: "The mail server would not take it. Check the address and correct it, or invite on paper.",
  },
  paper: {
    label: "On paper",
    kind: "blue",
    meaning: "There is no e-mail address, so print it and deliver it.",
  },
  accepted: { label: "Accepted", kind: "green", meaning: "Its name and addresses have been erased." },
  expired: {
    label: "Expired",
    kind: "pinned",
    meaning: "Its 14 days are over, and its code no longer works.",
  },
  revoked: { label: "Revoked", kind: "muted", meaning: "Its code no longer works." },
};

export const roleLabels: Record<ColumnRole, string> = {
  email: "E-mail",
  name: "Name",
  first_name: "First name",
  middle_name: "Middle name",
  last_name: "Last name",
  address: "Address or flat",
  ignore: "Not used",
};

export function invitedTotal(counts: InvitationCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0) - counts.revoked;
}

/** A person's most telling detail as a row's title, and the rest as its subtitle. */
export function personWords(
  { name, address, email }: Resident & { email: string | null },
  nameless: string = "No name",
): { title: string; subtitle: string } {
  const [title = nameless, ...rest] = [name, address, email].filter((part) => part !== null);
  return { title, subtitle: rest.join(" · ") };
}

/** Another coordinator's invitation may have nothing to show but its number. */
export function invitationWords(invitation: Invitation): { title: string; subtitle: string } {
  const { number, senderName, email, byMail } = invitation;
  const { title, subtitle } = personWords(invitation, `Invitation ${number}`);
  if (subtitle || email || !byMail) return { title, subtitle };
  return {
    title,
    subtitle: senderName
      ? `Sent by ${senderName}. The e-mail address is hidden.`
      : "The e-mail address is hidden.",
  };
}
