import { alertApi } from "@watch/shared/contracts/alerts";
import { type Route, route } from "#platform/http/route";
import { changeAlert } from "./change";
import { closeAlertForGroup } from "./closures";
import { holdDrill, listDrills } from "./drills";
import { resolveAlert, withdrawAlert } from "./ending";
import { seeNews } from "./helpers";
import { passAlertOn } from "./holding";
import { openAlertLink } from "./link-access";
import { listAlerts, readAlert } from "./lists";
import { reopenAlert } from "./reopen";
import { listReplies, replyToAlert } from "./replies";
import { listResponders } from "./responders";
import { respond, retractAnswer } from "./responses";
import { sendAlert } from "./send";

export const alertRoutes: Route[] = [
  route(alertApi.openLink, ({ runtime, body }) => openAlertLink(runtime, body.key)),
  route(alertApi.send, ({ runtime, userId, body }) => sendAlert(runtime, userId, body)),
  route(alertApi.list, ({ runtime, userId, query }) => listAlerts(runtime, userId, query)),
  route(alertApi.read, ({ runtime, userId, params }) => readAlert(runtime, userId, params.id)),
  route(alertApi.change, ({ runtime, userId, params, body }) =>
    changeAlert(runtime, userId, params.id, body),
  ),
  route(alertApi.resolve, ({ runtime, userId, params, body }) =>
    resolveAlert(runtime, userId, params.id, body.outcome),
  ),
  route(alertApi.reopen, ({ runtime, userId, params }) => reopenAlert(runtime, userId, params.id)),
  route(alertApi.withdraw, ({ runtime, userId, params }) => withdrawAlert(runtime, userId, params.id)),
  route(alertApi.respond, ({ runtime, userId, params, body, channel }) =>
    respond(runtime, userId, params.id, body.status, channel),
  ),
  route(alertApi.takeBack, ({ runtime, userId, params, query }) =>
    retractAnswer(runtime, userId, params.id, query.status),
  ),
  route(alertApi.seeNews, ({ runtime, userId, params, body }) =>
    seeNews(runtime, userId, params.id, body.revision),
  ),
  route(alertApi.responders, ({ runtime, userId, params, query }) =>
    listResponders(runtime, userId, params.id, query),
  ),
  route(alertApi.replies, ({ runtime, userId, params, query }) =>
    listReplies(runtime, userId, params.id, query),
  ),
  route(alertApi.reply, ({ runtime, userId, params, body }) =>
    replyToAlert(runtime, userId, params.id, body),
  ),
  route(alertApi.close, ({ runtime, userId, params, body }) =>
    closeAlertForGroup(runtime, userId, params.id, body),
  ),
  route(alertApi.passOn, ({ runtime, userId, params, body }) =>
    passAlertOn(runtime, userId, params.id, body.groupId),
  ),
  route(alertApi.drills, ({ runtime, userId, params, query }) =>
    listDrills(runtime, userId, params.id, query),
  ),
  route(alertApi.holdDrill, ({ runtime, userId, params, body }) =>
    holdDrill(runtime, userId, params.id, body),
  ),
];
