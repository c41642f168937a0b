import { z } from "zod";
import { sizes } from "../limits";
import { shownAlertKind } from "./alerts";
import { endpoint } from "./endpoint";
import { instant } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { reportCategory } from "./reports";
import { withFallback } from "./tolerance";

const place = z.object({ lat: z.number(), lng: z.number(), createdAt: instant });

const mapItem = z.discriminatedUnion("type", [
  place.extend({
    id: ids.report,
    type: z.literal("report"),
    category: reportCategory,
    excerpt: z.string(),
    occurredAt: instant,
  }),
  place.extend({
    id: ids.alert,
    type: z.literal("alert"),
    kind: shownAlertKind,
    senderId: ids.user.nullable(),
    senderName: z.string(),
    /** `closed`: still active, but closed by a coordinator in each of the caller's groups. */
    status: withFallback(z.enum(["active", "closed", "resolved"]), "active"),
  }),
]);
export type MapItem = z.output<typeof mapItem>;

const streetMapInfo = z.object({
  /** Null until the operator has imported a street map. */
  tiles: z.object({ version: z.string(), bytes: z.int() }).nullable(),
});
export type StreetMapInfo = z.output<typeof streetMapInfo>;

export const streetRange = z.object({
  version: z.string().max(sizes.token),
  offset: z.coerce.number<number>().int().nonnegative(),
  length: z.coerce.number<number>().int().min(1).max(sizes.streetRangeBytes),
});
export type StreetRange = z.output<typeof streetRange>;

export const mapApi = {
  pins: endpoint({
    method: "GET",
    path: "/map/pins",
    summary: "List the open reports and the located alerts of the last 30 days, newest first",
    query: pageQuery,
    response: pageOf(mapItem),
  }),
  streets: endpoint({
    method: "GET",
    path: "/map/streets",
    summary: "Learn the version and size of the street tiles",
    response: streetMapInfo,
  }),
  streetRange: endpoint({
    method: "GET",
    path: "/map/streets.pmtiles",
    summary: "Read a part of the street tiles. A version that has been replaced is not found",
    query: streetRange,
    download: "application/octet-stream",
    errors: [404],
  }),
};
