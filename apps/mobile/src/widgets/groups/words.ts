import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { formatDate } from "@watch/shared/i18n/formats";

export function dateWords(instant: string): string {
  return formatDate(instant, "6 Jan 2027");
}

export function dotted(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Details that tell two members with the same name apart. */
export function memberDetails({ addressLabel, joinedAt }: RosterEntry): string {
  return dotted(addressLabel, t("Joined {date}", { date: dateWords(joinedAt) }));
}

export function promotionWarning(member: RosterEntry): string {
  return `${memberDetails(member)}\n\n${t("A coordinator sees members' addresses, can invite and remove people, and can make others coordinators.")}`;
}

export function nobodyFound(): { title: string; hint: string } {
  return { title: t("Nobody found"), hint: t("Check the spelling, or try part of the name.") };
}

export function namesOfGroups(groups: Pick<Group, "id" | "name">[], groupIds: GroupId[]): string {
  return groups
    .filter(({ id }) => groupIds.includes(id))
    .map(({ name }) => name)
    .join(", ");
}
