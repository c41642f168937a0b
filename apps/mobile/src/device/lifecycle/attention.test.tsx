import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { render, waitFor } from "@testing-library/react-native";
import { AndroidAudioUsage, AndroidImportance } from "expo-notifications";
import { createRef } from "react";
import { AccessibilityInfo, Keyboard, Platform, Vibration, View } from "react-native";
import { phone } from "../../../test/phone";
import { soundSiren } from "../media/siren";
import { announce } from "../accessibility/announce";
import { keepAwake } from "./awake";
import { takeFocus } from "../accessibility/focus";
import { hapticPulse } from "../media/haptics";
import {
  isEmergencyChannelMuted,
  notificationPermission,
  requestNotificationPermission,
  showNotification,
} from "../notifications/notifications";

const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
jest.spyOn(Vibration, "cancel").mockImplementation(() => {});

afterEach(() => void jest.useRealTimers());

describe("the alarm", () => {
  test("never sounds if it is stopped before it has started", async () => {
    soundSiren("emergency", 60_000)();
    soundSiren("drill", 60_000);
    await waitFor(() => expect(phone.playing.size).toBe(1));
  });

  test("falls silent in time although no timer runs, as in Android's background", async () => {
    soundSiren("emergency", 60_000);
    await waitFor(() => expect(phone.playing.size).toBe(1));
    const [player] = phone.playing;
    player.reportStatus({ playing: true });
    expect(phone.playing.size).toBe(1);
    jest.useFakeTimers({ now: Date.now() + 60_000 });
    player.reportStatus({ playing: true });
    expect(phone.playing.size).toBe(0);
  });

  test("repeats its vibration on iOS, and gives Android a pattern that ends by itself", () => {
    soundSiren("emergency", 5000)();
    const round = [0, 600, 200, 600, 1100, 0];
    expect(vibrate.mock.lastCall).toEqual(
      Platform.OS === "ios" ? [[0, 700, 1800], true] : [[...round, ...round]],
    );
  });
});

test("the screen stays awake until the last that wants it lets go", async () => {
  const [first, second] = [keepAwake(), keepAwake()];
  first();
  await waitFor(() => expect(phone.awake.size).toBe(1));
  second();
  await waitFor(() => expect(phone.awake.size).toBe(0));
});

test("asking to notify makes the emergency channel first, and its muting is noticed", async () => {
  expect(await notificationPermission()).toBe("undecided");
  expect(await requestNotificationPermission()).toBe("granted");
  const channel = phone.channels.get("emergency");
  expect(channel).toMatchObject({ audioAttributes: { usage: AndroidAudioUsage.ALARM } });
  expect(await isEmergencyChannelMuted()).toBe(false);
  phone.channels.set("emergency", { ...channel, importance: AndroidImportance.LOW });
  expect(await isEmergencyChannelMuted()).toBe(true);
});

test("taking the focus puts the keyboard away and moves the screen reader", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const ref = createRef<View>();
  render(<View ref={ref} />);
  takeFocus(ref.current);
  expect(dismiss).toHaveBeenCalled();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(ref.current, "focus");
});

test("a notification for someone who may be hiding neither sounds nor lights the screen", async () => {
  const target = { path: "/alerts/1", userId: "anna" };
  await showNotification({ key: "fire", title: "Fire", body: "Bo needs help", channel: "silent", target });
  expect(phone.tray.get("fire").content).toMatchObject({ sound: false, interruptionLevel: "passive" });
  expect(phone.channels.get("silent")).toMatchObject({ sound: null, enableVibrate: false });
});

test("announcements wait their turn", () => {
  announce("Alert sent");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Alert sent", {
    queue: true,
  });
});

test("a haptic pulse reaches the motor", () => {
  hapticPulse();
  expect(phone.hapticPulses).toBe(1);
});
