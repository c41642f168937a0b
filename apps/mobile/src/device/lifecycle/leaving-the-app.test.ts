import { afterEach, describe, expect, jest, test } from "@jest/globals";
import NetInfo from "@react-native-community/netinfo";
import { AppRegistry, Linking, Platform } from "react-native";
import { moveApp, openLink, phone } from "../../../test/phone";
import { isInFront, openPhoneSettings, watchAppState } from "./app-state";
import { watchConnectivity } from "./connectivity";
import { dial112 } from "../sharing/dialler";
import { watchLinks } from "../sharing/links";
import { openInOtherApp } from "../sharing/other-apps";

afterEach(() => void jest.useRealTimers());

describe("the dialler", () => {
  test("opens at 112 although the phone says that it cannot", async () => {
    expect(await dial112()).toBe(true);
    expect(phone.opened).toEqual(["tel:112"]);
  });

  test("reports a failure when opening throws", async () => {
    phone.opening = "throws";
    expect(await dial112()).toBe(false);
  });

  test("reports a failure when opening never settles", async () => {
    jest.useFakeTimers();
    phone.opening = "hangs";
    const outcome = dial112();
    jest.advanceTimersByTime(3000);
    expect(await outcome).toBe(false);
  });
});

test("a link that no app takes is reported as not opened", async () => {
  expect(await openInOtherApp("ntfy://watch.example/topic")).toBe(true);
  phone.opening = "throws";
  expect(await openInOtherApp("ntfy://watch.example/topic")).toBe(false);
});

test("the phone's settings can be opened", () => {
  openPhoneSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("each link is reported once, whether it started the app or came later", () => {
  phone.launchLink = "neighbourhoodwatch://join/FIRST";
  const onLink = jest.fn();
  watchLinks(onLink)();
  const stop = watchLinks(onLink);
  openLink("neighbourhoodwatch://join/SECOND");
  stop();
  watchLinks(onLink);
  expect(onLink.mock.calls).toEqual([
    ["neighbourhoodwatch://join/FIRST"],
    ["neighbourhoodwatch://join/SECOND"],
  ]);
});

test("iOS's passing “inactive” is not a move to the background", () => {
  const onChange = jest.fn();
  watchAppState(onChange);
  const inFront = ["inactive", "background", "active"].map((state) => {
    moveApp(state);
    return isInFront();
  });
  expect(inFront).toEqual([true, false, true]);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test("Android's background task lasts while timers are wanted, and no longer; iOS has none", async () => {
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  const { keepTimersRunning } = require("./background-timers");
  if (Platform.OS === "ios") return expect(register).not.toHaveBeenCalled();
  const startTask = register.mock.lastCall[1]();
  await startTask();

  const letGo = keepTimersRunning();
  const onEnd = jest.fn();
  const task = startTask().then(onEnd);
  await new Promise(setImmediate);
  expect(onEnd).not.toHaveBeenCalled();
  letGo();
  await task;
});

test("connectivity probes no host, and an unknown state counts as online", () => {
  const onChange = jest.fn();
  watchConnectivity(onChange);
  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall[0];
  for (const isConnected of [null, false, true]) report({ isConnected });

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});
