/** What the app and the map page say to each other, and the layers of the street tiles that the page draws. */

export type MapPoint = { lat: number; lng: number };

export type MapPin = MapPoint & {
  id: string;
  /** Read out by screen readers, and always shown as plain text. */
  label: string;
  kind: "report" | "alert";
  muted?: boolean;
};

export type AccuracyCircle = MapPoint & { radiusM: number };

export type MapScene = {
  /** The page has no catalogue, so the app words these. */
  words: Record<"map" | "ownPin" | "noStreets" | "zoomIn" | "zoomOut", string>;
  dark: boolean;
  /** The page reopens the tiles whenever `key` changes. */
  streets: { state: "ready"; key: string } | { state: "looking" | "none" };
  pins: MapPin[];
  pinsPressable: boolean;
  accuracy: AccuracyCircle | null;
  picking: boolean;
  picked: MapPoint | null;
  /** Where to open while there is nothing to show. */
  around: MapPoint[];
};

export type MessageToMap =
  | { type: "scene"; scene: MapScene }
  | { type: "bytes"; requestId: number; base64: string | null }
  | { type: "pick-centre" }
  | { type: "show-all" };

export type MessageFromMap =
  | { type: "ready" }
  | { type: "read"; requestId: number; offset: number; length: number }
  /** Several, if they lie at one spot. */
  | { type: "pins-pressed"; ids: string[] }
  | { type: "pins-outside"; count: number }
  /** No pin was placed, since the view is too wide to show a place. */
  | { type: "too-far-out" }
  | { type: "picked"; point: MapPoint };

export const STREET_ZOOMS = { min: 10, max: 15 } as const;

export type StreetLayer = "green" | "water" | "waterways" | "buildings" | "roads" | "addresses" | "places";

export type RoadKind = "major" | "street" | "service" | "path" | "rail";
