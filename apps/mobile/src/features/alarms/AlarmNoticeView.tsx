import {
  useAlarmNotice,
  useChangeAlarmNotice,
  useDeleteAlarmNotice,
} from "@watch/client-core/features/alarms/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlarmId } from "@watch/shared/contracts/ids";
import type { AlarmNotice } from "@watch/shared/contracts/alarms";
import { ageWords } from "@watch/shared/rules/age-words";
import {
  alarmWords,
  nextAlarmStatuses,
  type ShownAlarmStatus,
  shownAlarmStatus,
} from "@watch/shared/rules/alarms";
import type { ComponentProps, ReactNode } from "react";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { Call112 } from "@/widgets/Call112";
import { alarmTitle } from "@/widgets/feed/AlarmRow";
import { useGroupNames } from "@/widgets/feed/use-group-names";
import { useServerNow } from "@/widgets/use-server-now";
import { usePostSeen } from "@/widgets/use-seen";
import { LinkedText } from "@/ui/LinkedText";
import { t } from "@watch/shared/i18n/translate";
import { postedWords } from "@/widgets/feed/posted-words";
import { DeletePostButton } from "@/widgets/feed/DeletePostButton";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import { ComplaintLink } from "@/widgets/complaints/ComplaintLink";
import { NameMarks } from "@/widgets/groups/NameMarks";

function standing(
  status: ShownAlarmStatus,
): Pick<ComponentProps<typeof Callout>, "kind" | "icon" | "message"> {
  const standings = {
    triggered: {
      kind: "pinned",
      icon: AlarmSmoke,
      message: t("The burglar alarm has gone off. It is not known yet whether it is real."),
    },
    false_alarm: { kind: "success", message: t("There is nothing that neighbours need to do.") },
    real_incident: {
      kind: "emergency",
      message: t("This is real. Keep your distance, and call 112 if anyone is in danger."),
    },
    unconfirmed: {
      kind: "info",
      message: t("A day has passed with no word on whether the alarm was false or real."),
    },
  } as const;
  return standings[status];
}

export function AlarmNoticeView({ id, onStartNew }: { id: AlarmId; onStartNew: () => void }): ReactNode {
  const { userId } = useAccount();
  const query = useAlarmNotice(id);
  const now = useServerNow();
  const notice = query.data;
  const groupNames = useGroupNames(notice?.groupIds ?? []);
  usePostSeen("alarm", notice?.id);
  if (!notice) return <PendingState query={query} />;
  const status = shownAlarmStatus(notice, now);

  return (
    <Screen margin="form">
      <Stack gap="xs">
        <Row wrap>
          <Text variant="heading">{alarmTitle(notice, userId)}</Text>
          <NameMarks userId={notice.ownerId} within={notice.groupIds} />
        </Row>
        {notice.ownerAreaLabel ? <Text>{notice.ownerAreaLabel}</Text> : null}
        <Text tone="muted" variant="secondary">
          {postedWords(notice.createdAt, now, groupNames)}
          {notice.updatedAt !== notice.createdAt &&
            ` · ${t("Updated {age}", { age: ageWords(notice.updatedAt, now) })}`}
        </Text>
      </Stack>
      <Callout announced title={alarmWords[status]()} {...standing(status)} />
      {notice.note ? <LinkedText>{notice.note}</LinkedText> : null}
      {status === "real_incident" && <Call112 />}
      {notice.ownerId === userId && <OwnerActions notice={notice} onStartNew={onStartNew} />}
      <Deletion notice={notice} />
      {notice.ownerId !== userId && <ComplaintLink postId={notice.id} postType="alarm" />}
    </Screen>
  );
}

function Deletion({ notice }: { notice: AlarmNotice }): ReactNode {
  const removal = useDeleteAlarmNotice(notice);
  return (
    <Row>
      <DeletePostButton
        busy={removal.isPending}
        onDelete={() => removal.mutateAsync({ params: { id: notice.id } })}
        post={{ authorId: notice.ownerId, groupIds: notice.groupIds }}
        question={{
          title: t("Delete this notice?"),
          message: t("It is deleted for everyone. This does not tell them that it was a false alarm."),
          confirmLabel: t("Delete notice"),
        }}
      />
    </Row>
  );
}

function OwnerActions({ notice, onStartNew }: { notice: AlarmNotice; onStartNew: () => void }): ReactNode {
  const change = useChangeAlarmNotice();
  return (
    <Stack>
      {nextAlarmStatuses(notice.status).map((status) => (
        <Button
          busy={change.isPending && change.variables.body.status === status}
          key={status}
          kind="outline"
          label={status === "false_alarm" ? t("Mark as false alarm") : t("Mark as real incident")}
          onPress={() =>
            change.mutate({ params: { id: notice.id }, body: { status } }, { onError: toastError })
          }
        />
      ))}
      <Link centred label={t("Send a new notice")} onPress={onStartNew} />
    </Stack>
  );
}
