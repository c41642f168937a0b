import type { Alert } from "@watch/shared/contracts/alerts";
import { positionFact } from "@watch/shared/rules/alert-facts";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useServerNow } from "../use-server-now";

export function PositionLine({
  alert,
}: {
  alert: Pick<Alert, "lat" | "lng" | "accuracyM" | "locatedAt">;
}): ReactNode {
  const { words, more } = positionFact(alert, useServerNow());
  return (
    <Row gap="md">
      {!useCramped() && <Icon glyph={more ? MapPin : MapPinOff} size={24} tone="strong" />}
      <Stack gap="none" grow>
        <Text tone="strong">{words}</Text>
        {more && (
          <Text selectable tone="muted" variant="secondary">
            {more}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
