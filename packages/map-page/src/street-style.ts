import type { RoadKind, StreetLayer } from "@watch/shared/contracts/map-page";
import {
  CenteredTextSymbolizer,
  exp,
  type Feature,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from "protomaps-leaflet";

const LIGHT = {
  land: "#eef0f2",
  green: "#d3e8cf",
  water: "#b5d7ee",
  building: "#d8d5d0",
  edge: "#c2c7cf",
  road: "#ffffff",
  majorRoad: "#fdf0c2",
  path: "#9aa1ad",
  label: "#1f2937",
  quietLabel: "#4b5563",
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  land: "#22262b",
  green: "#20352a",
  water: "#16344d",
  building: "#383c43",
  edge: "#16191d",
  road: "#484f5a",
  majorRoad: "#655f49",
  path: "#6b7380",
  label: "#f3f4f6",
  quietLabel: "#c4cad3",
};

export function paletteFor(dark: boolean): Palette {
  return dark ? DARK : LIGHT;
}

const FONT = "system-ui, sans-serif";

function roadsOf(...kinds: RoadKind[]): {
  dataLayer: StreetLayer;
  filter: (zoom: number, road: Feature) => boolean;
} {
  return { dataLayer: "roads", filter: (_, { props }) => kinds.some((kind) => kind === props.kind) };
}

function area(dataLayer: StreetLayer, fill: string): PaintRule {
  return { dataLayer, symbolizer: new PolygonSymbolizer({ fill }) };
}

function road(kind: RoadKind, color: string, closeUpWidth: number, edge = 0): PaintRule {
  const width = exp(1.6, [
    [11, closeUpWidth / 30 + edge / 2],
    [19, closeUpWidth + edge],
  ]);
  return {
    ...roadsOf(kind),
    symbolizer: new LineSymbolizer({ color, width, lineCap: "round", lineJoin: "round" }),
  };
}

export function paintRules(palette: Palette): PaintRule[] {
  return [
    area("green", palette.green),
    area("water", palette.water),
    { dataLayer: "waterways", symbolizer: new LineSymbolizer({ color: palette.water, width: 3 }) },
    area("buildings", palette.building),
    { ...roadsOf("path"), minzoom: 16, symbolizer: new LineSymbolizer({ color: palette.path, width: 0.6 }) },
    road("rail", palette.path, 3),
    road("service", palette.road, 12),
    road("street", palette.edge, 30, 2),
    road("major", palette.edge, 40, 2),
    road("street", palette.road, 30),
    road("major", palette.majorRoad, 40),
  ];
}

export function labelRules(palette: Palette): LabelRule[] {
  const text = { fill: palette.label, stroke: palette.land, width: 2.5 };
  const streetName = new LineLabelSymbolizer({
    ...text,
    font: `500 13px ${FONT}`,
    position: LineLabelPlacement.Center,
    repeatDistance: 200,
  });
  return [
    {
      dataLayer: "places",
      maxzoom: 15,
      symbolizer: new CenteredTextSymbolizer({ ...text, font: `700 14px ${FONT}` }),
    },
    { ...roadsOf("major"), minzoom: 13, symbolizer: streetName },
    { ...roadsOf("street"), minzoom: 14, symbolizer: streetName },
    { ...roadsOf("service", "path"), minzoom: 17, symbolizer: streetName },
    {
      dataLayer: "addresses",
      minzoom: 17,
      symbolizer: new CenteredTextSymbolizer({ fill: palette.quietLabel, font: `12px ${FONT}` }),
    },
  ];
}
