import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationOptions, NativeStackScreenProps } from "@react-navigation/native-stack";
import type {
  AlarmId,
  AlertId,
  AnnouncementId,
  ChecklistId,
  ConversationId,
  EventId,
  GroupId,
  ReportId,
  UserId,
} from "@watch/shared/contracts/ids";
import type { ComponentType, ReactNode } from "react";

export type GroupSection = "feed" | "chat" | "members" | "admin";

export type TabParams = {
  Home: undefined;
  Groups: undefined;
  Map: undefined;
  Calendar: { day?: string; eventId?: EventId } | undefined;
  Chats: undefined;
};

/** Every screen and what it takes. A feature opens another's screen by name and never imports it. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  EditProfile: undefined;
  HomeAddress: undefined;
  BlockedPeople: undefined;
  /** `steps`: the names of the first steps that are left, joined by hyphens. */
  Welcome: { steps: string };
  OtherDevice: undefined;
  Devices: undefined;
  EmailAddress: undefined;
  YourData: undefined;
  DeleteAccount: undefined;

  Emergency: { practice?: boolean } | undefined;
  /** `justSent`: it opened without a tap, so it needs no guard against a double tap. */
  MyAlert: { alertId: AlertId; justSent?: boolean };
  Alert: { alertId: AlertId };
  Drills: { groupId: GroupId };
  DrillResults: { alertId: AlertId };

  Notifications: undefined;
  NotificationSettings: undefined;
  AlertReach: undefined;
  NightWatch: undefined;
  Install: undefined;

  CreateGroup: undefined;
  /** `key` is in a mailed link only. */
  Join: { code?: string; key?: string } | undefined;
  Group: { groupId: GroupId; section?: GroupSection };
  EditGroup: { groupId: GroupId };
  Roster: { groupId: GroupId; list?: "members" | "waiting" | "removed" };
  Complaints: { groupId: GroupId };
  AdminLog: { groupId: GroupId };

  /** Without a group, it shows those of all groups. */
  Noticeboard: { groupId?: GroupId } | undefined;
  Announcement: { announcementId: AnnouncementId };
  AnnouncementForm: { groupId: GroupId; announcementId?: AnnouncementId };

  Invite: { groupId: GroupId };
  ImportResidents: { groupId: GroupId };
  Invitations: { groupId: GroupId; search?: string };

  /** `failedWriteId` names a queued report that the server rejected, to correct. */
  NewReport: { groupId?: GroupId; failedWriteId?: string } | undefined;
  Report: { reportId: ReportId };
  MyAlarm: { noticeId?: AlarmId } | undefined;

  EventForm: { eventId?: EventId; day?: string } | undefined;
  Checklists: undefined;
  Checklist: { checklistId: ChecklistId };

  NewChat: undefined;
  Conversation: { conversationId: ConversationId } | { userIds: UserId[] };
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/**
 * What a feature's `screens.ts` exports. A native modal would cover an incoming alert on iOS,
 * so `presentation` is not on offer.
 */
export type FeatureScreens = {
  stack?: {
    [Name in RouteName]?: {
      /** A function, so that the screen's code is not run until it is opened. */
      getComponent: () => ComponentType<ScreenProps<Name>>;
      options: () => Omit<NativeStackNavigationOptions, "presentation"> & { title: string };
    };
  };
  tabs?: {
    [Name in keyof TabParams]?: {
      getComponent: () => ComponentType;
      /** A hook that gives the count on the tab's icon. */
      useBadge?: () => number;
    };
  };
  /** Mounted once beside the navigator while someone is signed in: listeners and takeovers. */
  appWide?: ComponentType[];
  /** Shown at the top of Home, with or without groups. */
  homeTop?: ComponentType[];
  /** Shown on Home below the prompt. Keep it low, so that the feed stays in view. */
  homeNews?: ComponentType[];
  /** Shown beside the rail in a wide window. It renders nothing unless the place is its own, and holds no typed text. */
  sidePane?: ComponentType<{ place: Place }>;
};

/** Where someone is in the app, as the rail and the side panes show it. */
export type Place = {
  inFront: RouteName;
  /** The same, or the list from which it was opened. */
  screen: RouteName;
  tab?: keyof TabParams;
  groupId?: GroupId;
  section?: GroupSection;
  conversationId?: ConversationId;
};

/** A question that follows a sign-in or the first group. `shell/first-steps.tsx` lists them. */
export type FirstStep = {
  /** Undefined until it is known. */
  useIsDue: () => boolean | undefined;
  Screen: ComponentType<{ onDone: () => void }>;
};

/** For a prompt on Home, which renders `otherwise` when it has nothing to ask. `shell/Prompt.tsx` lists them. */
export type PromptProps = { otherwise: ReactNode };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
