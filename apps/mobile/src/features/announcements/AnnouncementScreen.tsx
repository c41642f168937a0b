import { useAnnouncement } from "@watch/client-core/features/announcements/queries";
import { useGroup } from "@watch/client-core/features/groups/queries";
import { markSeen } from "@watch/client-core/features/unread/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Announcement } from "@watch/shared/contracts/announcements";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { lastDayBefore } from "@watch/shared/rules/calendar-days";
import { mayDo } from "@watch/shared/rules/group-access";
import { type ReactNode, useEffect } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { Chip } from "@/ui/Badge";
import { LinkedText } from "@/ui/LinkedText";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { useAudienceName } from "@/widgets/groups/AudienceName";
import { PhotoGrid } from "@/widgets/uploads/PhotoGrid";
import { useBeingRead } from "@/widgets/use-being-read";
import { AnnouncementActions } from "./AnnouncementActions";
import { PdfRow } from "./PdfRow";
import { byline } from "./printed-announcement";
import { Readers } from "./Readers";
import { NameMarks } from "@/widgets/groups/NameMarks";

export function AnnouncementScreen({ route }: ScreenProps<"Announcement">): ReactNode {
  return (
    <Screen>
      <Loaded query={useAnnouncement(route.params.announcementId)}>
        {(notice) => <Details notice={notice} />}
      </Loaded>
    </Screen>
  );
}

function Details({ notice }: { notice: Announcement }): ReactNode {
  const { id, position, title, text, files, endsAt } = notice;
  const account = useAccount();
  const group = useGroup(notice.groupId).data;
  const audience = useAudienceName(notice);
  const beingRead = useBeingRead();
  useEffect(() => {
    if (beingRead) void markSeen(account, [{ subjectId: id, position }]);
  }, [account, beingRead, id, position]);

  return (
    <>
      <Stack gap="xs">
        <Text tone="muted" variant="secondary" weight="medium">
          {audience}
        </Text>
        {title ? <Text variant="title">{title}</Text> : null}
        <Row wrap>
          <Text tone="muted" variant="secondary">
            {byline(notice)}
          </Text>
          <NameMarks userId={notice.authorId} within={[notice.groupId]} />
          {notice.editedAt !== null && <Chip kind="muted" label={t("Edited")} />}
          {notice.pinned && <Chip kind="pinned" label={t("Pinned")} />}
          {endsAt !== null && (
            <Chip
              kind="muted"
              label={t("Until {day}", { day: formatDate(lastDayBefore(endsAt), "6 Jan 2027") })}
            />
          )}
        </Row>
      </Stack>
      <LinkedText tone="strong">{text}</LinkedText>
      {files.map((file) => file.format === "pdf" && <PdfRow file={file} key={file.url} />)}
      <PhotoGrid urls={files.filter(({ format }) => format === "jpg").map(({ url }) => url)} />
      {group && mayDo(group, "readAdmin") && (
        <>
          <AnnouncementActions
            language={group.language}
            mayChange={mayDo(group, "administer")}
            notice={notice}
          />
          <Readers mayRemind={mayDo(group, "administer")} noticeId={id} />
        </>
      )}
    </>
  );
}
