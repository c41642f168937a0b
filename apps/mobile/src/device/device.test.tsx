import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import * as Sharing from "expo-sharing";
import { AccessibilityInfo, AppState, Platform, Share } from "react-native";
import { moveTo, openLink, phone } from "../../test/phone";
import { announce } from "./announce";
import { watchAppState } from "./app-state";
import { copyText } from "./clipboard";
import { watchConnectivity } from "./connectivity";
import { DateTimeInput } from "./DateTimeInput";
import { dial112 } from "./dialler";
import { knock } from "./haptics";
import { watchLinks } from "./links";
import { lastKnownFix, locationPermission, requestLocationPermission, watchFixes } from "./location";
import { randomId } from "./random-id";
import { secureStorage } from "./secure-storage";
import { shareFile } from "./share-file";
import { shareText } from "./share-text";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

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

describe("secure storage", () => {
  test("keeps keys apart that differ only in characters which the keychain refuses", async () => {
    await secureStorage.setItem("https://a.example/b", "first");
    await secureStorage.setItem("https://a.example:b", "second");
    expect(await secureStorage.getItem("https://a.example/b")).toBe("first");
    await secureStorage.removeItem("https://a.example/b");
    expect([...phone.keychain.values()]).toEqual(["second"]);
  });

  test("stays readable while the phone is locked", async () => {
    await secureStorage.setItem("tokens", "secret");
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("tokens", "secret", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test("tells a failure from an absent value", async () => {
    phone.keychainFailures = 1;
    await expect(secureStorage.getItem("tokens")).rejects.toThrow("not allowed");
    expect(await secureStorage.getItem("tokens")).toBeNull();
  });
});

describe("location", () => {
  test("reading the permission does not ask for it", async () => {
    phone.locationAnswer = "denied";
    expect(await locationPermission()).toBe("undecided");
    expect(await requestLocationPermission()).toBe("denied");
  });

  test("the last known fix carries its age, and latitude 0 is a position", async () => {
    phone.locationPermission = "granted";
    moveTo(0, 18, { ageMs: 3 * 3_600_000 });
    const fix = await lastKnownFix();
    expect(fix).toMatchObject({ lat: 0, lng: 18, accuracyM: 10 });
    expect(fix?.ageMs).toBeGreaterThanOrEqual(3 * 3_600_000);
  });

  test("without permission there is no fix, and a watcher is told so", async () => {
    const onFailure = jest.fn();
    watchFixes(() => {}, onFailure);
    expect(await lastKnownFix()).toBeNull();
    await waitFor(() => expect(onFailure).toHaveBeenCalled());
  });

  test("a watch reports fixes, and ends even when stopped before it has started", async () => {
    phone.locationPermission = "granted";
    const onFix = jest.fn();
    const stop = watchFixes(onFix);
    moveTo(59.3, 18.1);
    stop();
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 59.3, lng: 18.1 }));
    await waitFor(() => expect(phone.positionWatchers.size).toBe(0));
  });
});

test("connectivity probes our own server, and an unknown state counts as online", () => {
  const onChange = jest.fn();
  watchConnectivity("https://watch.example", onChange);
  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall[0];
  for (const isConnected of [null, false, true]) report({ isConnected });

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://watch.example/health" }),
  );
  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});

test("a system dialog over the app is not a move to the background", () => {
  const onChange = jest.fn();
  watchAppState(onChange);
  const report = jest.mocked(AppState.addEventListener).mock.lastCall[1];
  for (const state of ["inactive", "background", "active"]) report(state);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test("the link that started the app is reported once, and later links as they come", () => {
  phone.launchLink = "neighbourhoodwatch://join/FIRST";
  const onLink = jest.fn();
  watchLinks(onLink)();
  watchLinks(onLink);
  openLink("neighbourhoodwatch://join/SECOND");
  expect(onLink.mock.calls).toEqual([
    ["neighbourhoodwatch://join/FIRST"],
    ["neighbourhoodwatch://join/SECOND"],
  ]);
});

test("a shared file keeps its content, and its name cannot lead out of the cache", async () => {
  await shareFile({ name: "../Elm Street 2/4.csv", mimeType: "text/csv", content: "Åsa" });
  const [uri, options] = jest.mocked(Sharing.shareAsync).mock.lastCall;
  expect(decodeURI(uri)).toMatch(/cache\/\.\.-Elm Street 2-4\.csv$/);
  expect(await new File(uri).text()).toBe("Åsa");
  expect(options).toMatchObject({ mimeType: "text/csv" });
});

test("text goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await shareText("Join us");
  expect(share).toHaveBeenCalledWith({ message: "Join us" });
});

test("a refused copy is reported as not copied", async () => {
  jest.mocked(Clipboard.setStringAsync).mockRejectedValue(new Error("Refused"));
  expect(await copyText("ACDEFGHJ")).toBe(false);
});

test("announcements wait their turn", () => {
  announce("Alert sent");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Alert sent", {
    queue: true,
  });
});

test("a knock reaches the motor", () => {
  knock();
  expect(phone.knocks).toBe(1);
});

test("ids are UUIDs and do not repeat", () => {
  expect(randomId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(randomId()).not.toBe(randomId());
});

test("a time chosen in the system's picker reaches the form", () => {
  const onChange = jest.fn();
  const [value, chosen] = [new Date(2027, 9, 30, 18), new Date(2027, 9, 30, 19, 30)];
  render(<DateTimeInput label="Starts" mode="datetime" onChange={onChange} scheme="light" value={value} />);

  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText("Starts"), "change", { nativeEvent: { timestamp: chosen.getTime() } });
  } else {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation((picker) => picker.onValueChange({}, chosen));
    fireEvent.press(screen.getByRole("button", { name: "Starts, time: 18:00" }));
  }
  expect(onChange).toHaveBeenCalledWith(chosen);
});
