import { useChangeMember } from "@watch/client-core/features/groups/admin-queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import { addDays } from "date-fns/addDays";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";

type PauseSheetProps = { groupId: GroupId; person: NamedPerson; paused?: boolean; onClose: () => void };

export function PauseSheet({ groupId, person, paused, onClose }: PauseSheetProps): ReactNode {
  const { userId, displayName } = person;
  const account = useAccount();
  const change = useChangeMember();

  function pauseFor(days: number): void {
    const pausedUntil = days > 0 ? addDays(account.serverNow(), days).toISOString() : null;
    change
      .mutateAsync({ params: { id: groupId, userId }, body: { pausedUntil } })
      .then(
        () =>
          toast(
            pausedUntil
              ? t("Posting is paused for {name}", { name: displayName })
              : t("{name} can post again", { name: displayName }),
          ),
        toastError,
      );
  }

  const actions: SheetAction[] = [
    { label: t("Pause for a day"), icon: Pause, onPress: () => pauseFor(1) },
    { label: t("Pause for a week"), icon: Pause, onPress: () => pauseFor(7) },
  ];
  if (paused) actions.unshift({ label: t("End the pause"), icon: Play, onPress: () => pauseFor(0) });

  return (
    <Sheet actions={actions} onClose={onClose} subtitle={displayName} title={t("Pause posting")}>
      <Text>
        {t(
          "They can read this group, but not post in it. They can still send and answer emergency alerts. They are told.",
        )}
      </Text>
    </Sheet>
  );
}
