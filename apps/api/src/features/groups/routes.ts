import { groupAdminApi } from "@watch/shared/contracts/group-admin";
import { groupApi } from "@watch/shared/contracts/groups";
import { sectionApi } from "@watch/shared/contracts/sections";
import { reachApi } from "@watch/shared/contracts/reach";
import { type Route, route } from "#platform/http/route";
import { listAdminLog } from "./admin-log";
import { exportMembers } from "./exports";
import { changeGroup, createGroup, regenerateCode } from "./groups";
import { joinGroup, previewGroup } from "./joining";
import { deleteGroup, leaveGroup } from "./leaving";
import { listNeighbours } from "./neighbours";
import { allowBack, listRemoved, removeMember } from "./removals";
import { decideRequest, listMyRequests, listRequests, withdrawRequest } from "./requests";
import { changeMember, handOverGroup } from "./roles";
import { listMembers, listRoster } from "./roster";
import { assignSection, createSection, deleteSection, listSections, renameSection } from "./sections";
import { summariseGroup } from "./summary";
import { listGroups, readGroup } from "./views";
import { remindToSetUp } from "./waking";
import { nameMarkApi } from "@watch/shared/contracts/name-marks";
import { readNameMarks } from "./name-marks";

export const groupRoutes: Route[] = [
  route(groupApi.list, ({ runtime, userId, query }) => listGroups(runtime, userId, query)),
  route(groupApi.create, ({ runtime, userId, body }) => createGroup(runtime, userId, body)),
  route(groupApi.preview, ({ runtime, userId, query }) => previewGroup(runtime, userId, query.code)),
  route(groupApi.join, ({ runtime, userId, body }) => joinGroup(runtime, userId, body)),
  route(groupApi.myRequests, ({ runtime, userId, query }) => listMyRequests(runtime, userId, query)),
  route(groupApi.withdrawRequest, ({ runtime, userId, params }) =>
    withdrawRequest(runtime, userId, params.groupId),
  ),
  route(groupApi.read, ({ runtime, userId, params }) => readGroup(runtime, userId, params.id)),
  route(groupApi.change, ({ runtime, userId, params, body }) =>
    changeGroup(runtime, userId, params.id, body),
  ),
  route(groupApi.delete, ({ runtime, userId, params }) => deleteGroup(runtime, userId, params.id)),
  route(groupApi.regenerateCode, ({ runtime, userId, params }) => regenerateCode(runtime, userId, params.id)),
  route(groupApi.members, ({ runtime, userId, params, query }) =>
    listMembers(runtime, userId, params.id, query),
  ),
  route(groupApi.neighbours, ({ runtime, userId, query }) => listNeighbours(runtime, userId, query)),

  route(reachApi.remind, ({ runtime, userId, params }) => remindToSetUp(runtime, userId, params.id)),
  route(nameMarkApi.read, ({ runtime, userId }) => readNameMarks(runtime, userId)),

  route(groupAdminApi.summary, ({ runtime, userId, params }) => summariseGroup(runtime, userId, params.id)),
  route(groupAdminApi.roster, ({ runtime, userId, params, query }) =>
    listRoster(runtime, userId, params.id, query),
  ),
  route(groupAdminApi.exportMembers, ({ runtime, userId, params, query }) =>
    exportMembers(runtime, userId, params.id, query.timeZone, "members.csv"),
  ),
  route(groupAdminApi.exportRoster, ({ runtime, userId, params, query }) =>
    exportMembers(runtime, userId, params.id, query.timeZone, "roster.csv"),
  ),
  route(groupAdminApi.changeMember, ({ runtime, userId, params, body }) =>
    changeMember(runtime, userId, params.id, params.userId, body),
  ),
  route(groupAdminApi.removeMember, ({ runtime, userId, params, query }) =>
    params.userId === userId
      ? leaveGroup(runtime, userId, params.id)
      : removeMember(runtime, userId, params.id, params.userId, query),
  ),
  route(groupAdminApi.handOver, ({ runtime, userId, params, body }) =>
    handOverGroup(runtime, userId, params.id, body),
  ),
  route(groupAdminApi.requests, ({ runtime, userId, params, query }) =>
    listRequests(runtime, userId, params.id, query),
  ),
  route(groupAdminApi.decideRequest, ({ runtime, userId, params, body }) =>
    decideRequest(runtime, userId, params.id, params.userId, body.approve),
  ),
  route(groupAdminApi.removed, ({ runtime, userId, params, query }) =>
    listRemoved(runtime, userId, params.id, query),
  ),
  route(groupAdminApi.allowBack, ({ runtime, userId, params }) =>
    allowBack(runtime, userId, params.id, params.userId),
  ),
  route(groupAdminApi.log, ({ runtime, userId, params, query }) =>
    listAdminLog(runtime, userId, params.id, query),
  ),

  route(sectionApi.list, ({ runtime, userId, params, query }) =>
    listSections(runtime, userId, params.id, query),
  ),
  route(sectionApi.create, ({ runtime, userId, params, body }) =>
    createSection(runtime, userId, params.id, body.name),
  ),
  route(sectionApi.assign, ({ runtime, userId, params, body }) =>
    assignSection(runtime, userId, params.id, body),
  ),
  route(sectionApi.rename, ({ runtime, userId, params, body }) =>
    renameSection(runtime, userId, params.id, { id: params.sectionId, name: body.name }),
  ),
  route(sectionApi.delete, ({ runtime, userId, params }) =>
    deleteSection(runtime, userId, params.id, params.sectionId),
  ),
];
