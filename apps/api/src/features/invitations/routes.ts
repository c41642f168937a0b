import { invitationApi } from "@watch/shared/contracts/invitations";
import { type Route, route } from "#platform/http/route";
import { clientAddress } from "#platform/http/client-address";
import { deliverTokens } from "#features/accounts/session-cookie";
import { deviceOf } from "#features/accounts/user-agent";
import { correctInvitation } from "./correcting";
import { makeNewSheet } from "./new-sheet";
import { signInWithSheet } from "./paper-sign-in";
import { welcomeFor } from "./welcome";
import { invite } from "./inviting";
import { applyListChanges } from "./list-changes";
import { countInvitations, listInvitations } from "./listing";
import { previewList } from "./preview";
import { resendAllInvitations, resendInvitation, revokeInvitation } from "./renewing";

export const invitationRoutes: Route[] = [
  route(invitationApi.welcome, ({ runtime, body, http }) =>
    welcomeFor(runtime, body, clientAddress(http, runtime.settings)),
  ),
  route(invitationApi.signIn, async (call) =>
    deliverTokens(call, await signInWithSheet(call.runtime, call.body, deviceOf(call.http))),
  ),
  route(invitationApi.newSheet, ({ runtime, userId, params }) =>
    makeNewSheet(runtime, userId, params.id, params.userId),
  ),
  route(invitationApi.correct, ({ runtime, userId, params, body }) =>
    correctInvitation(runtime, userId, params.id, params.inviteId, body.email),
  ),
  route(invitationApi.preview, async ({ runtime, userId, params, query, http }) =>
    previewList(runtime, userId, params.id, new Uint8Array(await http.req.arrayBuffer()), query),
  ),
  route(invitationApi.applyList, ({ runtime, userId, params, body }) =>
    applyListChanges(runtime, userId, params.id, body),
  ),
  route(invitationApi.create, ({ runtime, userId, params, body }) =>
    invite(runtime, userId, params.id, body),
  ),
  route(invitationApi.list, ({ runtime, userId, params, query }) =>
    listInvitations(runtime, userId, params.id, query),
  ),
  route(invitationApi.counts, ({ runtime, userId, params }) => countInvitations(runtime, userId, params.id)),
  route(invitationApi.resend, ({ runtime, userId, params }) =>
    resendInvitation(runtime, userId, params.id, params.inviteId),
  ),
  route(invitationApi.resendAll, ({ runtime, userId, params, body }) =>
    resendAllInvitations(runtime, userId, params.id, body.status),
  ),
  route(invitationApi.revoke, ({ runtime, userId, params }) =>
    revokeInvitation(runtime, userId, params.id, params.inviteId),
  ),
];
