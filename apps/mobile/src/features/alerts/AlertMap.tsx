import { useHasStreetsAt, useStreetTiles } from "@watch/client-core/features/map/street-tiles";
import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { type AlertPosition, isFindable, positionOf } from "@watch/shared/rules/alert-position";
import type { ReactNode } from "react";
import { tileStorage } from "@/device/storage/tile-storage";
import { PositionLine } from "@/widgets/alerts/PositionLine";
import { StreetMap } from "@/widgets/map/StreetMap";

/** The sender's position. Without an address, its coordinates are at the top of the page instead. */
export function AlertMap({ alert }: { alert: Alert }): ReactNode {
  const position = positionOf(alert);
  if (!position) return null;
  return (
    <>
      {alert.homeAddress ? <PositionLine alert={alert} /> : null}
      {isFindable(position) && <Streets alert={alert} position={position} />}
    </>
  );
}

/** A map with no streets on it helps nobody to get there, so none is shown. */
function Streets({ alert, position }: { alert: Alert; position: AlertPosition }): ReactNode {
  const { lat, lng, accuracyM } = position;
  if (!useHasStreetsAt(useStreetTiles(tileStorage), position)) return null;
  return (
    <StreetMap
      accuracy={accuracyM === null ? null : { lat, lng, radiusM: accuracyM }}
      height={220}
      label={t("Map of where {name}'s phone was", { name: alert.senderName })}
      pins={[
        { id: alert.id, lat, lng, kind: "alert", label: alert.senderName, muted: alert.status !== "active" },
      ]}
    />
  );
}
