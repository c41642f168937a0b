import { useAnnouncements } from "@watch/client-core/features/announcements/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { space } from "@/theme/scales";
import { NewChip } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { AudienceName } from "@/widgets/groups/AudienceName";

export function NoticeboardScreen({ navigation, route }: ScreenProps<"Noticeboard">): ReactNode {
  const groupId = route.params?.groupId;
  const group = useMyGroups().data?.items.find(({ id }) => id === groupId);
  const [list, setList] = useState<"current" | "ended">("current");

  const header =
    group && mayDo(group, "readAdmin") ? (
      <Stack padded style={{ paddingVertical: space.sm }}>
        <SegmentedControl
          label={t("Notices")}
          onChange={setList}
          segments={[
            { value: "current", label: t("Current", {}, "notices") },
            { value: "ended", label: t("Ended", {}, "notices") },
          ]}
          value={list}
        />
      </Stack>
    ) : undefined;
  const footer =
    group && mayDo(group, "administer") ? (
      <Stack padded style={{ paddingVertical: space.md }}>
        <Button
          icon={Plus}
          label={t("New notice")}
          onPress={() => navigation.navigate("AnnouncementForm", { groupId: group.id })}
        />
      </Stack>
    ) : undefined;

  return (
    <FixedScreen footer={footer}>
      <PagedList
        empty={{
          icon: StickyNote,
          title: t("No notices"),
          hint:
            list === "ended"
              ? t("A notice moves here after its last day. Only coordinators see it then.")
              : t("Notices from the coordinators appear here, and on Home."),
        }}
        header={header}
        keyOf={({ id }) => id}
        query={useAnnouncements(groupId, list === "ended")}
        renderItem={(notice) => (
          <ListRow
            chevron
            icon={notice.pinned ? Pin : StickyNote}
            onPress={() => navigation.navigate("Announcement", { announcementId: notice.id })}
            subtitle={notice.text}
            subtitleLines={2}
            title={notice.title || t("Notice")}
            trailing={!notice.read && <NewChip />}
          >
            <Text tone="muted" variant="caption">
              <AudienceName groupId={notice.groupId} sectionIds={notice.sectionIds} /> ·{" "}
              {formatDate(notice.editedAt ?? notice.createdAt, "6 Jan 2027")}
            </Text>
          </ListRow>
        )}
      />
    </FixedScreen>
  );
}
