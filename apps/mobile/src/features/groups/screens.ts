import type { FeatureScreens } from "@/navigation/routes";
import { AdminLogScreen } from "./admin/AdminLogScreen";
import { RosterScreen } from "./admin/RosterScreen";
import { GroupScreen } from "./detail/GroupScreen";
import { CreateGroupScreen } from "./form/CreateGroupScreen";
import { EditGroupScreen } from "./form/EditGroupScreen";
import { GroupsTab, useGroupsBadge } from "./GroupsTab";
import { JoinScreen } from "./join/JoinScreen";
import { MyRequests } from "./join/MyRequests";

export const screens: FeatureScreens = {
  tabs: { Groups: { getComponent: () => GroupsTab, useBadge: useGroupsBadge } },
  stack: {
    CreateGroup: { getComponent: () => CreateGroupScreen, options: { title: "Create a group" } },
    Join: { getComponent: () => JoinScreen, options: { title: "Join a group" } },
    Group: { getComponent: () => GroupScreen, options: { title: "Group" } },
    EditGroup: { getComponent: () => EditGroupScreen, options: { title: "Edit group" } },
    Roster: { getComponent: () => RosterScreen, options: { title: "Roster" } },
    AdminLog: { getComponent: () => AdminLogScreen, options: { title: "Admin log" } },
  },
  homeTop: [MyRequests],
};
