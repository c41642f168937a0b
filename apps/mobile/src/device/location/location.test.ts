import { expect, jest, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { watchPositionAsync } from "expo-location";
import { Platform } from "react-native";
import { moveTo, phone } from "../../../test/phone";
import { lastKnownFix, locationPermission, requestLocationPermission, watchFixes } from "./location";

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

test("a permission for one time only, which has run out, may be asked for again on Android", async () => {
  phone.locationPermission = "denied";
  expect(await locationPermission()).toBe("denied");
  phone.asksForLocationAgain = true;
  expect(await locationPermission()).toBe(Platform.OS === "android" ? "undecided" : "denied");
});

test("coordinates that iOS marks as not valid are no fix", async () => {
  phone.locationPermission = "granted";
  const onFix = jest.fn();
  watchFixes(onFix);
  moveTo(0, 0, { accuracy: -1 });
  expect(await lastKnownFix()).toBeNull();
  moveTo(59.3, 18.1);
  expect(onFix.mock.calls).toMatchObject([[{ lat: 59.3, accuracyM: 10 }]]);
});

test("a watch asks for sharper fixes of the same spot, and for no dialog", () => {
  watchFixes(() => {});
  expect(jest.mocked(watchPositionAsync).mock.lastCall[0]).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test("a watcher is told that the phone's location is switched off, and still gets a later fix", async () => {
  phone.locationPermission = "granted";
  phone.locationSwitchedOn = false;
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  watchFixes(onFix, onFailure);
  await waitFor(() => expect(onFailure).toHaveBeenCalled());
  moveTo(59.3, 18.1);
  expect(onFix).toHaveBeenCalledTimes(1);
});
