import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { format } from "date-fns/format";

export function countOf(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? noun : plural}`;
}

export function dateWords(instant: string): string {
  return format(instant, "d MMM yyyy");
}

export function dotted(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Details that tell two members with the same name apart. */
export function memberDetails({ addressLabel, joinedAt }: RosterEntry): string {
  return dotted(addressLabel, `Joined ${dateWords(joinedAt)}`);
}

export function promotionWarning(member: RosterEntry): string {
  return `${memberDetails(member)}\n\nA coordinator sees members' addresses, and can invite, promote and remove people.`;
}

export const nobodyFound = { title: "Nobody found", hint: "Check the spelling, or try part of the name." };

export function namesOfGroups(groups: Pick<Group, "id" | "name">[], groupIds: GroupId[]): string {
  return groups
    .filter(({ id }) => groupIds.includes(id))
    .map(({ name }) => name)
    .join(", ");
}
