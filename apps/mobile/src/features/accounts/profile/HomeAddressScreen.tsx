import { useNavigation } from "@react-navigation/native";
import { useChangeProfile, useMe } from "@watch/client-core/features/accounts/queries";
import { type HomeAddress, homeAddress } from "@watch/shared/contracts/accounts";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { FormScreen, FormTextField } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";

const homeChange = z.object({ home: homeAddress });
const noHome: HomeAddress = { street: "", stair: "", floor: "", flat: "" };

export function HomeAddressScreen(): ReactNode {
  return <Loaded query={useMe()}>{({ home }) => <HomeEditor home={home} />}</Loaded>;
}

function HomeEditor({ home }: { home: HomeAddress | null }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const change = useChangeProfile();
  const form = useContractForm({
    schema: homeChange,
    defaults: { home: home ?? noHome },
    async onSubmit(body) {
      await change.mutateAsync({ body });
      toast("Your home address is saved.");
      navigation.goBack();
    },
  });

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: "Remove your home address?",
      message: "Your alerts will then carry only your phone's position, which cannot point to a flat.",
      confirmLabel: "Remove it",
      destructive: true,
    });
    if (!confirmed) return;
    await change.mutateAsync({ body: { home: null } });
    form.reset({ home: noHome });
    toast("Your home address is removed.");
  }

  return (
    <FormScreen form={form} submitLabel="Save">
      <Text tone="muted">
        A position cannot find a flat on the seventh floor. Neighbours see this address only when you send an
        alert, and it is on your screen to read out to 112.
      </Text>
      <FormTextField
        autoCapitalize="words"
        autoComplete="street-address"
        form={form}
        label="Street address"
        name="home.street"
      />
      <FormTextField form={form} label="Stair or entrance (optional)" name="home.stair" />
      <FormTextField form={form} label="Floor (optional)" name="home.floor" />
      <FormTextField form={form} label="Flat (optional)" name="home.flat" />
      <Callout message="Do not write door codes or where you keep a key. Everyone you alert would see them." />
      {home && (
        <Button kind="danger" label="Remove my address" onPress={() => void remove().catch(toastError)} />
      )}
    </FormScreen>
  );
}
