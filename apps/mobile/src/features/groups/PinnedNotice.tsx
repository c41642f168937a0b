import { useGroupSummary } from "@watch/client-core/features/groups/admin-queries";
import { useChangeGroup, useMarkPinnedNoticeRead } from "@watch/client-core/features/groups/queries";
import { paragraph } from "@watch/shared/contracts/fields";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import type { ReactNode } from "react";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { TextSheet } from "@/ui/TextSheet";
import { toast, toastError } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";
import { dateWords, dotted } from "@/widgets/groups/words";
import type { GroupPartProps, GroupSheetProps } from "./sheets";

function byline({ authorName, pinnedAt }: NonNullable<Group["pin"]>): string {
  return dotted(authorName, dateWords(pinnedAt));
}

type PinnedBannerProps = { group: Group; brief: boolean; onOpen: () => void };

/** A notice counts as read once it is opened or acknowledged, not when it is merely displayed. */
export function PinnedBanner({ group, brief, onOpen }: PinnedBannerProps): ReactNode {
  const styles = useStyles();
  const reading = useMarkPinnedNoticeRead();
  const { id, pin, pinnedNotice } = group;
  if (!pin) return null;
  const isNew = !pin.read && mayDo(group, "post");
  const params = { id, pinId: pin.id };

  function open(): void {
    if (isNew) reading.mutate({ params });
    onOpen();
  }

  return (
    <Stack gap="none" style={styles.banner}>
      <Touchable onPress={open} role="button" style={styles.words}>
        <Row gap="xs">
          <Icon glyph={Pin} size={14} tone="pinned" />
          <Text numberOfLines={1} tone="pinned" variant="label">
            {dotted(isNew ? "New notice" : "Pinned", byline(pin))}
          </Text>
        </Row>
        <Text numberOfLines={brief ? 1 : isNew ? 4 : 2} tone="strong" variant="message">
          {pinnedNotice}
        </Text>
      </Touchable>
      {isNew && !brief && (
        <Row style={styles.acknowledge}>
          <Button
            busy={reading.isPending}
            icon={Check}
            kind="outline"
            label="I have read it"
            onPress={() => reading.mutate({ params }, { onError: toastError })}
            size="small"
          />
        </Row>
      )}
    </Stack>
  );
}

export function readersWords({ pinReaders, joined }: { pinReaders: number; joined: number }): string {
  return `Read by ${pinReaders} of ${joined}`;
}

function Readers({ groupId }: { groupId: GroupId }): ReactNode {
  const { data } = useGroupSummary(groupId);
  return (
    <Text tone="muted" variant="secondary">
      {data && readersWords(data)}
    </Text>
  );
}

export function PinnedNoticeSheet({ group, openSheet }: GroupPartProps): ReactNode {
  const change = useChangeGroup();
  if (!group.pin) return null;

  const unpin = (): void =>
    void change
      .mutateAsync({ params: { id: group.id }, body: { pinnedNotice: null } })
      .then(() => toast("Notice taken down"), toastError);
  const actions: SheetAction[] = [
    { label: "Change the notice", icon: Pencil, onPress: () => openSheet("editPinnedNotice") },
    { label: "Take it down", icon: PinOff, destructive: true, onPress: unpin },
  ];

  return (
    <Sheet
      actions={mayDo(group, "administer") ? actions : []}
      onClose={() => openSheet(null)}
      subtitle={byline(group.pin)}
      title="Pinned notice"
    >
      <Text selectable tone="strong">
        {group.pinnedNotice}
      </Text>
      {mayDo(group, "readAdmin") && <Readers groupId={group.id} />}
    </Sheet>
  );
}

export function PinnedNoticeEditor({ group, onClose }: GroupSheetProps): ReactNode {
  const change = useChangeGroup();
  return (
    <TextSheet
      field={{
        label: "Notice",
        hint: "It stays at the top of the group, and every member is notified.",
        multiline: true,
      }}
      initial={group.pinnedNotice ?? ""}
      onClose={onClose}
      onSave={(pinnedNotice) => change.mutateAsync({ params: { id: group.id }, body: { pinnedNotice } })}
      schema={paragraph(1, sizes.pinnedNotice)}
      submitLabel="Pin and notify"
      title={group.pin ? "Change the notice" : "Pin a notice"}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  banner: { borderRadius: radius.card, backgroundColor: colours.pinnedFill },
  words: { gap: 2, paddingVertical: space.sm, paddingHorizontal: space.md },
  acknowledge: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
