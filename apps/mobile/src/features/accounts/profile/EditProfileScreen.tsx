import { useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/features/accounts/queries";
import type { Me } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { FormScreen } from "@/ui/Form";
import { Loaded } from "@/ui/States";
import { toast } from "@/ui/toast";
import { ProfileFields, useProfileForm } from "./ProfileFields";

export function EditProfileScreen(): ReactNode {
  return <Loaded query={useMe()}>{(me) => <ProfileEditor me={me} />}</Loaded>;
}

function ProfileEditor({ me }: { me: Me }): ReactNode {
  const navigation = useNavigation();
  const form = useProfileForm(me, () => {
    toast(t("Your profile is saved."));
    navigation.goBack();
  });

  return (
    <FormScreen form={form} submitLabel={t("Save")}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
