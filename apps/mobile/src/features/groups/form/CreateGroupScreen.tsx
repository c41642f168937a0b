import { useChangeGroup, useCreateGroup } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type GroupDetails, groupDetails } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/ui/Form";
import { useContractForm } from "@/ui/use-form";
import type { ScreenProps } from "@/navigation/routes";
import { GroupFields } from "./GroupFields";
import { useCreateOrCorrect } from "@/widgets/use-create-or-correct";

export function CreateGroupScreen({ navigation }: ScreenProps<"CreateGroup">): ReactNode {
  const account = useAccount();
  const create = useCreateGroup();
  const change = useChangeGroup();
  // One id for every try, so that a lost response does not make a second group.
  const [id] = useState(() => account.newId("group"));
  const save = useCreateOrCorrect<GroupDetails>(
    (details) => create.mutateAsync({ body: { ...details, id } }),
    (body) => change.mutateAsync({ params: { id }, body }),
  );
  const form = useContractForm<GroupDetails, GroupDetails>({
    schema: groupDetails,
    defaults: {
      name: "",
      description: "",
      type: "watch",
      rules: groupTypeWords("watch").starterRules,
      emergencyInstructions: "",
      approvalRequired: false,
    },
    onSubmit: async (details) => {
      await save(details);
      navigation.replace("Group", { groupId: id, section: "admin" });
    },
  });

  return (
    <FormScreen form={form} submitLabel={t("Create group")}>
      <GroupFields form={form} />
    </FormScreen>
  );
}
