import { useNavigation } from "@react-navigation/native";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlarmNotice } from "@watch/shared/contracts/alarms";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import { alarmWords, type ShownAlarmStatus, shownAlarmStatus } from "@watch/shared/rules/alarms";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import type { ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip, type ChipKind, NewChip } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { NameMarks } from "../groups/NameMarks";

const chipKinds: Record<ShownAlarmStatus, ChipKind> = {
  triggered: "pinned",
  false_alarm: "green",
  real_incident: "emergency",
  unconfirmed: "muted",
};

export function alarmTitle({ ownerId, ownerName }: AlarmNotice, userId: UserId): string {
  return ownerId === userId ? t("Your burglar alarm") : t("{name}’s burglar alarm", { name: ownerName });
}

type AlarmRowProps = { notice: AlarmNotice; now: Date; groupNames: string; isNew: boolean };

export function AlarmRow({ notice, now, groupNames, isNew }: AlarmRowProps): ReactNode {
  const navigation = useNavigation();
  const whereabouts = [notice.ownerAreaLabel, groupNames].filter(Boolean).join(" · ");
  const status = shownAlarmStatus(notice, now);
  return (
    <ListRow
      detail={ageWords(notice.createdAt, now)}
      leading={<Avatar icon={AlarmSmoke} name="Alarm" />}
      marks={<NameMarks userId={notice.ownerId} within={notice.groupIds} />}
      onPress={() => navigation.navigate("MyAlarm", { noticeId: notice.id })}
      title={alarmTitle(notice, useAccount().userId)}
    >
      {notice.note ? (
        <Text numberOfLines={2} variant="secondary">
          {notice.note}
        </Text>
      ) : null}
      {whereabouts ? (
        <Text numberOfLines={1} tone="muted" variant="caption">
          {whereabouts}
        </Text>
      ) : null}
      <Row wrap>
        {isNew && <NewChip />}
        <Chip kind={chipKinds[status]} label={alarmWords[status]()} />
      </Row>
    </ListRow>
  );
}
