import { useNavigation } from "@react-navigation/native";
import { useMyGroups, useMyJoinRequests } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import Archive from "lucide-react-native/icons/archive";
import KeyRound from "lucide-react-native/icons/key-round";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { memo, type ReactNode } from "react";
import { useBadges, useUnreadIn } from "@watch/client-core/features/unread/queries";
import { t } from "@watch/shared/i18n/translate";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { SectionHeader } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { EmptyState, PendingState } from "@/ui/States";
import { RoleChip } from "@/widgets/groups/MemberRow";
import { typeAndSize, typeIcons } from "./GroupIdentity";
import { MyRequests } from "./join/MyRequests";

/** Chat is left out, since the Chats tab counts it. */
export function useGroupsBadge(): number {
  const groups = useMyGroups().data?.items ?? [];
  const { posts } = useBadges();
  return groups
    .filter(({ archived }) => !archived)
    .reduce((sum, { waitingCount = 0, pin }) => sum + waitingCount + Number(pin?.read === false), posts);
}

const GroupRow = memo(function GroupRow({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const { id, name, type, role, archived, pin, waitingCount } = group;
  const { posts, messages } = useUnreadIn(id);
  return (
    <ListRow
      leading={<Avatar blue={!archived} icon={archived ? Archive : typeIcons[type]} name={name} size={40} />}
      onPress={() => navigation.navigate("Group", { groupId: id })}
      subtitle={typeAndSize(group)}
      title={name}
      unread={posts + messages}
    >
      <Row gap="xs" wrap>
        <RoleChip role={role} />
        {!archived && pin?.read === false && <Chip icon={Pin} kind="pinned" label={t("New notice")} />}
        {!archived && waitingCount ? (
          <Chip
            kind="pinned"
            label={t("{count, plural, one {# waiting} other {# waiting}}", { count: waitingCount })}
          />
        ) : null}
      </Row>
    </ListRow>
  );
});

export function GroupsTab(): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups();
  const hasRequests = Boolean(useMyJoinRequests().data?.items.length);
  const all = groups.data?.items ?? [];
  const archived = all.filter((group) => group.archived);

  return (
    <Screen margin="none">
      {hasRequests && (
        <Stack padded style={{ paddingTop: space.lg }}>
          <MyRequests />
        </Stack>
      )}
      {!groups.data && <PendingState query={groups} />}
      {groups.data && all.length === 0 && !hasRequests && (
        <EmptyState
          hint={t(
            "Your alerts reach only the people in your groups. Use the code from your invitation, or start a group yourself.",
          )}
          icon={Users}
          title={t("You are not in a group yet")}
        />
      )}
      <Stack gap="none" style={{ paddingTop: space.sm }}>
        {all.map((group) => !group.archived && <GroupRow group={group} key={group.id} />)}
      </Stack>
      <Row style={{ padding: space.lg }} wrap>
        <Button
          grow
          icon={KeyRound}
          kind={all.length === 0 && !hasRequests ? "blue" : "outline"}
          label={t("Join with code")}
          onPress={() => navigation.navigate("Join")}
        />
        <Button
          grow
          icon={Plus}
          kind="outline"
          label={t("Create a group")}
          onPress={() => navigation.navigate("CreateGroup")}
        />
      </Row>
      {archived.length > 0 && <SectionHeader count={archived.length} title={t("Archived")} />}
      {archived.map((group) => (
        <GroupRow group={group} key={group.id} />
      ))}
    </Screen>
  );
}
