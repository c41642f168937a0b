import { useNavigation } from "@react-navigation/native";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactNode, useEffect, useState } from "react";
import type { PromptProps } from "@/navigation/routes";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Row } from "@/ui/Stack";

const dismissedKey = "reach-prompt-answered";

/** Once they have neighbours, Home says once that alerts need setting up. The system's dialog comes only after that. */
export function ReachPrompt({ otherwise }: PromptProps): ReactNode {
  const { storage } = useAccount();
  const navigation = useNavigation();
  const [dismissed, setDismissed] = useState(true);

  useEffect(() => {
    storage.getItem(dismissedKey).then(
      (stored) => setDismissed(stored !== null),
      () => {},
    );
  }, [storage]);

  function dismiss(): void {
    setDismissed(true);
    storage.setItem(dismissedKey, "yes").catch(() => {});
  }

  if (dismissed) return otherwise;
  return (
    <Callout
      icon={BellRing}
      message="While this app is closed, an alert may not wake you."
      title="Would you hear a neighbour's alert?"
    >
      <Row wrap>
        <Button
          grow
          label="Find out"
          onPress={() => {
            dismiss();
            navigation.navigate("AlertReach");
          }}
          size="small"
        />
        <Button grow kind="outline" label="Hide this" onPress={dismiss} size="small" />
      </Row>
    </Callout>
  );
}
