import { useChangeProfile, useMe } from "@watch/client-core/features/accounts/queries";
import { type ReactNode, useEffect } from "react";
import type { FirstStep } from "@/navigation/routes";
import { Loaded } from "@/ui/States";
import { HomeForm } from "./HomeForm";

export const homeStep: FirstStep = {
  useIsDue() {
    const me = useMe().data;
    return me && !me.homeAsked && !me.homeConfirmed;
  },
  Screen: HomeStep,
};

function HomeStep({ onDone }: { onDone: () => void }): ReactNode {
  const { mutate } = useChangeProfile();
  useEffect(() => mutate({ body: { homeAsked: true } }), [mutate]);
  return <Loaded query={useMe()}>{(me) => <HomeForm me={me} onDone={onDone} skippable />}</Loaded>;
}
