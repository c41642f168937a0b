import { useAlert, useEndDrill, useResponders } from "@watch/client-core/features/alerts/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView, Responder } from "@watch/shared/contracts/alerts";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { timesOf } from "@/widgets/alerts/alert-times";
import { reachWords } from "@/widgets/alerts/responder-words";
import { responseWords } from "@watch/shared/rules/alert-answers";
import type { AlertChannel } from "@watch/shared/contracts/reach";
import { t } from "@watch/shared/i18n/translate";
import { useInviteAction } from "@/widgets/groups/use-invite-action";
import type { ScreenProps } from "@/navigation/routes";
import { useServerNow } from "@/widgets/use-server-now";
import { dotted } from "@/widgets/groups/words";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";

const channelWords: Record<AlertChannel, () => string> = {
  app: () => t("In the app"),
  sms: () => t("Texted"),
  ntfy: () => t("By ntfy"),
  mail: () => t("E-mailed"),
};

function resultWords(responder: Responder): string {
  const { reachedBy, delivered } = responder;
  const response = responseWords(responder, true);
  return reachedBy ? dotted(channelWords[reachedBy](), delivered ? response : t("No answer")) : response;
}

function DrillSummary({ drill }: { drill: AlertView }): ReactNode {
  const end = useEndDrill();
  const now = useServerNow();
  const active = drill.status === "active";
  const mayEnd = drill.senderId === useAccount().userId && active;

  return (
    <Stack padded style={styles.summary}>
      <Card kind="selected">
        <Text variant="heading">{active ? t("Drill in progress") : t("The drill is over")}</Text>
        <Text>{timesOf(drill, now)}</Text>
        <Text aria-live="polite" variant="action">
          {reachWords(drill.reach)}
        </Text>
      </Card>
      {mayEnd && (
        <Button
          busy={end.isPending}
          label={t("End the drill")}
          onPress={() => end.mutate({ params: { id: drill.id }, body: {} }, { onError: toastError })}
        />
      )}
      {drill.reach.delivered < drill.reach.members && (
        <Text tone="muted" variant="secondary">
          {t("Ask those whom it did not reach to open “Will alerts reach me?” in Settings.")}
        </Text>
      )}
    </Stack>
  );
}

/** Who got a drill and who answered, for the group's coordinators. */
function DrillResults({ drill }: { drill: AlertView }): ReactNode {
  const action = useInviteAction(useMyGroups().data?.items.find(({ id }) => drill.groupIds.includes(id)));
  return (
    <FixedScreen wide>
      <PagedList
        empty={{
          title: t("Nobody to reach"),
          hint: t("Invite your neighbours, then hold another drill."),
          action,
        }}
        header={<DrillSummary drill={drill} />}
        extraData={drill.status}
        keyOf={({ userId }) => userId}
        query={useResponders(drill.id)}
        renderItem={(responder) => (
          <ListRow
            leading={<Avatar name={responder.displayName} />}
            subtitle={resultWords(responder)}
            marks={<NamesakeMarkOf userId={responder.userId} />}
            title={responder.displayName}
            trailing={
              !responder.seen && drill.status === "resolved" && <Chip kind="warning" label={t("Missed")} />
            }
          />
        )}
      />
    </FixedScreen>
  );
}

export function DrillResultsScreen({ route }: ScreenProps<"DrillResults">): ReactNode {
  return <Loaded query={useAlert(route.params.alertId)}>{(drill) => <DrillResults drill={drill} />}</Loaded>;
}

const styles = StyleSheet.create({ summary: { paddingVertical: space.lg } });
