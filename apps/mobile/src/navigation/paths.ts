import type { LinkingOptions } from "@react-navigation/native";
import type { RouteParams } from "./routes";

/** Each screen's address: under /app in a browser, and after neighbourhoodwatch:// on a phone. */
export const paths = {
  path: "app",
  initialRouteName: "Tabs",
  screens: {
    Tabs: { screens: { Home: "", Groups: "groups", Map: "map", Calendar: "calendar", Chats: "chats" } },
    Settings: "settings",
    EditProfile: "settings/profile",
    HomeAddress: "settings/home-address",
    DeleteAccount: "settings/delete-account",
    NotificationSettings: "settings/notifications",
    AlertReach: "settings/alert-reach",
    Notices: "notices",

    Emergency: { path: "emergency", parse: { practice: (text: string) => text === "true" } },
    MyAlert: "my-alerts/:alertId",
    Alert: "alerts/:alertId",
    Drills: "groups/:groupId/drills",
    DrillResults: "drills/:alertId",

    CreateGroup: "groups/new",
    Join: "join/:code?",
    Group: "groups/:groupId",
    EditGroup: "groups/:groupId/edit",
    Roster: "groups/:groupId/roster",
    AdminLog: "groups/:groupId/log",
    Invite: "groups/:groupId/invite",
    ImportResidents: "groups/:groupId/import",
    Invitations: "groups/:groupId/invitations",

    NewReport: "reports/new",
    Report: "reports/:reportId",
    MyAlarm: "alarm-notices/:noticeId?",

    EventForm: "event/:eventId?",
    Checklists: "checklists",
    Checklist: "checklists/:checklistId",

    NewChat: "chats/new",
    Conversation: {
      path: "conversation/:conversationId?",
      parse: { userIds: (text: string) => text.split(",") },
    },
  },
} satisfies LinkingOptions<RouteParams>["config"] & { screens: Record<keyof RouteParams, unknown> };
