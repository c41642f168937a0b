import type { Page } from "@playwright/test";
import { stackAddresses } from "@watch/shared/contracts/screens";
import { busyAssociation, longName } from "../support/association";
import { expectToFit, inspect } from "../support/inspect";
import { anyLength, longLocale, onlyLengthened, serveLongLanguage } from "../support/long-language";
import { button, words } from "../support/steps";
import { expect, test } from "../support/test";

const viewport = { width: 320, height: 640 };
/** What fits in the lengthened language fits in English. TOUR=english is for taking pictures. */
const inEnglish = process.env.TOUR === "english";

/**
 * An address, words that show when it has loaded, and what can be opened from there:
 * the buttons to press, then words of the sheet.
 */
type Stop = [path: string, shown: string, ...sheets: [...presses: (string | RegExp)[], shown: string][]];
type Stops = Record<string, Stop[]>;

const everyday = {
  Tabs: [
    ["/", `${longName}’s burglar alarm`],
    ["/groups", "1 waiting"],
    ["/map", "Everything", [/^Filter/, "Filter the map"]],
    ["/calendar", "Lift repairs", [/^Lift repairs/, "Shared with"]],
    ["/chats", "Who has the ladder?"],
  ],
  NewReport: [["/reports/new", "What happened?"]],
  Report: [
    [
      "/reports/:report",
      "The lock is mended.",
      ["Photo 1 of 1", "Photo 1 of 1"],
      [/^Options for the message/, "Delete for everyone"],
    ],
  ],
  MyAlarm: [
    ["/alarm-notices", "2 members"],
    ["/alarm-notices/:alarm", "Triggered"],
  ],
  EventForm: [["/event", "Who can see it", ["Choose members", longName]]],
  Checklists: [["/checklists", "1 of 2 done", ["New checklist", "Title"]]],
  Checklist: [
    [
      "/checklists/:list",
      "Bin bags",
      [/^Rename or delete/, "Rename"],
      ["Move, edit or delete Rakes", "Move down"],
    ],
  ],
  NewChat: [["/chats/new", longName]],
  Conversation: [["/conversation/:chat", "No messages yet"]],
  Notifications: [["/notices", "Bo Ek"]],
} satisfies Stops;

const groups = {
  CreateGroup: [["/groups/new", "Approve new members"]],
  Join: [["/join", "Enter your code"]],
  Group: [
    [
      "/groups/:group?section=feed",
      "Triggered",
      ["About this group", "Leave group"],
      ["About this group", /^Your flat/, "only coordinators"],
      ["About this group", "Leave group", "Choose who takes over"],
    ],
    ["/groups/:group?section=chat", "Who has the ladder?"],
    ["/groups/:group?section=members", longName],
    ["/groups/:group?section=admin", "Admin log", ["Archive group", "no more alerts"]],
  ],
  EditGroup: [["/groups/:group/edit", "Approve new members"]],
} satisfies Stops;

const administration = {
  Roster: [
    [
      "/groups/:group/roster?list=members",
      longName,
      ["Sort and filter", "Sort by"],
      [new RegExp(longName), "Make coordinator"],
      [new RegExp(longName), /^Remove from group/, "Also make a new code"],
    ],
    ["/groups/:group/roster?list=waiting", "Approve"],
    ["/groups/:group/roster?list=removed", "Allow back"],
  ],
  Noticeboard: [["/noticeboard/:group", "The water is off"]],
  Announcement: [["/announcements/:pin", "Read by"]],
  AnnouncementForm: [["/groups/:group/announcement", "Post and notify"]],
  Complaints: [["/groups/:group/complaints", "No complaints"]],
  AdminLog: [["/groups/:group/log", "made 1 invitation"]],
  Invite: [["/groups/:group/invite", "0 of 1 accepted", [/^Show the QR code/, "Point a phone"]]],
  ImportResidents: [["/groups/:group/import", "Choose a file"]],
  Invitations: [["/groups/:group/invitations", "Sven Ek", [/^Sven Ek/, "Copy link"]]],
  Drills: [["/groups/:group/drills", "Reached 0 of 1", ["Hold a drill", "Start the drill now"]]],
  DrillResults: [["/drills/:drill", longName]],
} satisfies Stops;

const settingsAndAlerts = {
  Settings: [["/settings", "Anna Berg"]],
  EditProfile: [["/settings/profile", "Your name"]],
  Welcome: [["/welcome/home", "Street address"]],
  HomeAddress: [["/settings/home-address", "Street address"]],
  NotificationSettings: [["/settings/notifications", "Alarms"]],
  AlertReach: [["/settings/alert-reach", "More choices"]],
  BlockedPeople: [["/settings/blocked", "Nobody is blocked", ["Block someone", longName]]],
  NightWatch: [["/night-watch", "End Night watch"]],
  Install: [["/settings/install", "In Chrome or Edge"]],
  OtherDevice: [["/settings/other-device", "Get a code"]],
  Devices: [["/settings/devices", "Sign out a device"]],
  EmailAddress: [["/settings/email", "You sign in with"]],
  YourData: [["/settings/your-data", "Who runs this server"]],
  DeleteAccount: [["/settings/delete-account", "What stays", ["Delete my account", "to confirm"]]],
  // The tests of an emergency inspect each of its other states.
  Alert: [["/alerts/:theirs", "Nobody replied"]],
  MyAlert: [["/my-alerts/:mine", "Nobody replied"]],
  Emergency: [["/emergency", "What is wrong?"]],
} satisfies Stops;

const parts = {
  "everyday use": everyday,
  "a group": groups,
  administration,
  "settings and alerts": settingsAndAlerts,
};

test("every screen of the app is on the tour", () => {
  const screens = ["Tabs", ...Object.keys(stackAddresses)];
  expect(Object.values(parts).flatMap(Object.keys).toSorted()).toEqual(screens.toSorted());
});

async function visit(
  page: Page,
  stops: Stop[],
  ids: Record<string, { id: string }>,
  check: (name: string) => Promise<void>,
) {
  for (const [path, shown, ...sheets] of stops) {
    await page.goto(`/app${path.replace(/:(\w+)/, (_, name) => ids[name]!.id)}`);
    await expect(words(page, anyLength(shown)).last()).toBeVisible();
    await check(`tour ${path}`);
    for (const sheet of sheets) {
      const inSheet = sheet.at(-1)!;
      for (const name of sheet.slice(0, -1)) await button(page, anyLength(name, { whole: true })).click();
      await expect(words(page.getByRole("dialog"), anyLength(inSheet)).last()).toBeVisible();
      await check(`tour ${path} ${String(inSheet)}`);
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toHaveCount(0);
    }
  }
}

for (const [part, stops] of Object.entries(parts)) {
  test(`the screens and sheets of ${part} fit a small phone in a long language, and pass axe in light and dark`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { anna, ids } = await busyAssociation(server);
    let untranslated: () => Promise<string[]>;
    const page = await openApp(anna, {
      viewport,
      locale: inEnglish ? "en-GB" : longLocale,
      before: async (tab) => (untranslated = await serveLongLanguage(tab)),
    });
    await visit(page, Object.values<Stop[]>(stops).flat(), ids, async (name) => {
      await expectToFit(page, onlyLengthened);
      if (!inEnglish) await expect.poll(untranslated).toEqual([]);
      await inspect(page, name);
    });
  });
}
