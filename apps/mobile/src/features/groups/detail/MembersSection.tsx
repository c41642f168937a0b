import { useNavigation } from "@react-navigation/native";
import { useMembers } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Member } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserPlus from "lucide-react-native/icons/user-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { space } from "@/theme/scales";
import { Button, IconButton, Link } from "@/ui/Button";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { useSearch } from "@/ui/use-search";
import { MemberRow, RoleChip } from "@/widgets/groups/MemberRow";
import { useFreshGroup } from "@/widgets/groups/use-fresh-group";
import { nobodyFound } from "@/widgets/groups/words";
import { Sheet } from "@/ui/Sheet";
import { useBlockAction } from "@/widgets/blocks/use-block-action";
import type { GroupPartProps } from "../sheets";

export function MembersSection({ group, openSheet }: GroupPartProps): ReactNode {
  const navigation = useNavigation();
  const myId = useAccount().userId;
  const search = useSearch();
  const members = useMembers(group.id, search.words);
  const [chosen, setChosen] = useState<Member>();
  const { blockAction, blockSheet } = useBlockAction();
  useFreshGroup(group.id);
  const writeTo = ({ userId }: Member): void => navigation.navigate("Conversation", { userIds: [userId] });

  return (
    <FixedScreen>
      <Stack padded style={{ paddingVertical: space.sm }}>
        <SearchField label={t("Search members")} {...search.field} />
      </Stack>
      <PagedList
        empty={nobodyFound()}
        footer={
          search.words === "" ? (
            <Stack gap="sm" style={{ padding: space.lg }}>
              {mayDo(group, "administer") && (
                <Button
                  icon={UserPlus}
                  kind="grey"
                  label={t("Invite people")}
                  onPress={() => navigation.navigate("Invite", { groupId: group.id })}
                />
              )}
              <Link centred label={t("Leave group")} onPress={() => openSheet("leave")} tone="danger" />
            </Stack>
          ) : undefined
        }
        header={
          <Stack padded>
            <Text tone="muted" variant="secondary">
              {t("{count, plural, one {# member} other {# members}}", { count: group.memberCount })}.{" "}
              {group.memberCount > 1 && t("Tap a name to write to them.")}
            </Text>
          </Stack>
        }
        keyOf={({ userId }: Member) => userId}
        query={members}
        renderItem={(member) => (
          <Row gap="none">
            <Stack grow>
              <MemberRow member={member} onPress={member.userId === myId ? undefined : () => writeTo(member)}>
                <RoleChip role={member.role} title={member.title} />
              </MemberRow>
            </Stack>
            {member.userId !== myId && (
              <IconButton
                icon={Ellipsis}
                label={t("Options for {name}", { name: member.displayName })}
                onPress={() => setChosen(member)}
                tone="muted"
              />
            )}
          </Row>
        )}
      />
      {chosen && (
        <Sheet
          actions={[
            { label: t("Send a message"), icon: MessageCircle, onPress: () => writeTo(chosen) },
            blockAction(chosen),
          ]}
          onClose={() => setChosen(undefined)}
          title={chosen.displayName}
        />
      )}
      {blockSheet}
    </FixedScreen>
  );
}
