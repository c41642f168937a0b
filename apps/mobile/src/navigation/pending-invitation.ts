import type { GroupId } from "@watch/shared/contracts/ids";
import type { InvitationLink } from "@watch/shared/contracts/invitations";
import { readJoinCode } from "@watch/shared/contracts/join-code";
import { screenPath, WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { clearAddressBar } from "@/device/sharing/links";
import { stateFor } from "./paths";
import { setPendingLink, usePendingLink } from "./pending-link";
import type { RouteParams } from "./routes";

export type PendingInvitation = {
  path: string;
  /** Missing until its server is settled, so that its code is sent to no other. */
  link?: InvitationLink;
};

/** The link to join a group that waits behind the sign-in. */
export function usePendingInvitation(): PendingInvitation | undefined {
  const pending = usePendingLink((state) => state.link);
  const route = pending && stateFor(pending.path)?.routes.at(-1);
  if (!pending || route?.name !== "Join") return undefined;
  const { code, key } = (route.params as RouteParams["Join"]) ?? {};
  return {
    path: pending.path.slice(WEB_APP_ROOT.length),
    link: code && !pending.server ? { code: readJoinCode(code), key } : undefined,
  };
}

export function setPendingInvitation(code: string): void {
  setPendingLink({ path: WEB_APP_ROOT + screenPath("Join", { code }), server: null });
}

/** Once it has been used, the app opens on its group, and not on the screen for joining. */
export function finishInvitation(groupId: GroupId | undefined): void {
  clearAddressBar();
  setPendingLink(groupId ? { path: WEB_APP_ROOT + screenPath("Group", { groupId }), server: null } : null);
}
