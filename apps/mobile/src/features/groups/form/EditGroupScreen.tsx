import { useNavigation } from "@react-navigation/native";
import { useChangeGroup, useGroup } from "@watch/client-core/features/groups/queries";
import { type Group, groupDetails } from "@watch/shared/contracts/groups";
import { languageNames, languages } from "@watch/shared/i18n/catalogues/languages";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Loaded } from "@/ui/States";
import { toast } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import type { ScreenProps } from "@/navigation/routes";
import { GroupFields } from "./GroupFields";

const languageChoices = languages.map((value) => ({ value, label: languageNames[value] }));

export function EditGroupScreen({ route }: ScreenProps<"EditGroup">): ReactNode {
  return <Loaded query={useGroup(route.params.groupId)}>{(group) => <EditForm group={group} />}</Loaded>;
}

function EditForm({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const change = useChangeGroup();
  const [before] = useState<Record<string, unknown>>(group);
  const form = useContractForm({
    schema: groupDetails,
    defaults: group,
    onSubmit: async (details) => {
      // Only what was edited here, so that another coordinator's change is not undone.
      const body = Object.fromEntries(
        Object.entries(details).filter(([name, value]) => value !== before[name]),
      );
      await change.mutateAsync({ params: { id: group.id }, body });
      toast(t("Changes saved"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel={t("Save changes")}>
      <GroupFields form={form}>
        <FormTextField
          form={form}
          hint={t(
            "Shown with every alert in this group: where the defibrillator is, where to gather in a fire.",
          )}
          label={t("Emergency instructions (optional)")}
          multiline
          name="emergencyInstructions"
        />
        <FormValue form={form} name="language">
          {({ value = group.language, onChange }) => (
            <ChoiceChips
              choices={languageChoices}
              label={t("Language of invitations and posters")}
              onChange={onChange}
              value={value}
            />
          )}
        </FormValue>
      </GroupFields>
    </FormScreen>
  );
}
