import type { FeatureScreens } from "@/navigation/routes";
import { ImportResidentsScreen } from "./ImportResidentsScreen";
import { InvitationsScreen } from "./InvitationsScreen";
import { InviteScreen } from "./InviteScreen";

export const screens: FeatureScreens = {
  stack: {
    Invite: { getComponent: () => InviteScreen, options: { title: "Invite people" } },
    ImportResidents: {
      getComponent: () => ImportResidentsScreen,
      options: { title: "Invite by e-mail or list" },
    },
    Invitations: { getComponent: () => InvitationsScreen, options: { title: "Invitations" } },
  },
};
