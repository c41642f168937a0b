import { useCloseAlert } from "@watch/client-core/features/alerts/queries";
import { type AlertView, newClosure } from "@watch/shared/contracts/alerts";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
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
      <Button
        kind="outline"
        label={t("Close this alert for {groupName}", { groupName: group.name })}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Card>
      <Text variant="subheading">{t("Close this alert for {groupName}", { groupName: group.name })}</Text>
      <Text variant="message">
        {t(
          "This is not an all-clear. The group and {name} will see your name and your reason. The alert stays active for {name} and for other groups.",
          { name: alert.senderName },
        )}
      </Text>
      <FormTextField autoFocus form={form} label={t("Reason")} name="reason" />
      <SubmitButton form={form} label={t("Close it for the group")} />
      <Button kind="grey" label={t("Leave it open")} onPress={() => setOpen(false)} />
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
