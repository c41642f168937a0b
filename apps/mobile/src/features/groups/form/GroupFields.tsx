import { type GroupDetails, type GroupType, groupType } from "@watch/shared/contracts/groups";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RowCard } from "@/ui/Card";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormTextField, FormValue } from "@/ui/Form";
import { SwitchRow } from "@/ui/ToggleRows";
import type { ContractForm } from "@/ui/use-form";
import { typeIcons } from "../GroupIdentity";

const typeLabels: Record<GroupType, string> = {
  watch: "Watch",
  community: "Community",
  homeowners: "Homeowners",
  renters: "Renters",
  other: "Other",
};

const typeChoices = groupType.options.map((value) => ({
  value,
  label: typeLabels[value],
  icon: typeIcons[value],
}));

type GroupFieldsProps = { form: ContractForm<GroupDetails, GroupDetails>; children?: ReactNode };

/** The fields of both the create and the edit form. The children come after the rules. */
export function GroupFields({ form, children }: GroupFieldsProps): ReactNode {
  const type = useWatch({ control: form.control, name: "type" });
  const { suits, place, starterRules } = groupTypeWords[type];

  function chooseType(next: GroupType): void {
    // Rules that someone has written are never replaced.
    if (form.getValues("rules") === starterRules) {
      form.setValue("rules", groupTypeWords[next].starterRules, { shouldDirty: true });
    }
    form.setValue("type", next, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        autoCapitalize="words"
        form={form}
        hint="Your street, building or village."
        label="Group name"
        name="name"
      />
      <ChoiceChips
        choices={typeChoices}
        hint={`${suits}. Members are listed by ${place.toLowerCase()}.`}
        label="Type"
        onChange={chooseType}
        value={type}
      />
      <FormTextField
        form={form}
        hint="Who is it for? People read this before they join."
        label="Description (optional)"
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
                  ? "People with the code give their address and wait for a coordinator."
                  : "Off: anyone with the code joins at once."
              }
              title="Approve new members"
            />
          )}
        </FormValue>
      </RowCard>
      <FormTextField
        form={form}
        hint="Shown before joining. Change them as you like."
        label="Rules"
        multiline
        name="rules"
        tall
      />
      {children}
    </>
  );
}
