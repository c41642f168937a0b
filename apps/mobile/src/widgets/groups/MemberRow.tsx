import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Member } from "@watch/shared/contracts/groups";
import type { ComponentProps, ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, "title" | "leading"> & {
  member: Pick<Member, "userId" | "displayName"> & Partial<Member>;
};

export function MemberRow({ member, ...row }: MemberRowProps): ReactNode {
  const { userId, displayName, photoUrl } = member;
  const isMe = userId === useAccount().userId;
  return (
    <ListRow
      leading={<Avatar blue name={displayName} photoUrl={photoUrl} shape="round" />}
      title={isMe ? `${displayName} (you)` : displayName}
      {...row}
    />
  );
}

export function RoleChip({ role }: Pick<Member, "role">): ReactNode {
  return role === "coordinator" && <Chip kind="blue" label="Coordinator" />;
}
