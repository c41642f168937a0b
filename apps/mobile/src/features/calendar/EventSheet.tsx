import { useNavigation } from "@react-navigation/native";
import {
  discardRefusedEvent,
  queueEventWrite,
  type ShownEvent,
} from "@watch/client-core/features/calendar/writes";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useDelayReason } from "@watch/client-core/platform/write-queue/delays";
import { periodInWords } from "@watch/shared/rules/calendar-days";
import { mayDo } from "@watch/shared/rules/group-access";
import { lightFormat } from "date-fns/lightFormat";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useConfirm } from "@/ui/confirm";
import { Callout } from "@/ui/Callout";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { useComplaintAction } from "@/widgets/complaints/use-complaint-action";
import { AudienceName } from "@/widgets/groups/AudienceName";
import { usePostSeen } from "@/widgets/use-seen";
import { eventTypes } from "./event-types";
import { LinkedText } from "@/ui/LinkedText";
import { t } from "@watch/shared/i18n/translate";
import { MarkedNames, NameMarks } from "@/widgets/groups/NameMarks";

function Audience({ event }: { event: ShownEvent }): ReactNode {
  const { visibleGroupIds, visiblePeople, sectionIds } = event;
  const isShared = visibleGroupIds.length + visiblePeople.length > 0;
  return (
    <Stack gap="none">
      <Text tone="muted" variant="secondary">
        {isShared ? t("Shared with") : t("Only you can see this event.")}
      </Text>
      {visibleGroupIds.map((groupId) => (
        <Text key={groupId} variant="secondary">
          <AudienceName groupId={groupId} sectionIds={sectionIds} />
        </Text>
      ))}
      <MarkedNames people={visiblePeople} />
    </Stack>
  );
}

/** Stays mounted with no event, since the delete confirmation stays open after the sheet closes. */
export function EventSheet({
  event,
  onClose,
}: {
  event: ShownEvent | undefined;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const confirm = useConfirm();
  const complaintAction = useComplaintAction();
  const groups = useMyGroups().data?.items ?? [];
  const delayReason = useDelayReason(event?.id ?? "");
  usePostSeen("event", event?.id);
  if (!event) return null;
  const isMine = event.ownerId === account.userId;

  async function erase(target: ShownEvent): Promise<void> {
    const message = isMine
      ? t("It is deleted for you and for everyone who could see it.")
      : t("It is taken out of the groups that you coordinate.");
    if (
      await confirm({
        title: t("Delete “{title}”?", { title: target.title }),
        message,
        confirmLabel: t("Delete event"),
        destructive: true,
      })
    ) {
      await queueEventWrite(account, "erase", target).catch(toastError);
    }
  }

  const deletion = { label: t("Delete"), icon: Trash, destructive: true, onPress: () => void erase(event) };
  const coordinates = groups.some(
    (group) => event.visibleGroupIds.includes(group.id) && mayDo(group, "administer"),
  );
  const mayEdit = isMine || (coordinates && event.type !== "away");
  const othersAction = coordinates ? deletion : complaintAction({ postType: "event", postId: event.id });
  const actions: SheetAction[] = [
    {
      label: t("Edit"),
      icon: Pencil,
      onPress: () =>
        navigation.navigate("EventForm", {
          eventId: event.id,
          day: lightFormat(event.startsAt, "yyyy-MM-dd"),
        }),
    },
    event.error === undefined
      ? deletion
      : {
          label: t("Discard what was not saved"),
          icon: Undo,
          destructive: true,
          onPress: () => void discardRefusedEvent(account, event.id).catch(toastError),
        },
  ];

  return (
    <Sheet
      actions={event.pending === "erase" ? [] : mayEdit ? actions : [othersAction]}
      onClose={onClose}
      subtitle={`${eventTypes[event.type].label()} · ${isMine ? t("You") : event.ownerName}`}
      title={event.title}
    >
      <Stack>
        <Row wrap>
          <NameMarks userId={event.ownerId} within={event.visibleGroupIds} />
        </Row>
        {event.error !== undefined && <Callout kind="danger" message={event.error} title={t("Not saved")} />}
        {event.pending && (
          <Callout
            message={delayReason ?? t("Others will see this change once you are back online.")}
            title={t("Pending")}
          />
        )}
        <Text weight="medium">{periodInWords(event)}</Text>
        {event.note ? <LinkedText variant="message">{event.note}</LinkedText> : null}
        {event.editorName ? (
          <Text tone="muted" variant="secondary">
            {t("Changed by {name}", { name: event.editorName })}
          </Text>
        ) : null}
        {mayEdit && <Audience event={event} />}
      </Stack>
    </Sheet>
  );
}
