import { useAddGroup, useReopenAlert } from "@watch/client-core/features/emergency/changes";
import { hasWaitedInVain } from "@watch/client-core/features/emergency/status-messages";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { mayDo } from "@watch/shared/rules/group-access";
import { waitLeftMs } from "@watch/shared/rules/waiting";
import BellRing from "lucide-react-native/icons/bell-ring";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { TapGuard } from "@/ui/TapGuard";
import { Text } from "@/ui/Text";
import { useServerNow } from "@/widgets/use-server-now";

/** What else the sender can try, once nobody has said that they are coming. */
export function NobodyComing({ alert }: { alert: Alert }): ReactNode {
  const now = useServerNow(1000);
  const repeat = useReopenAlert();
  const add = useAddGroup();
  const others = (useMyGroups().data?.items ?? []).filter(
    (group) => mayDo(group, "post") && group.memberCount > 1 && !alert.groupIds.includes(group.id),
  );
  const { id, reach, repeatCount, reopenedAt } = alert;
  if (reach.coming > 0 || (repeatCount === 0 && !hasWaitedInVain(alert, now))) return null;

  const seconds = reopenedAt
    ? Math.ceil(waitLeftMs(new Date(reopenedAt), alertTiming.betweenRepeatsMs, now) / 1000)
    : 0;
  const mayRepeat = repeatCount < sizes.alertRepeats && alert.cannotHelpCount < reach.members;
  const error = repeat.error ?? add.error;
  return (
    <Stack gap="sm">
      {error && <Callout kind="danger" message={errorMessage(error)} title={t("That did not get through")} />}
      {mayRepeat && seconds === 0 && (
        <Button
          busy={repeat.isPending}
          icon={BellRing}
          label={t("Tell everyone again")}
          onPress={() => repeat.mutate({ params: { id } })}
          size="large"
        />
      )}
      {mayRepeat && seconds > 0 && (
        <Text centred tone="muted">
          {t("Your alert was sent again. You can repeat it in {seconds} s.", { seconds })}
        </Text>
      )}
      {others.map((group) => (
        <Button
          busy={add.isPending && add.variables.groupId === group.id}
          icon={UserPlus}
          key={group.id}
          kind="outline"
          label={t("Also alert {name}", { name: group.name })}
          onPress={() => add.mutate({ alertId: id, groupId: group.id })}
          size="large"
        />
      ))}
      {/* A double tap must not land on the button that moves into its place. */}
      <TapGuard key={`${repeatCount} ${others.length}`} />
    </Stack>
  );
}
