import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Member } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import type { ComponentProps, ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { ListRow } from "@/ui/ListRow";
import { CoordinatorChip, NamesakeMarkOf } from "./NameMarks";

type MemberRowProps = Omit<ComponentProps<typeof ListRow>, "title" | "leading"> & {
  member: Pick<Member, "userId" | "displayName"> & Partial<Member>;
};

export function MemberRow({ member, ...row }: MemberRowProps): ReactNode {
  const { userId, displayName, photoUrl } = member;
  const isMe = userId === useAccount().userId;
  return (
    <ListRow
      leading={<Avatar blue name={displayName} photoUrl={photoUrl} shape="round" />}
      marks={<NamesakeMarkOf userId={userId} />}
      title={isMe ? t("{name} (you)", { name: displayName }) : displayName}
      {...row}
    />
  );
}

export function RoleChip({ role, title }: Pick<Member, "role" | "title">): ReactNode {
  return role === "coordinator" && <CoordinatorChip title={title} />;
}
