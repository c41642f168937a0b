import { useNavigation } from "@react-navigation/native";
import { useCreateGroup, useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Me } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import Heart from "lucide-react-native/icons/heart";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { toastError } from "@/ui/toast";
import { cutTo } from "@watch/shared/rules/characters";

/** Makes an ordinary group with one tap. */
export function FamilyGroup({ me }: { me: Me }): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const create = useCreateGroup();
  // One id for every try, so that a lost response does not make a second group.
  const [id] = useState(() => account.newId("group"));
  const name = cutTo(t("Family of {name}", { name: me.displayName ?? "" }), sizes.groupName);
  const earlier = useMyGroups().data?.items.find((group) => group.createdBy === me.id && group.name === name);
  const family = create.data ?? earlier;

  return family ? (
    <Callout
      announced={create.isSuccess}
      icon={Heart}
      message={t("Those who join it can get your alerts.")}
      title={t("Your family group is ready")}
    >
      <Button
        kind="outline"
        label={t("Invite my family")}
        onPress={() => navigation.navigate("Invite", { groupId: family.id })}
      />
    </Callout>
  ) : (
    <Callout
      icon={Heart}
      message={t("A daughter in another town can get your alerts too, and call 112 for you.")}
      title={t("Should your family know?")}
    >
      <Button
        busy={create.isPending}
        kind="outline"
        label={t("Make a family group")}
        onPress={() =>
          create.mutate({ body: { id, name, type: "other", rules: "" } }, { onError: toastError })
        }
      />
    </Callout>
  );
}
