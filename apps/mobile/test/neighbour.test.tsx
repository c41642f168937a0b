import { afterEach, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { setAudioModeAsync } from "expo-audio";
import { AndroidImportance } from "expo-notifications";
import { Platform, Vibration } from "react-native";
import { launchApp, press, serverForThisFile } from "./app";
import { moveApp, openLink, phone } from "./phone";

const server = serverForThisFile();
const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
const stopVibrating = jest.spyOn(Vibration, "cancel").mockImplementation(() => {});

afterEach(() => {
  vibrate.mockClear();
  stopVibrating.mockClear();
});

async function street() {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const groupIds = [(await groupOf([anna, bo])).id];
  const raise = (sender, kind) => ok(sender.post("/alerts", { kind, groupIds }));
  return { anna, bo, groupIds, raise };
}

/** Opens the app as far as the verdict on reach, which it gives only with a connection. */
async function launchConnected(person) {
  phone.launchLink = "neighbourhoodwatch://settings/alert-reach";
  launchApp(person);
  await screen.findByText("No, an alert would not wake you");
}

const inTray = ({ id }) => eventually(() => phone.tray.get(id));
const tapOn = (request) => ({ notification: { request } });

test("an alert sounds and vibrates with the ringer off, until it is answered", async () => {
  const { anna, bo, raise } = await street();
  await launchConnected(bo);
  await raise(anna, "fire");
  await screen.findByRole("heading", { name: "Fire: Anna needs help" });
  await eventually(() => phone.playing.size === 1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(vibrate).toHaveBeenCalled();
  expect(phone.awake.size).toBe(1);

  await press("Silence");
  await eventually(() => stopVibrating.mock.calls.length > 0);
  await eventually(() => phone.playing.size === 0 && phone.awake.size === 0);
});

test("in the background an alert takes the emergency channel, and its all-clear replaces it", async () => {
  const { anna, bo, raise } = await street();
  await launchConnected(bo);
  expect(phone.notificationPermission).toBe("undetermined");
  await press("More choices");
  await press("Allow notifications");
  await eventually(() => phone.notificationPermission === "granted");
  expect(phone.channels.get("emergency").importance).toBe(AndroidImportance.MAX);

  moveApp("background");
  const alert = await raise(anna, "injury");
  expect(await inTray(alert)).toMatchObject({
    content: { title: "Injury: Anna needs help", sound: "emergency.wav" },
    trigger: { channelId: "emergency" },
  });
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
  await eventually(() => phone.tray.get(alert.id)?.content.title === "All clear: Anna is safe");
  expect(await inTray(alert)).toMatchObject({ trigger: { channelId: "news" } });
});

test("the phone of someone who may be hiding makes no sound and does not vibrate", async () => {
  const { anna, bo, raise } = await street();
  phone.notificationPermission = "granted";
  await launchConnected(bo);
  moveApp("background");
  await raise(bo, "crime");
  const alert = await raise(anna, "fire");
  expect(await inTray(alert)).toMatchObject({ content: { sound: false }, trigger: { channelId: "silent" } });
  await screen.findByRole("heading", { name: "Fire: Anna needs help" });
  expect([phone.playing.size, vibrate.mock.calls.length]).toEqual([0, 0]);
});

test("a cold start from a notification opens that alert as it is now, and the next start opens Home", async () => {
  const { anna, bo, raise } = await street();
  phone.notificationPermission = "granted";
  await launchConnected(bo);
  moveApp("background");
  const alert = await raise(anna, "fire");
  phone.lastTap = tapOn(await inTray(alert));
  screen.unmount();
  await ok(anna.post(`/alerts/${alert.id}/resolve`, { outcome: "mistake" }));

  moveApp("active");
  launchApp();
  await screen.findByRole("heading", { name: "All clear: Anna sent it by mistake" });
  expect(phone.playing.size).toBe(0);
  screen.unmount();

  launchApp();
  await screen.findByRole("button", { name: "New report" });
  expect(screen.queryByRole("heading", { name: /^All clear/ })).toBeNull();
});

test("a tap on an alert's notification counts as seeing it, unless it was for another account", async () => {
  const { anna, bo, raise } = await street();
  phone.notificationPermission = "granted";
  await launchConnected(bo);
  moveApp("background");
  const alert = await raise(anna, "fire");
  const request = await inTray(alert);
  const tap = (data) =>
    act(() => phone.tapListeners.forEach((listener) => listener(tapOn({ content: { data } }))));

  await screen.findByRole("button", { name: "Silence" });
  tap({ ...request.content.data, userId: anna.id });
  expect(screen.getByRole("button", { name: "Silence" })).toBeOnTheScreen();
  tap(request.content.data);
  await eventually(async () => (await ok(anna.get(`/alerts/${alert.id}`))).reach.seen === 1);
  await eventually(() => !phone.tray.has(alert.id));
});

test("the page on reach says what a closed phone of this kind gets, and Settings warns of a denial", async () => {
  phone.notificationPermission = "denied";
  await launchConnected(await signUp(server(), "Bo"));
  await screen.findByText("While the app is closed, you get only an e-mail.");
  if (Platform.OS === "android") {
    await press("Set up ntfy");
    await press("Subscribe in ntfy");
    expect(phone.opened).toEqual([expect.stringMatching(/^ntfy:\/\/127\.0\.0\.1:\d+\/[\w-]+/)]);
  } else {
    expect(await screen.findByRole("button", { name: "Start Night watch" })).toBeOnTheScreen();
  }
  act(() => openLink("neighbourhoodwatch://settings"));
  await screen.findByText("Practise an alert");
  expect(await screen.findByText("Notifications are turned off")).toBeOnTheScreen();
});
