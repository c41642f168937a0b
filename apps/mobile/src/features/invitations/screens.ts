import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { ImportResidentsScreen } from "./ImportResidentsScreen";
import { InvitationsScreen } from "./InvitationsScreen";
import { InviteScreen } from "./InviteScreen";

export const screens: FeatureScreens = {
  stack: {
    Invite: { getComponent: () => InviteScreen, options: () => ({ title: t("Invite people") }) },
    ImportResidents: {
      getComponent: () => ImportResidentsScreen,
      options: () => ({ title: t("Invite by e-mail or list") }),
    },
    Invitations: { getComponent: () => InvitationsScreen, options: () => ({ title: t("Invitations") }) },
  },
};
