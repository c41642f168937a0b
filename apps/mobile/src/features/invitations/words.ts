import type { Invitation, InvitationCounts, InvitationStatus } from "@watch/shared/contracts/invitations";
import type { ColumnRole, Resident } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import type { ChipKind } from "@/ui/Badge";

export const statusLooks = (): Record<
  InvitationStatus,
  { label: string; kind: ChipKind; meaning: string }
> => ({
  queued: {
    label: t("Queued", {}, "state of an invitation"),
    kind: "muted",
    meaning: t("Waiting for the mail server to take it."),
  },
  held: {
    label: t("Waiting", {}, "state of an invitation"),
    kind: "pinned",
    meaning: t(
      "Its e-mail waits until whoever runs the server approves this group. You can print it or copy its link now.",
    ),
  },
  barred: {
    label: t("Removed", {}, "state of an invitation"),
    kind: "danger",
    meaning: t(
      "No e-mail went out, because this person was removed from the group. Allow them back in the member list, then send it again.",
    ),
  },
  sent: {
    label: t("Sent", {}, "state of an invitation"),
    kind: "blue",
    meaning: t("The mail server took it. It has not been accepted yet."),
  },
  unsent: {
    label: t("Not sent", {}, "state of an invitation"),
    kind: "pinned",
    meaning: t("No e-mail went out. You can print it or copy its link."),
  },
  failed: {
    label: t("Failed", {}, "state of an invitation"),
    kind: "danger",
    meaning: t("The mail server would not take it. Check the address and correct it, or invite on paper."),
  },
  paper: {
    label: t("On paper", {}, "state of an invitation"),
    kind: "blue",
    meaning: t("There is no e-mail address, so print it and deliver it."),
  },
  accepted: {
    label: t("Accepted", {}, "state of an invitation"),
    kind: "green",
    meaning: t("Its name and addresses have been erased."),
  },
  expired: {
    label: t("Expired", {}, "state of an invitation"),
    kind: "pinned",
    meaning: t("Its 14 days are over, and its code no longer works."),
  },
  revoked: {
    label: t("Cancelled", {}, "state of an invitation"),
    kind: "muted",
    meaning: t("Its code no longer works."),
  },
});

export const roleLabels: Record<ColumnRole, () => string> = {
  email: () => t("E-mail"),
  name: () => t("Name"),
  first_name: () => t("First name"),
  middle_name: () => t("Middle name"),
  last_name: () => t("Last name"),
  address: () => t("Address or flat"),
  ignore: () => t("Not used"),
};

export function invitedTotal(counts: InvitationCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0) - counts.revoked;
}

/** A person's most telling detail as a row's title, and the rest as its subtitle. */
export function personWords(
  { name, address, email }: Resident & { email: string | null },
  nameless: string = t("No name"),
): { title: string; subtitle: string } {
  const [title = nameless, ...rest] = [name, address, email].filter((part) => part !== null);
  return { title, subtitle: rest.join(" · ") };
}

/** Another coordinator's invitation may have nothing to show but its number. */
export function invitationWords(invitation: Invitation): { title: string; subtitle: string } {
  const { number, senderName, email, byMail } = invitation;
  const { title, subtitle } = personWords(invitation, t("Invitation {number}", { number }));
  if (subtitle || email || !byMail) return { title, subtitle };
  return {
    title,
    subtitle: senderName
      ? t("Sent by {name}. The e-mail address is hidden.", { name: senderName })
      : t("The e-mail address is hidden."),
  };
}
