import { useChangeProfile } from "@watch/client-core/features/accounts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type Me, profileChange } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { FormTextField, FormValue } from "@/ui/Form";
import { type ContractForm, useContractForm } from "@/ui/use-form";
import { type ProfilePhoto, ProfilePhotoField, profilePhotoUrl } from "@/widgets/uploads/ProfilePhotoField";

const profile = profileChange
  .pick({ displayName: true, areaLabel: true })
  .extend({ photo: z.custom<ProfilePhoto>() });

type ProfileForm = ContractForm<z.input<typeof profile>, z.output<typeof profile>>;

export function useProfileForm(me?: Me, onSaved?: () => void): ProfileForm {
  const account = useAccount();
  const change = useChangeProfile();
  return useContractForm({
    schema: profile,
    defaults: {
      displayName: me?.displayName ?? "",
      areaLabel: me?.areaLabel ?? "",
      photo: me?.photoUrl ?? null,
    },
    async onSubmit({ photo, ...words }) {
      await change.mutateAsync({ body: { ...words, photoUrl: await profilePhotoUrl(account, photo) } });
      onSaved?.();
    },
  });
}

export function ProfileFields({
  form,
  asksArea = true,
}: {
  form: ProfileForm;
  asksArea?: boolean;
}): ReactNode {
  const name = useWatch({ control: form.control, name: "displayName" }) ?? "";
  return (
    <>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint={asksArea ? "next" : "done"}
        form={form}
        hint={t("Use the name that your neighbours know you by.")}
        label={t("Your name")}
        name="displayName"
        onSubmitEditing={asksArea ? () => form.setFocus("areaLabel") : form.submit}
      />
      {asksArea && (
        <FormTextField
          autoCapitalize="words"
          enterKeyHint="done"
          form={form}
          hint={t("For example, Birch Lane. Leave out the house number.")}
          label={t("Street or area (optional)")}
          name="areaLabel"
          onSubmitEditing={form.submit}
        />
      )}
      <FormValue form={form} name="photo">
        {(bound) => <ProfilePhotoField name={name} {...bound} />}
      </FormValue>
    </>
  );
}
