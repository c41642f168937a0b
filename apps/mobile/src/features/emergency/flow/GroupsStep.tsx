import type { NamedGroup } from "@watch/client-core/features/emergency/state";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useMe } from "@watch/client-core/features/accounts/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import { mayDo } from "@watch/shared/rules/group-access";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { CheckRow } from "@/ui/ToggleRows";
import { Frame } from "../parts/Frame";
import { othersIn } from "../parts/others-in";
import { ReadAloud } from "../parts/ReadAloud";
import { StatusCard } from "../parts/StatusCard";
import { useAway } from "../parts/use-away";
import type { StepProps } from "./CallStep";

type GroupsStepProps = StepProps & { onSend: (groups: NamedGroup[] | null) => void };

export function GroupsStep({ draft, onDraft, onSend, ...frame }: GroupsStepProps): ReactNode {
  const { kind, statements, untickedGroupIds } = draft;
  const groups = useMyGroups().data?.items.filter((group) => mayDo(group, "post"));
  const home = useMe().data?.home;
  const away = useAway(statements.awayFromHome);
  const ticked = groups?.filter(({ id }) => !untickedGroupIds.includes(id));

  function tick(id: GroupId, checked: boolean): void {
    const others = untickedGroupIds.filter((other) => other !== id);
    onDraft({ ...draft, untickedGroupIds: checked ? others : [...others, id] });
  }

  if (groups?.length === 0) {
    return (
      <Frame {...frame} arrangement="no groups" title={kindName(kind)}>
        <StatusCard
          status={{
            mood: "bad",
            title: t("Nobody else would be told"),
            message: t("You are not in any active group. Call 112."),
          }}
        />
        <ReadAloud awayFromHome={statements.awayFromHome} />
      </Frame>
    );
  }

  return (
    <Frame
      {...frame}
      footer={
        <Button
          disabled={ticked?.length === 0}
          icon={Send}
          label={t("Send")}
          onPress={() => onSend(ticked?.map(({ id, name }) => ({ id, name })) ?? null)}
          size="large"
        />
      }
      title={kindName(kind)}
    >
      <Stack gap="xs">
        <Text variant="heading">{t("Who should be alerted?")}</Text>
        <Text>{t("Nobody is told until you press Send.")}</Text>
        {(away || home) && (
          <Text tone="strong" weight="bold">
            {away
              ? t("Your alert will say that you are not at home.")
              : t("Your alert will give your home address.")}
          </Text>
        )}
      </Stack>
      {groups ? (
        <RowCard>
          {groups.map((group) => (
            <CheckRow
              checked={!untickedGroupIds.includes(group.id)}
              key={group.id}
              large
              onChange={(checked) => tick(group.id, checked)}
              subtitle={group.alertsToCoordinators ? t("Goes to the coordinators first") : othersIn(group)}
              title={group.name}
            />
          ))}
        </RowCard>
      ) : (
        <Callout
          message={t("The list has not loaded, so Send alerts every group that you are in.")}
          title={t("All your groups")}
        />
      )}
      {ticked?.every(({ memberCount }) => memberCount === 1) ? (
        <Callout
          kind="danger"
          message={
            ticked.length === 0
              ? t("Tick at least one group.")
              : t("You are the only member so far. Call 112.")
          }
          title={t("Nobody else would be told")}
        />
      ) : (
        <Text tone="muted" variant="message">
          {t("They will see your name and, if it is known, your location.")}
        </Text>
      )}
      <ReadAloud awayFromHome={statements.awayFromHome} />
    </Frame>
  );
}
