import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant } from "./fields";
import { pageOf, pageQuery } from "./page";
import { namedPerson } from "./sharing";

const blockedPerson = namedPerson.extend({
  /** The caller still gets this person's emergency alerts. */
  receiveAlerts: z.boolean(),
  createdAt: instant,
});
export type BlockedPerson = z.output<typeof blockedPerson>;

/** Without `receiveAlerts`, a new block lets their alerts through, and an existing one keeps its choice. */
const blockOptions = z.object({ receiveAlerts: z.boolean().optional() });
export type BlockOptions = z.output<typeof blockOptions>;

export const blockApi = {
  list: endpoint({
    method: "GET",
    path: "/me/blocks",
    summary: "List the people whom you have blocked, latest first",
    query: pageQuery,
    response: pageOf(blockedPerson),
  }),
  block: endpoint({
    method: "PUT",
    path: "/me/blocks/:userId",
    summary: "Block someone without their being told, or choose whether to get their alerts",
    body: blockOptions,
    errors: [409, 429],
  }),
  unblock: endpoint({ method: "DELETE", path: "/me/blocks/:userId", summary: "Unblock someone" }),
};
