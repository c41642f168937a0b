import type {
  AlarmId,
  AlertId,
  AnnouncementId,
  ChecklistId,
  ConversationId,
  EventId,
  GroupId,
  ReportId,
} from "./ids";

/** Where the web app is served. */
export const WEB_APP_ROOT = "/app";

export const tabAddresses = {
  Home: "",
  Groups: "groups",
  Map: "map",
  Calendar: "calendar",
  Chats: "chats",
} as const;

/** Each screen's address: under /app in a browser, and after neighbourhoodwatch:// on a phone. */
export const stackAddresses = {
  Welcome: "welcome/:steps",
  Settings: "settings",
  EditProfile: "settings/profile",
  HomeAddress: "settings/home-address",
  BlockedPeople: "settings/blocked",
  OtherDevice: "settings/other-device",
  Devices: "settings/devices",
  EmailAddress: "settings/email",
  YourData: "settings/your-data",
  DeleteAccount: "settings/delete-account",
  NotificationSettings: "settings/notifications",
  AlertReach: "settings/alert-reach",
  NightWatch: "night-watch",
  Install: "settings/install",
  Notifications: "notices",

  Emergency: "emergency",
  MyAlert: "my-alerts/:alertId",
  Alert: "alerts/:alertId",
  Drills: "groups/:groupId/drills",
  DrillResults: "drills/:alertId",

  CreateGroup: "groups/new",
  Join: "join/:code?",
  Group: "groups/:groupId",
  EditGroup: "groups/:groupId/edit",
  Roster: "groups/:groupId/roster",
  Complaints: "groups/:groupId/complaints",
  AdminLog: "groups/:groupId/log",
  Invite: "groups/:groupId/invite",
  ImportResidents: "groups/:groupId/import",
  Invitations: "groups/:groupId/invitations",

  Noticeboard: "noticeboard/:groupId?",
  Announcement: "announcements/:announcementId",
  AnnouncementForm: "groups/:groupId/announcement/:announcementId?",

  NewReport: "reports/new",
  Report: "reports/:reportId",
  MyAlarm: "alarm-notices/:noticeId?",

  EventForm: "event/:eventId?",
  Checklists: "checklists",
  Checklist: "checklists/:checklistId",

  NewChat: "chats/new",
  Conversation: "conversation/:conversationId?",
} as const;

const addresses = { ...tabAddresses, ...stackAddresses };
export type ScreenName = keyof typeof addresses;

interface ParamTypes {
  alertId: AlertId;
  announcementId: AnnouncementId;
  checklistId: ChecklistId;
  code: string;
  conversationId: ConversationId;
  eventId: EventId;
  groupId: GroupId;
  noticeId: AlarmId;
  reportId: ReportId;
}

type ParamName<Address> = Address extends `${string}:${infer Name}${"/" | "?"}${string}`
  ? Name
  : Address extends `${string}:${infer Name}`
    ? Name
    : never;

type ParamsArgument<Screen extends ScreenName, Name = ParamName<(typeof addresses)[Screen]>> = [
  Name,
] extends [never]
  ? []
  : [params: Pick<ParamTypes, Name & keyof ParamTypes>];

/** A link inside the app, such as a notification's `path`. */
export function screenPath<Screen extends ScreenName>(
  screen: Screen,
  ...[params]: ParamsArgument<Screen>
): string {
  const values: Record<string, string | undefined> = { ...params };
  return `/${addresses[screen]}`.replace(/:(\w+)\??/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ""),
  );
}

/** The address that opens a `screenPath` in a browser. */
export function webLink(publicUrl: string, path: string): string {
  return `${publicUrl}${WEB_APP_ROOT}${path}`;
}

/** Leaves out /app, because people type it from paper. The server redirects it. */
export function joinLink(publicUrl: string, code: string): string {
  return `${publicUrl}${screenPath("Join", { code })}`;
}

/** A browser sends no fragment, so the token reaches no proxy's log. */
export function signInLink(publicUrl: string, token: string): string {
  return webLink(publicUrl, `/sign-in#token=${token}`);
}

export function tokenInSignInLink(link: string): string | undefined {
  return /\/sign-in#token=([\w-]+)/.exec(link)?.[1];
}

/** The address that opens a `screenPath` in the iOS or Android app. */
export function phoneAppLink(serverUrl: string, path: string): string {
  return `neighbourhoodwatch:/${path}?server=${encodeURIComponent(serverUrl)}`;
}

/** The light page that shows one alert to one recipient. It is short, to fit in a text. */
export function alertLinkPath(key: string): string {
  return `/a/${key}`;
}
