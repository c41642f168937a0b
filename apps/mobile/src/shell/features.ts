import { screens as accounts } from "@/features/accounts/screens";
import { screens as alarms } from "@/features/alarms/screens";
import { screens as alerts } from "@/features/alerts/screens";
import { screens as announcements } from "@/features/announcements/screens";
import { screens as blocks } from "@/features/blocks/screens";
import { screens as calendar } from "@/features/calendar/screens";
import { screens as chat } from "@/features/chat/screens";
import { screens as checklists } from "@/features/checklists/screens";
import { screens as complaints } from "@/features/complaints/screens";
import { screens as emergency } from "@/features/emergency/screens";
import { screens as groups } from "@/features/groups/screens";
import { screens as install } from "@/features/install/screens";
import { screens as invitations } from "@/features/invitations/screens";
import { screens as map } from "@/features/map/screens";
import { screens as nightWatch } from "@/features/night-watch/screens";
import { screens as notifications } from "@/features/notifications/screens";
import { screens as reports } from "@/features/reports/screens";
import type { FeatureScreens } from "@/navigation/routes";
import { screens as firstSteps } from "./first-steps";

/** In the order of their cards on Home. */
export const features: FeatureScreens[] = [
  emergency,
  alerts,
  notifications,
  nightWatch,
  install,
  groups,
  announcements,
  invitations,
  reports,
  alarms,
  map,
  calendar,
  checklists,
  chat,
  blocks,
  complaints,
  accounts,
  firstSteps,
];
