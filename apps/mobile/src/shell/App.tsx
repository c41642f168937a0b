import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Screen } from "../ui/Screen";
import { Call112 } from "../widgets/Call112";

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <Screen centred headerless>
        <Call112 />
      </Screen>
    </SafeAreaProvider>
  );
}
