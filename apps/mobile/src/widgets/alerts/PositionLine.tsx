import type { Alert } from "@watch/shared/contracts/alerts";
import { ageWords } from "@watch/shared/rules/age-words";
import { accuracyWords, positionOf } from "@watch/shared/rules/alert-position";
import { formatCoordinates } from "@watch/shared/rules/coordinates";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useServerNow } from "../use-server-now";

/** Where the sender's phone was, how exactly, and how long ago. */
export function PositionLine({
  alert,
}: {
  alert: Pick<Alert, "lat" | "lng" | "accuracyM" | "locatedAt">;
}): ReactNode {
  const now = useServerNow();
  const position = positionOf(alert);
  return (
    <Row gap="md">
      {!useCramped() && <Icon glyph={position ? MapPin : MapPinOff} size={24} tone="strong" />}
      <Stack gap="none" grow>
        <Text tone="strong">{accuracyWords(position)}</Text>
        {position && (
          <Text selectable tone="muted" variant="secondary">
            {formatCoordinates(position)}
            {alert.locatedAt && ` · measured ${ageWords(alert.locatedAt, now)}`}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
