import { useNavigation } from "@react-navigation/native";
import { useAnnouncements } from "@watch/client-core/features/announcements/queries";
import { useMarkPinnedNoticeRead } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import Check from "lucide-react-native/icons/check";
import Pin from "lucide-react-native/icons/pin";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";
import { dateWords, dotted } from "@/widgets/groups/words";
import { NewsLine } from "@/widgets/NewsLine";
import { t } from "@watch/shared/i18n/translate";
import { NameMarks } from "@/widgets/groups/NameMarks";

function byline({ authorName, pinnedAt }: NonNullable<Group["pin"]>): string {
  return dotted(authorName, dateWords(pinnedAt));
}

type PinnedBannerProps = { group: Group; brief: boolean };

/** A notice counts as read once it is opened or acknowledged, not when it is merely displayed. */
export function PinnedBanner({ group, brief }: PinnedBannerProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const reading = useMarkPinnedNoticeRead();
  const { id, pin, pinnedNotice } = group;
  if (!pin) return null;
  const isNew = !pin.read && mayDo(group, "post");
  const params = { id, pinId: pin.id };
  const open = (): void => navigation.navigate("Announcement", { announcementId: pin.id });

  return (
    <Stack gap="none" style={styles.banner}>
      <Touchable onPress={open} role="button" style={styles.words}>
        <Row gap="xs">
          <Icon glyph={Pin} size={14} tone="pinned" />
          <Text numberOfLines={1} tone="pinned" variant="label">
            {dotted(isNew ? t("New notice") : t("Pinned"), byline(pin))}
          </Text>
        </Row>
        {!brief && (
          <Row wrap>
            <NameMarks userId={pin.authorId} within={[group.id]} />
          </Row>
        )}
        <Text numberOfLines={brief ? 1 : isNew ? 4 : 2} tone="strong" variant="message">
          {pin.title ? `${pin.title}\n${pinnedNotice}` : pinnedNotice}
        </Text>
      </Touchable>
      {isNew && !brief && (
        <Row style={styles.acknowledge}>
          <Button
            busy={reading.isPending}
            icon={Check}
            kind="outline"
            label={t("I have read it")}
            onPress={() => reading.mutate({ params }, { onError: toastError })}
            size="small"
          />
        </Row>
      )}
    </Stack>
  );
}

/** Shown once the group has more than its pinned notice. */
export function NoticeboardLine({ groupId }: { groupId: GroupId }): ReactNode {
  const navigation = useNavigation();
  const others = useAnnouncements(groupId).data?.pages[0]?.items.filter(({ pinned }) => !pinned) ?? [];
  if (others.length === 0) return null;
  return (
    <NewsLine
      detail={dotted(...others.slice(0, 3).map(({ title, text }) => title || text))}
      icon={StickyNote}
      isNew={others.some(({ read }) => !read)}
      onPress={() => navigation.navigate("Noticeboard", { groupId })}
      title={t("Noticeboard")}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  banner: { borderRadius: radius.card, backgroundColor: colours.pinnedFill },
  words: { gap: 2, paddingVertical: space.sm, paddingHorizontal: space.md },
  acknowledge: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
