import { useChangeProfile } from "@watch/client-core/queries/me";
import { type Me, profileChange } from "@watch/shared/contracts/people";
import type { ReactNode } from "react";
import type { z } from "zod";
import { FormTextField } from "../../ui/Form";
import { type ContractForm, useContractForm } from "../../ui/use-form";

const profile = profileChange.pick({ displayName: true, areaLabel: true });

type ProfileForm = ContractForm<z.input<typeof profile>, z.output<typeof profile>>;

export function useProfileForm(me?: Me, onSaved?: () => void): ProfileForm {
  const change = useChangeProfile();
  return useContractForm({
    schema: profile,
    defaults: { displayName: me?.displayName ?? "", areaLabel: me?.areaLabel ?? "" },
    onSubmit: (body) => change.mutateAsync({ body }).then(onSaved),
  });
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        form={form}
        hint="Use the name that your neighbours know you by."
        label="Your name"
        name="displayName"
        onSubmitEditing={() => form.setFocus("areaLabel")}
      />
      <FormTextField
        autoCapitalize="words"
        enterKeyHint="done"
        form={form}
        hint="For example, Birch Lane. Leave out the house number."
        label="Street or area (optional)"
        name="areaLabel"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
