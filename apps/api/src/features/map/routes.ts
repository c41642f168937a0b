import { mapApi } from "@watch/shared/contracts/map";
import { type Route, route } from "#platform/http/route";
import { listPins } from "./pins";
import { describeStreets, readStreetRange } from "./served-streets";

export const mapRoutes: Route[] = [
  route(mapApi.pins, ({ runtime, userId, query }) => listPins(runtime, userId, query)),
  route(mapApi.streets, ({ runtime }) => describeStreets(runtime)),
  route(mapApi.streetRange, async ({ runtime, query, http }) =>
    http.body(await readStreetRange(runtime, query), 200, {
      "content-type": mapApi.streetRange.download,
      "cache-control": "private, max-age=31536000, immutable",
    }),
  ),
];
