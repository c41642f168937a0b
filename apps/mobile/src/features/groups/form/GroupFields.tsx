import { type GroupDetails, type GroupType, groupType } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RowCard } from "@/ui/Card";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormTextField, FormValue } from "@/ui/Form";
import { SwitchRow } from "@/ui/ToggleRows";
import type { ContractForm } from "@/ui/use-form";
import { typeIcons } from "../GroupIdentity";

const typeLabels = (): Record<GroupType, string> => ({
  watch: t("Watch", {}, "type of group"),
  community: t("Community", {}, "type of group"),
  homeowners: t("Homeowners", {}, "type of group"),
  renters: t("Renters", {}, "type of group"),
  other: t("Other", {}, "type of group"),
});

const typeChoices = groupType.options.map((value) => ({
  value,
  label: typeLabels()[value],
  icon: typeIcons[value],
}));

type GroupFieldsProps = { form: ContractForm<GroupDetails, GroupDetails>; children?: ReactNode };

/** The fields of both the create and the edit form. The children come after the rules. */
export function GroupFields({ form, children }: GroupFieldsProps): ReactNode {
  const type = useWatch({ control: form.control, name: "type" });
  const { suits, listedBy, starterRules } = groupTypeWords(type);

  function chooseType(next: GroupType): void {
    // Rules that someone has written are never replaced.
    if (form.getValues("rules") === starterRules) {
      form.setValue("rules", groupTypeWords(next).starterRules, { shouldDirty: true });
    }
    form.setValue("type", next, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        autoCapitalize="words"
        form={form}
        hint={t("Your street, building or village.")}
        label={t("Group name")}
        name="name"
      />
      <ChoiceChips
        choices={typeChoices}
        hint={`${suits}. ${listedBy}`}
        label={t("Type")}
        onChange={chooseType}
        value={type}
      />
      <FormTextField
        form={form}
        hint={t("Who is it for? People read this before they join.")}
        label={t("Description (optional)")}
        multiline
        name="description"
      />
      <RowCard>
        <FormValue form={form} name="approvalRequired">
          {({ value, onChange }) => (
            <SwitchRow
              checked={value}
              onChange={onChange}
              subtitle={
                value
                  ? t("People with the code give their address and wait for a coordinator.")
                  : t("Off: anyone with the code joins at once.")
              }
              title={t("Approve new members")}
            />
          )}
        </FormValue>
      </RowCard>
      <FormTextField
        form={form}
        hint={t("Shown before joining. Change them as you like.")}
        label={t("Rules")}
        multiline
        name="rules"
        tall
      />
      {children}
    </>
  );
}
