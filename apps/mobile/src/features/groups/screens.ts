import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { AdminLogScreen } from "./admin/AdminLogScreen";
import { RosterScreen } from "./admin/RosterScreen";
import { GroupPane } from "./detail/GroupPane";
import { GroupScreen } from "./detail/GroupScreen";
import { CreateGroupScreen } from "./form/CreateGroupScreen";
import { EditGroupScreen } from "./form/EditGroupScreen";
import { GroupsTab, useGroupsBadge } from "./GroupsTab";
import { JoinScreen } from "./join/JoinScreen";
import { MyRequests } from "./join/MyRequests";

export const screens: FeatureScreens = {
  tabs: { Groups: { getComponent: () => GroupsTab, useBadge: useGroupsBadge } },
  stack: {
    CreateGroup: { getComponent: () => CreateGroupScreen, options: () => ({ title: t("Create a group") }) },
    Join: { getComponent: () => JoinScreen, options: () => ({ title: t("Join a group") }) },
    Group: { getComponent: () => GroupScreen, options: () => ({ title: t("Group") }) },
    EditGroup: { getComponent: () => EditGroupScreen, options: () => ({ title: t("Edit group") }) },
    Roster: { getComponent: () => RosterScreen, options: () => ({ title: t("Member list") }) },
    AdminLog: { getComponent: () => AdminLogScreen, options: () => ({ title: t("Admin log") }) },
  },
  sidePane: GroupPane,
  homeTop: [MyRequests],
};
