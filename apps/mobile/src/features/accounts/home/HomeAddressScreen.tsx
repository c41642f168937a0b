import { useMe } from "@watch/client-core/features/accounts/queries";
import type { ReactNode } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { Loaded } from "@/ui/States";
import { HomeForm } from "./HomeForm";

export function HomeAddressScreen({ navigation }: ScreenProps<"HomeAddress">): ReactNode {
  return <Loaded query={useMe()}>{(me) => <HomeForm me={me} onDone={navigation.goBack} />}</Loaded>;
}
