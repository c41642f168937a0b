import type { FeatureScreens } from "../../widgets/routes";
import { ImportResidentsScreen } from "./ImportResidentsScreen";
import { InvitationsScreen } from "./InvitationsScreen";
import { InviteScreen } from "./InviteScreen";

export const screens: FeatureScreens = {
  stack: {
    Invite: { component: InviteScreen, options: { title: "Invite people" } },
    ImportResidents: { component: ImportResidentsScreen, options: { title: "Invite from a list" } },
    Invitations: { component: InvitationsScreen, options: { title: "Invitations" } },
  },
};
