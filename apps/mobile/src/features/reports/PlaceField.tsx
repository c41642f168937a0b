import type { MapPoint } from "@watch/shared/contracts/map-page";
import { t } from "@watch/shared/i18n/translate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { Callout } from "@/ui/Callout";
import { StreetMap } from "@/widgets/map/StreetMap";
import { usePositionSearch } from "@/widgets/map/use-position-search";
import { useKnownPlaces } from "@/widgets/map/use-known-places";

const setbacks = {
  denied: () => t("Location is off for this app, so put the pin on the map yourself."),
  failed: () => t("Your location could not be found. Put the pin on the map yourself."),
};

type PlaceFieldProps = { value: MapPoint | undefined; onChange: (place: MapPoint) => void; error?: string };

export function PlaceField({ value, onChange, error }: PlaceFieldProps): ReactNode {
  const around = useKnownPlaces();
  const { busy, setback, locate, choose } = usePositionSearch(onChange);

  return (
    <Field error={error} label={t("Where did it happen?")}>
      <Button busy={busy} icon={LocateFixed} kind="grey" label={t("Use my location")} onPress={locate} />
      {setback && <Callout announced message={setbacks[setback]()} />}
      <StreetMap around={around} label={t("Map for placing the pin")} onPick={choose} picked={value} />
    </Field>
  );
}
