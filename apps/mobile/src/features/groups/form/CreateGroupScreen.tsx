import { useCreateGroup } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type GroupDetails, groupDetails } from "@watch/shared/contracts/groups";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { type ReactNode, useState } from "react";
import { FormScreen } from "@/ui/Form";
import { useContractForm } from "@/ui/use-form";
import type { ScreenProps } from "@/navigation/routes";
import { GroupFields } from "./GroupFields";

export function CreateGroupScreen({ navigation }: ScreenProps<"CreateGroup">): ReactNode {
  const account = useAccount();
  const create = useCreateGroup();
  // One id for every try, so that a lost response does not make a second group.
  const [id] = useState(() => account.newId("group"));
  const form = useContractForm<GroupDetails, GroupDetails>({
    schema: groupDetails,
    defaults: {
      name: "",
      description: "",
      type: "watch",
      rules: groupTypeWords.watch.starterRules,
      emergencyInstructions: "",
      approvalRequired: false,
    },
    onSubmit: async (details) => {
      await create.mutateAsync({ body: { ...details, id } });
      navigation.replace("Group", { groupId: id, section: "admin" });
    },
  });

  return (
    <FormScreen form={form} submitLabel="Create group">
      <GroupFields form={form} />
    </FormScreen>
  );
}
