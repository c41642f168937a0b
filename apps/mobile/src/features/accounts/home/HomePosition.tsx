import { useStreetTiles } from "@watch/client-core/features/map/street-tiles";
import type { MapPoint } from "@watch/shared/contracts/map-page";
import { t } from "@watch/shared/i18n/translate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactNode, useState } from "react";
import { tileStorage } from "@/device/storage/tile-storage";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { StreetMap } from "@/widgets/map/StreetMap";
import { usePositionSearch } from "@/widgets/map/use-position-search";
import { useKnownPlaces } from "@/widgets/map/use-known-places";

/** With a rougher position, an alert from home could be marked as not at home. */
const EXACT_WITHIN_M = 100;

const setbacks = {
  denied: () => t("Location is off for this app. You can save the address without it."),
  failed: () => t("No exact location was found. Try again by a window, or save the address without it."),
};

type HomePositionProps = { value: MapPoint | null; onChange: (point: MapPoint) => void };

export function HomePosition({ value, onChange }: HomePositionProps): ReactNode {
  const around = useKnownPlaces();
  const { busy, setback, locate, choose } = usePositionSearch(onChange, EXACT_WITHIN_M);
  const [pinning, setPinning] = useState(false);
  // Nobody can find their house on a map without streets.
  const hasStreets = Boolean(useStreetTiles(tileStorage));

  return (
    <Stack gap="sm">
      <Button busy={busy} icon={LocateFixed} kind="outline" label={t("I am at home now")} onPress={locate} />
      {setback && <Callout announced message={setbacks[setback]()} />}
      {value ? (
        <Callout
          announced
          kind="success"
          message={t("Your home is marked. An alert from far away will leave the address out.")}
        />
      ) : (
        <Text tone="muted" variant="secondary">
          {t("Mark your home, so that help is not sent there when you are far away.")}
        </Text>
      )}
      {pinning ? (
        <StreetMap around={around} label={t("Map for marking your home")} onPick={choose} picked={value} />
      ) : (
        hasStreets && <Link label={t("Put a pin on the map")} onPress={() => setPinning(true)} />
      )}
    </Stack>
  );
}
