import { useStreetTiles } from "@watch/client-core/features/map/street-tiles";
import type { AccuracyCircle, MapPin, MapPoint, MapScene } from "@watch/shared/contracts/map-page";
import { formatCoordinates } from "@watch/shared/rules/coordinates";
import Crosshair from "lucide-react-native/icons/crosshair";
import { type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { MapFrame } from "@/device/controls/MapFrame";
import { tileStorage } from "@/device/storage/tile-storage";
import { radius, space } from "@/theme/scales";
import { themedStyles, useScheme } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useMapPage } from "./use-map-page";
import { t } from "@watch/shared/i18n/translate";
import { Callout } from "@/ui/Callout";

type StreetMapProps = {
  /** Spoken, not shown: "Map of where Anna is". */
  label?: string;
  /** The map frames them by itself, until someone moves it. */
  pins?: MapPin[];
  /** Given several, if they lie at one spot. */
  onPinsPress?: (ids: string[]) => void;
  accuracy?: AccuracyCircle | null;
  /** The pin that is being placed. */
  picked?: MapPoint | null;
  /** Places to open on before there is a pin, the likeliest first. */
  around?: MapPoint[];
  /** Turns on placement: by a tap, by dragging the pin, or with the button under the map. */
  onPick?: (point: MapPoint) => void;
  /** `fill` takes the room that is left, from edge to edge. */
  height?: number | "fill";
};

export function StreetMap(props: StreetMapProps): ReactNode {
  const {
    label = t("Map"),
    pins = [],
    onPinsPress,
    around = [],
    accuracy = null,
    picked = null,
    onPick,
    height = 260,
  } = props;
  const styles = useStyles();
  const tiles = useStreetTiles(tileStorage);
  const [failed, setFailed] = useState(false);

  const scene: MapScene = {
    dark: useScheme() === "dark",
    streets: tiles
      ? { state: "ready", key: `${tiles.from} ${tiles.version}` }
      : { state: tiles === null ? "none" : "looking" },
    pins,
    words: {
      map: t("Map. Arrow keys move it."),
      ownPin: t("Your pin"),
      noStreets: t("No street map here"),
      zoomIn: t("Zoom in"),
      zoomOut: t("Zoom out"),
    },
    pinsPressable: onPinsPress !== undefined,
    accuracy,
    picking: onPick !== undefined,
    picked,
    around: around.map(({ lat, lng }) => ({ lat, lng })),
  };
  const { frame, onMessage, pickCentre, showAll, pinsOutside, tooFarOut } = useMapPage(scene, tiles, {
    onPinsPress,
    onPick,
  });
  const subject = picked ?? (pins.length === 1 ? pins[0] : undefined);
  const pinWords =
    onPick && picked && t("The pin is at {coordinates}.", { coordinates: formatCoordinates(picked) });

  useEffect(() => {
    // iOS has no live regions.
    if (pinWords && Platform.OS === "ios") announce(pinWords);
  }, [pinWords]);

  return (
    <Stack gap="sm" grow={height === "fill"}>
      <View style={height === "fill" ? styles.fill : [styles.framed, { minHeight: height }]}>
        {failed ? (
          <Stack centred padded style={styles.fill}>
            <Text centred>{t("The map could not be opened.")}</Text>
            {subject && <Text selectable>{formatCoordinates(subject)}</Text>}
            <Button kind="outline" label={t("Open the map again")} onPress={() => setFailed(false)} />
          </Stack>
        ) : (
          <MapFrame label={label} onFailure={() => setFailed(true)} onMessage={onMessage} ref={frame} />
        )}
        {onPinsPress && pinsOutside > 0 && (
          <View style={styles.showAll}>
            <Button
              kind="grey"
              label={t("Show {count} more outside this view", { count: pinsOutside })}
              onPress={showAll}
              size="small"
            />
          </View>
        )}
      </View>
      {onPick && !failed && (
        <>
          {tooFarOut && (
            <Callout announced message={t("The map is too far out for a pin. Tap the place to zoom in.")} />
          )}
          <Button
            icon={Crosshair}
            kind="outline"
            label={t("Put the pin at the centre")}
            onPress={pickCentre}
          />
          <Text aria-live="polite" tone="muted" variant="secondary">
            {pinWords
              ? `${pinWords} ${t("Tap the map to move it.")}`
              : t("Tap the place, or move the map until the cross is on it.")}
          </Text>
        </>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1, backgroundColor: colours.tile },
  showAll: { position: "absolute", bottom: 32, left: space.md, maxWidth: "90%" },
  framed: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.tile,
  },
}));
