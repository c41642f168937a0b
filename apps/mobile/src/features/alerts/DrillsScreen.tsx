import { useDrills, useLatestAlert, useHoldDrill } from "@watch/client-core/features/alerts/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type AlertView, newDrill } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import type { AlertId } from "@watch/shared/contracts/ids";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import { mayDo } from "@watch/shared/rules/group-access";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormValue } from "@/ui/Form";
import { ListRow } from "@/ui/ListRow";
import { dayWords } from "@/ui/message-rules";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { FormSheet } from "@/ui/FormSheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";
import { kindChoices, kindIcons } from "@/widgets/alerts/kind-icons";
import { reachWords } from "@/widgets/alerts/responder-words";
import type { ScreenProps } from "@/navigation/routes";

type NewDrillProps = { group: Group; onHeld: (alertId: AlertId) => void; onClose: () => void };

function NewDrillSheet({ group, onHeld, onClose }: NewDrillProps): ReactNode {
  const hold = useHoldDrill();
  const account = useAccount();
  const [id] = useState(() => account.newId("alert"));
  const form = useContractForm({
    schema: newDrill,
    defaults: { id, kind: "fire" },
    onSubmit: async (body) => onHeld((await hold.mutateAsync({ params: { id: group.id }, body })).id),
  });

  return (
    <FormSheet form={form} onClose={onClose} submitLabel={t("Start the drill now")} title={t("Hold a drill")}>
      <Text>
        {t(
          "Everyone else in {groupName} gets it at once, with a sound, marked as a drill. Choose a time when people are awake. It ends by itself after an hour.",
          { groupName: group.name },
        )}
      </Text>
      <FormValue form={form} name="kind">
        {(bound) => <ChoiceChips {...bound} choices={kindChoices()} label={t("The pretend emergency")} />}
      </FormValue>
    </FormSheet>
  );
}

function DrillRow({ listed, onPress }: { listed: AlertView; onPress: () => void }): ReactNode {
  const { kind, createdAt, reach, status } = useLatestAlert(listed);
  return (
    <ListRow
      chevron
      leading={<Avatar icon={kindIcons[kind]} name={kindName(kind)} />}
      onPress={onPress}
      subtitle={reachWords(reach)}
      title={`${kindName(kind)}: ${dayWords(createdAt)}, ${formatDate(createdAt, "14:30")}`}
    >
      {status === "active" && <Chip kind="blue" label={t("In progress")} />}
    </ListRow>
  );
}

export function DrillsScreen({ navigation, route }: ScreenProps<"Drills">): ReactNode {
  const { groupId } = route.params;
  const group = useMyGroups().data?.items.find(({ id }) => id === groupId);
  const [choosing, setChoosing] = useState(false);

  function open(alertId: AlertId): void {
    setChoosing(false);
    navigation.navigate("DrillResults", { alertId });
  }

  return (
    <FixedScreen wide>
      <PagedList
        empty={{
          icon: GraduationCap,
          title: t("No drills yet"),
          hint: t("Hold one once your neighbours have joined."),
        }}
        header={
          <Stack padded style={styles.header}>
            <Text>
              {t(
                "A drill shows whose phones an alert really reaches, and who answers. It never calls 112, and a real alert always comes first.",
              )}
            </Text>
            {group && mayDo(group, "administer") && (
              <Button icon={GraduationCap} label={t("Hold a drill")} onPress={() => setChoosing(true)} />
            )}
          </Stack>
        }
        keyOf={({ id }) => id}
        query={useDrills(groupId)}
        renderItem={(drill) => <DrillRow listed={drill} onPress={() => open(drill.id)} />}
      />
      {group && choosing && <NewDrillSheet group={group} onClose={() => setChoosing(false)} onHeld={open} />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.lg } });
