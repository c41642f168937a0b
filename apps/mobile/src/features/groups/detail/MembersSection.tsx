import { useNavigation } from "@react-navigation/native";
import { useMembers } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Member } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { space } from "@/theme/scales";
import { Button, Link } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { useSearch } from "@/ui/use-search";
import { MemberRow, RoleChip } from "@/widgets/groups/MemberRow";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import { countOf, nobodyFound } from "@/widgets/groups/words";
import type { GroupPartProps } from "../sheets";

export function MembersSection({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const myId = useAccount().userId;
  const search = useSearch();
  const members = useMembers(group.id, search.words);
  useFreshGroup(group.id);

  return (
    <FixedScreen>
      <Stack padded style={{ paddingVertical: space.sm }}>
        <SearchField label="Search members" {...search.field} />
      </Stack>
      <PagedList
        empty={nobodyFound}
        footer={
          search.words === "" ? (
            <Stack gap="sm" style={{ padding: space.lg }}>
              {mayDo(group, "administer") && (
                <Button
                  icon={UserPlus}
                  kind="grey"
                  label="Invite people"
                  onPress={() => navigation.navigate("Invite", { groupId: group.id })}
                />
              )}
              <Link centred label="Leave group" onPress={() => openSheet("leave")} tone="danger" />
            </Stack>
          ) : undefined
        }
        header={
          <Stack padded>
            <Text tone="muted" variant="secondary">
              {countOf(group.memberCount, "member")}.{" "}
              {group.memberCount > 1 && "Tap a name to write to them."}
            </Text>
          </Stack>
        }
        keyOf={({ userId }: Member) => userId}
        query={members}
        renderItem={(member) => (
          <MemberRow
            member={member}
            {...(member.userId !== myId && {
              onPress: () => navigation.navigate("Conversation", { userIds: [member.userId] }),
              trailing: <Icon glyph={MessageCircle} tone="muted" />,
            })}
          >
            <RoleChip role={member.role} />
          </MemberRow>
        )}
      />
    </FixedScreen>
  );
}
