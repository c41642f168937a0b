import { useNavigation } from "@react-navigation/native";
import { useSender, useUnconfirmedDetails } from "@watch/client-core/features/emergency/account-sender";
import { useAddGroup } from "@watch/client-core/features/emergency/changes";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { type Alert, alertChange } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import type { AlertId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
import { doorWords } from "@watch/shared/rules/home";
import House from "lucide-react-native/icons/house";
import PenLine from "lucide-react-native/icons/pen-line";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { space } from "@/theme/scales";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { TextSheet } from "@/ui/TextSheet";
import { kindChoices, kindIcons } from "@/widgets/alerts/kind-icons";
import { PositionLine } from "@/widgets/alerts/PositionLine";
import { ChoiceSheet } from "./ChoiceSheet";

/** The alert as the server has it, and the ways to change it. */
export function AlertChanges({ alert }: { alert: Alert }): ReactNode {
  const navigation = useNavigation();
  const { update } = useSender();
  const unconfirmed = useUnconfirmedDetails(alert.id);
  const groups = useMyGroups().data?.items ?? [];
  const [open, setOpen] = useState<"note" | "kind" | "group">();
  const close = (): void => setOpen(undefined);
  const alerted = groups.filter(({ id }) => alert.groupIds.includes(id));
  const others = groups.filter((group) => mayDo(group, "post") && !alerted.includes(group));
  const note = unconfirmed.note ?? alert.note;

  return (
    <>
      <RowCard label={t("What your neighbours see")}>
        {alert.awayFromHome ? (
          <ListRow icon={House} large subtitle={t("Your address is left out.")} title={t("Not at home")} />
        ) : (
          <ListRow
            chevron
            icon={House}
            large
            onPress={() => navigation.navigate("HomeAddress")}
            subtitle={doorWords(alert) ?? undefined}
            title={alert.homeAddress ? t("Correct the address") : t("Add your home address")}
          />
        )}
        <View style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
          <PositionLine alert={alert} />
        </View>
        <ListRow
          chevron
          icon={PenLine}
          large
          onPress={() => setOpen("note")}
          subtitle={note === alert.note ? note : t("Not told yet. Still trying: {change}", { change: note })}
          title={note ? t("Change the note") : t("Add a note")}
        />
        <ListRow
          chevron
          icon={kindIcons[alert.kind]}
          large
          onPress={() => setOpen("kind")}
          subtitle={
            unconfirmed.kind && unconfirmed.kind !== alert.kind
              ? t("Not told yet. Still trying: {change}", { change: kindName(unconfirmed.kind) })
              : kindName(alert.kind)
          }
          title={t("Change what is wrong")}
        />
        {others.length > 0 && (
          <ListRow
            chevron
            icon={UserPlus}
            large
            onPress={() => setOpen("group")}
            subtitle={
              alerted.length > 0
                ? t("So far: {groupNames}", { groupNames: alerted.map(({ name }) => name).join(", ") })
                : undefined
            }
            title={t("Add a group")}
          />
        )}
      </RowCard>
      {open === "note" && (
        <TextSheet
          field={{ label: t("Note"), autoFocus: true, multiline: true, maxLength: sizes.alertNote }}
          initial={note}
          large
          onClose={close}
          onSave={(text) => update(alert.id, { note: text })}
          schema={alertChange.shape.note.unwrap()}
          submitLabel={t("Send note")}
          subtitle={t("Everyone who was alerted can read it.")}
          title={t("Your note")}
        />
      )}
      {open === "kind" && (
        <ChoiceSheet
          choices={kindChoices()}
          onChoose={(kind) => {
            update(alert.id, { kind });
            close();
          }}
          onClose={close}
          subtitle={t("Your neighbours then get advice that fits.")}
          title={t("What is wrong?")}
        />
      )}
      {open === "group" && <GroupSheet alertId={alert.id} groups={others} onClose={close} />}
    </>
  );
}

function GroupSheet({
  alertId,
  groups,
  onClose,
}: {
  alertId: AlertId;
  groups: Group[];
  onClose: () => void;
}): ReactNode {
  const add = useAddGroup();
  function added(): void {
    announce(t("That group has been alerted."));
    onClose();
  }
  return (
    <ChoiceSheet
      busyWith={add.isPending ? add.variables.groupId : undefined}
      choices={groups.map(({ id, name }) => ({ value: id, label: name }))}
      failure={{ title: t("That group is not known to have been alerted"), error: add.error }}
      onChoose={(groupId) => add.mutate({ alertId, groupId }, { onSuccess: added })}
      onClose={onClose}
      subtitle={t("It is alerted at once.")}
      title={t("Add a group")}
    />
  );
}
