import { screens as alarms } from "@/features/alarms/screens";
import { screens as alerts } from "@/features/alerts/screens";
import { screens as calendar } from "@/features/calendar/screens";
import { screens as chats } from "@/features/chat/screens";
import { screens as checklists } from "@/features/checklists/screens";
import { screens as emergency } from "@/features/emergency/screens";
import { screens as groupAdmin } from "@/features/groups/admin/screens";
import { screens as groups } from "@/features/groups/screens";
import { screens as invitations } from "@/features/invitations/screens";
import { screens as map } from "@/features/map/screens";
import { screens as notices } from "@/features/notifications/screens";
import { screens as profile } from "@/features/accounts/profile/screens";
import { screens as reports } from "@/features/reports/screens";
import { screens as settings } from "@/features/accounts/settings/screens";
import type { FeatureScreens } from "@/navigation/routes";

/** In the order in which their parts stand on Home. */
export const features: FeatureScreens[] = [
  emergency,
  alerts,
  notices,
  groups,
  groupAdmin,
  invitations,
  reports,
  alarms,
  map,
  calendar,
  checklists,
  chats,
  profile,
  settings,
];
