import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useSections } from "@watch/client-core/features/groups/section-queries";
import type { GroupId, SectionId } from "@watch/shared/contracts/ids";

type Audience = { groupId: GroupId; sectionIds?: SectionId[] };

/** The group's name, and those of the sections that are its own: "Oak House (A, B)". */
export function useAudienceName({ groupId, sectionIds = [] }: Audience): string {
  const groupName = useMyGroups().data?.items.find(({ id }) => id === groupId)?.name ?? "";
  const names = useSections(groupId).flatMap(({ id, name }) => (sectionIds.includes(id) ? [name] : []));
  return names.length > 0 ? `${groupName} (${names.join(", ")})` : groupName;
}

export function AudienceName(audience: Audience): string {
  return useAudienceName(audience);
}
