import type { MapPoint } from "@watch/shared/contracts/map-page";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { requestLocationPermission, watchFixes } from "@/device/location/location";
import { Button } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { Callout } from "@/ui/Callout";
import { StreetMap } from "@/widgets/map/StreetMap";

const SEARCH_MS = 20_000;
const FRESH_FIX_MS = 60_000;

const setbacks = {
  denied: "Location is off for this app, so put the pin on the map yourself.",
  failed: "Your position could not be found. Put the pin on the map yourself.",
};

type Search = "idle" | "asking" | "searching" | keyof typeof setbacks;

type PlaceFieldProps = { value: MapPoint | undefined; onChange: (place: MapPoint) => void; error?: string };

export function PlaceField({ value, onChange, error }: PlaceFieldProps): ReactNode {
  const [search, setSearch] = useState<Search>("idle");

  function choose({ lat, lng }: MapPoint): void {
    // A pin that was placed by hand is not moved by a position that arrives later.
    setSearch("idle");
    onChange({ lat, lng });
  }
  const onFound = useEffectEvent(choose);

  useEffect(() => {
    if (search !== "searching") return;
    const giveUp = (): void => setSearch("failed");
    const timer = setTimeout(giveUp, SEARCH_MS);
    const stop = watchFixes((fix) => fix.ageMs < FRESH_FIX_MS && onFound(fix), giveUp);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [search]);

  async function locate(): Promise<void> {
    setSearch("asking");
    const next = (await requestLocationPermission()) === "granted" ? "searching" : "denied";
    setSearch((current) => (current === "asking" ? next : current));
  }

  return (
    <Field error={error} label="Where did it happen?">
      <Button
        busy={search === "asking" || search === "searching"}
        icon={LocateFixed}
        kind="grey"
        label="Use my position"
        onPress={() => void locate()}
      />
      {(search === "denied" || search === "failed") && <Callout announced message={setbacks[search]} />}
      <StreetMap label="Map for placing the pin" onPick={choose} picked={value} />
    </Field>
  );
}
