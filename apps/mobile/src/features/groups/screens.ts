import type { FeatureScreens } from "../../widgets/routes";
import { GroupScreen } from "./detail/GroupScreen";
import { CreateGroupScreen } from "./form/CreateGroupScreen";
import { EditGroupScreen } from "./form/EditGroupScreen";
import { GroupsTab, useGroupsBadge } from "./GroupsTab";
import { JoinScreen } from "./join/JoinScreen";
import { MyRequests } from "./join/MyRequests";

export const screens: FeatureScreens = {
  tabs: { Groups: { component: GroupsTab, useBadge: useGroupsBadge } },
  stack: {
    CreateGroup: { component: CreateGroupScreen, options: { title: "Create a group" } },
    Join: { component: JoinScreen, options: { title: "Join a group" } },
    Group: { component: GroupScreen, options: { title: "Group" } },
    EditGroup: { component: EditGroupScreen, options: { title: "Edit group" } },
  },
  homeTop: [MyRequests],
};
