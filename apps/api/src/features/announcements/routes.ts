import { announcementApi } from "@watch/shared/contracts/announcements";
import { groupApi } from "@watch/shared/contracts/groups";
import { type Route, route } from "#platform/http/route";
import { markPinnedNoticeRead } from "./pinned";
import { listNonReaders, readReadership, remind } from "./readers";
import { listAnnouncements, readAnnouncement } from "./reading";
import { changeAnnouncement, createAnnouncement, deleteAnnouncement } from "./writing";

export const announcementRoutes: Route[] = [
  route(announcementApi.mine, ({ runtime, userId, query }) => listAnnouncements(runtime, userId, query)),
  route(announcementApi.list, ({ runtime, userId, params, query }) =>
    listAnnouncements(runtime, userId, query, params.id),
  ),
  route(announcementApi.create, ({ runtime, userId, params, body }) =>
    createAnnouncement(runtime, userId, params.id, body),
  ),
  route(announcementApi.read, ({ runtime, userId, params }) => readAnnouncement(runtime, userId, params.id)),
  route(announcementApi.change, ({ runtime, userId, params, body }) =>
    changeAnnouncement(runtime, userId, params.id, body),
  ),
  route(announcementApi.delete, ({ runtime, userId, params }) =>
    deleteAnnouncement(runtime, userId, params.id),
  ),
  route(announcementApi.readership, ({ runtime, userId, params }) =>
    readReadership(runtime, userId, params.id),
  ),
  route(announcementApi.nonReaders, ({ runtime, userId, params, query }) =>
    listNonReaders(runtime, userId, params.id, query),
  ),
  route(announcementApi.remind, ({ runtime, userId, params }) => remind(runtime, userId, params.id)),
  route(groupApi.readPinnedNotice, ({ runtime, userId, params }) =>
    markPinnedNoticeRead(runtime, userId, params.id, params.pinId),
  ),
];
