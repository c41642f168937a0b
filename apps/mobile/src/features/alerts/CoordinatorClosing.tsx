import { useCloseAlert } from "@watch/client-core/features/alerts/queries";
import { type AlertView, newClosure } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";

// The form opens inline, because a sheet would cover the next incoming alert.
function ClosingForm({ alert, group }: { alert: AlertView; group: Group }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = useCloseAlert();
  const form = useContractForm({
    schema: newClosure,
    defaults: { groupId: group.id, reason: "" },
    onSubmit: (body) => close.mutateAsync({ params: { id: alert.id }, body }),
  });

  if (!open)
    return (
      <Button kind="outline" label={`Close this alert for ${group.name}`} onPress={() => setOpen(true)} />
    );
  return (
    <Card>
      <Text variant="subheading">Close this alert for {group.name}</Text>
      <Text variant="message">
        This is not an all-clear. The group and {alert.senderName} will see your name and your reason. The
        alert stays active for {alert.senderName} and for other groups.
      </Text>
      <FormTextField autoFocus form={form} label="Reason" name="reason" />
      <SubmitButton form={form} label="Close it for the group" />
      <Button kind="grey" label="Leave it open" onPress={() => setOpen(false)} />
    </Card>
  );
}

export function CoordinatorClosing({ alert, groups }: { alert: AlertView; groups: Group[] }): ReactNode {
  return groups
    .filter(
      (group) => mayDo(group, "closeAlert") && !alert.closures.some(({ groupId }) => groupId === group.id),
    )
    .map((group) => <ClosingForm alert={alert} group={group} key={group.id} />);
}
