import { useNavigation } from "@react-navigation/native";
import { isFinalError } from "@watch/client-core/platform/http/errors";
import { useGroup } from "@watch/client-core/features/groups/queries";
import { groupChatId } from "@watch/shared/contracts/ids";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import Archive from "lucide-react-native/icons/archive";
import Info from "lucide-react-native/icons/info";
import Users from "lucide-react-native/icons/users";
import { Activity, type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { space } from "@/theme/scales";
import { IconButton } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { FixedScreen, Screen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Column, Row, Stack } from "@/ui/Stack";
import { EmptyState, PendingState } from "@/ui/States";
import { ConversationView } from "@/widgets/chat/ConversationView";
import { GroupFeed } from "@/widgets/feed/GroupFeed";
import { HeaderEmergency } from "@/widgets/HeaderEmergency";
import type { GroupSection, ScreenProps } from "@/navigation/routes";
import { useWide } from "@/ui/use-wide";
import { AdminSection } from "../admin/AdminSection";
import type { GroupSheet } from "../sheets";
import { GroupSheets } from "./GroupSheets";
import { MembersSection } from "./MembersSection";
import { useGroupParts } from "./use-group-parts";
import { NoticeboardLine, PinnedBanner } from "../PinnedNotice";

/** Below this, the pinned notice keeps to one line, and to the feed, since it does not scroll away. */
const ROOMY_HEIGHT = 560;

const emergencyOnly = (): ReactNode => <HeaderEmergency />;

export function GroupScreen({ navigation, route }: ScreenProps<"Group">): ReactNode {
  const { groupId, section } = route.params;
  const query = useGroup(groupId);

  if (query.data) return <GroupDetail group={query.data} key={groupId} wanted={section} />;
  return (
    <Screen centred>
      {isFinalError(query.error) ? (
        <EmptyState
          action={{
            label: t("See your groups"),
            icon: Users,
            onPress: () => navigation.popTo("Tabs", { screen: "Groups" }),
          }}
          hint={t(
            "You may have left or been removed, or the group may have been deleted. Your alerts do not reach it.",
          )}
          title={t("You are not in this group")}
        />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}

function GroupDetail({ group, wanted }: { group: Group; wanted: GroupSection | undefined }): ReactNode {
  const navigation = useNavigation<ScreenProps<"Group">["navigation"]>();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const [sheet, openSheet] = useState<GroupSheet | null>(null);
  // Someone alone in a group has nothing to read yet, and people to invite.
  const [opening] = useState<GroupSection>(group.memberCount === 1 ? "admin" : "feed");
  const wide = useWide();
  const segments = useGroupParts(group);
  const part = segments.find(({ value }) => value === (wanted ?? opening)) ?? segments[0]!;
  const section = part.value;
  // The pane beside it names the group, and marks the part that the route names.
  const headerTitle = wide ? part.label : group.name;
  useLayoutEffect(
    () => navigation.setOptions({ title: group.name, headerTitle }),
    [navigation, group.name, headerTitle],
  );
  useEffect(() => {
    if (wide && wanted !== section) navigation.setParams({ section });
  }, [navigation, wide, wanted, section]);

  useLayoutEffect(() => {
    const buttons = (
      <Row gap="none">
        <IconButton icon={Info} label={t("About this group")} onPress={() => openSheet("about")} />
        <HeaderEmergency />
      </Row>
    );
    navigation.setOptions({ headerRight: () => buttons });
    return () => navigation.setOptions({ headerRight: emergencyOnly });
  }, [navigation]);

  return (
    <Stack gap="none" grow>
      <Column>
        <Stack gap="sm" padded style={{ paddingTop: space.sm, paddingBottom: space.xs }}>
          {!wide && (
            <SegmentedControl
              label={t("Parts of the group")}
              onChange={(next) => navigation.setParams({ section: next })}
              segments={segments}
              value={section}
            />
          )}
          {group.archived && (
            <Callout
              icon={Archive}
              kind="warning"
              message={t("Archived: read-only, and it carries no alerts.")}
            />
          )}
          {(section === "feed" || (roomy && section !== "admin")) && (
            <PinnedBanner brief={!roomy || section !== "feed"} group={group} />
          )}
          {roomy && section === "feed" && <NoticeboardLine groupId={group.id} />}
        </Stack>
      </Column>
      {section === "feed" && (
        <FixedScreen>
          <GroupFeed groupId={group.id} />
        </FixedScreen>
      )}
      {/* Hidden and not removed, so that a half-written message survives a look at another section. */}
      <Activity mode={section === "chat" ? "visible" : "hidden"}>
        <FixedScreen>
          <ConversationView conversationId={groupChatId(group.id)} />
        </FixedScreen>
      </Activity>
      {section === "members" && <MembersSection group={group} openSheet={openSheet} />}
      {section === "admin" && <AdminSection group={group} openSheet={openSheet} />}
      <GroupSheets group={group} openSheet={openSheet} sheet={sheet} />
    </Stack>
  );
}
