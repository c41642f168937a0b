import { useNavigation } from "@react-navigation/native";
import { useSender, useUnconfirmedDetails } from "@watch/client-core/features/emergency/account-sender";
import { useAddGroup } from "@watch/client-core/features/emergency/changes";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { type Alert, alertChange } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import type { AlertId } from "@watch/shared/contracts/ids";
import { kindNames } from "@watch/shared/rules/alert-words";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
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
      <RowCard label="What your neighbours see">
        {alert.awayFromHome ? (
          <ListRow icon={House} large subtitle="Your address is left out." title="Not at home" />
        ) : (
          <ListRow
            chevron
            icon={House}
            large
            onPress={() => navigation.navigate("HomeAddress")}
            subtitle={alert.homeAddress ?? undefined}
            title={alert.homeAddress ? "Correct the address" : "Add your home address"}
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
          subtitle={note === alert.note ? note : `Not told yet. Still trying: ${note}`}
          title={note ? "Change the note" : "Add a note"}
        />
        <ListRow
          chevron
          icon={kindIcons[alert.kind]}
          large
          onPress={() => setOpen("kind")}
          subtitle={
            unconfirmed.kind && unconfirmed.kind !== alert.kind
              ? `Not told yet. Still trying: ${kindNames[unconfirmed.kind]}`
              : kindNames[alert.kind]
          }
          title="Correct the kind"
        />
        {others.length > 0 && (
          <ListRow
            chevron
            icon={UserPlus}
            large
            onPress={() => setOpen("group")}
            subtitle={
              alerted.length > 0 ? `So far: ${alerted.map(({ name }) => name).join(", ")}` : undefined
            }
            title="Add a group"
          />
        )}
      </RowCard>
      {open === "note" && (
        <TextSheet
          field={{ label: "Note", autoFocus: true, multiline: true, maxLength: sizes.alertNote }}
          initial={note}
          large
          onClose={close}
          onSave={(text) => update(alert.id, { note: text })}
          schema={alertChange.shape.note.unwrap()}
          submitLabel="Send note"
          subtitle="Everyone who was alerted can read it."
          title="Your note"
        />
      )}
      {open === "kind" && (
        <ChoiceSheet
          choices={kindChoices}
          onChoose={(kind) => {
            update(alert.id, { kind });
            close();
          }}
          onClose={close}
          subtitle="Your neighbours' advice changes with it."
          title="What is wrong?"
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
    announce("That group has been alerted.");
    onClose();
  }
  return (
    <ChoiceSheet
      busyWith={add.isPending ? add.variables.groupId : undefined}
      choices={groups.map(({ id, name }) => ({ value: id, label: name }))}
      failure={{ title: "That group is not known to have been alerted", error: add.error }}
      onChoose={(groupId) => add.mutate({ alertId, groupId }, { onSuccess: added })}
      onClose={onClose}
      subtitle="It is alerted at once."
      title="Add a group"
    />
  );
}
