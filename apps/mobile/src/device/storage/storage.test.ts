import { describe, expect, test } from "@jest/globals";
import * as SecureStore from "expo-secure-store";
import { phone } from "../../../test/phone";
import { randomId } from "../random-id";
import { secureStorage } from "./secure-storage";
import { storage } from "./storage";
import { tileStorage } from "./tile-storage";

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

test("a secret never reaches the plain storage", async () => {
  await secureStorage.setItem("session", "secret");
  await storage.setItem("theme", "dark");
  expect(await storage.getAllKeys()).toEqual(["theme"]);
  expect(await storage.getItem("theme")).toBe("dark");
});

test("the phone keeps one version of the street tiles, and reads any range of it", async () => {
  expect(await tileStorage.open()).toBeNull();
  await tileStorage.keep("old", [Uint8Array.of(9, 9)]);
  await tileStorage.keep("new", [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)]);

  const tiles = await tileStorage.open();
  expect(tiles.version).toBe("new");
  expect([...(await tiles.read(2, 2))]).toEqual([3, 4]);
  expect([...(await tiles.read(3, 16_384))]).toEqual([4, 5]);
});

test("ids are UUIDs and do not repeat", () => {
  expect(randomId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(randomId()).not.toBe(randomId());
});
