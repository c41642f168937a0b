import { useNavigation } from "@react-navigation/native";
import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Row } from "@/ui/Stack";

const dismissedKey = "reach-prompt-answered";

/** Once they have neighbours, Home says once that alerts need setting up. The system's dialog comes only after that. */
export function ReachPrompt(): ReactNode {
  const { storage } = useAccount();
  const navigation = useNavigation();
  const hasGroups = Boolean(useMyGroups().data?.items.length);
  const isCalm = useActiveAlerts().length === 0;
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

  if (dismissed || !hasGroups || !isCalm) return null;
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
