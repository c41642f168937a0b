import type { ShownEvent } from "@watch/client-core/features/calendar/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import { periodInWords } from "@watch/shared/rules/calendar-days";
import type { ReactNode } from "react";
import { Chip } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { eventTypes } from "./event-types";
import { NameMarks } from "@/widgets/groups/NameMarks";

export function EventRow({ event, onPress }: { event: ShownEvent; onPress: () => void }): ReactNode {
  const { label, icon } = eventTypes[event.type];
  const isMine = event.ownerId === useAccount().userId;
  return (
    <ListRow chevron icon={icon} onPress={onPress} subtitle={periodInWords(event)} title={event.title}>
      <Row wrap>
        <Text tone="muted" variant="secondary">
          {label()} · {isMine ? t("You") : event.ownerName}
        </Text>
        <NameMarks userId={event.ownerId} within={event.visibleGroupIds} />
        {event.pending && (
          <Chip kind="pinned" label={event.pending === "erase" ? t("Deletion pending") : t("Pending")} />
        )}
        {event.error !== undefined && <Chip kind="danger" label={t("Not saved")} />}
      </Row>
    </ListRow>
  );
}
