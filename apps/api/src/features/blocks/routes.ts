import { blockApi } from "@watch/shared/contracts/blocks";
import { type Route, route } from "#platform/http/route";
import { blockPerson, listBlocks, unblockPerson } from "./blocks";

export const blockRoutes: Route[] = [
  route(blockApi.list, ({ runtime, userId, query }) => listBlocks(runtime, userId, query)),
  route(blockApi.block, ({ runtime, userId, params, body }) =>
    blockPerson(runtime, userId, params.userId, body),
  ),
  route(blockApi.unblock, ({ runtime, userId, params }) => unblockPerson(runtime, userId, params.userId)),
];
