import { useUnreadIn } from "@watch/client-core/features/unread/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import type { GroupSection } from "@/navigation/routes";

type GroupPart = { value: GroupSection; label: string; count?: number; noun?: "waiting" };

export function useGroupParts(group: Group): GroupPart[] {
  const unread = useUnreadIn(group.id);
  const parts: GroupPart[] = [
    { value: "feed", label: t("Feed"), count: unread.posts },
    { value: "chat", label: t("Chat"), count: unread.messages },
    { value: "members", label: t("Members") },
  ];
  if (group.role === "coordinator")
    parts.push({ value: "admin", label: t("Admin"), count: group.waitingCount, noun: "waiting" });
  return parts;
}
