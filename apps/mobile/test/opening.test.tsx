import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { currentLocale, t } from "@watch/shared/i18n/translate";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { Vibration } from "react-native";
import { launchApp, press, serverForThisFile } from "./app";
import { phone } from "./phone";

const server = serverForThisFile();

test("the cover calls 112 while the keychain is locked, and its tap on Emergency opens the flow without a sound", async () => {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const group = await groupOf([anna, bo]);
  await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id] }));

  const sounds = jest.spyOn(phone.playing, "add");
  const vibrations = jest.spyOn(Vibration, "vibrate");
  launchApp(anna);
  phone.keychainFailures = Infinity;
  for (const name of ["Emergency", "Call 112"])
    await userEvent.press(await screen.findByRole("button", { name }));
  expect(phone.opened).toEqual(["tel:112"]);
  expect(screen.queryByText("Alert my groups")).toBeNull();

  phone.keychainFailures = 0;
  await press(/^Crime/);
  await press("Alert my groups");
  await press("Send");
  await screen.findByText("Alert sent");
  expect((await ok(bo.get("/alerts"))).items).toContainEqual(
    expect.objectContaining({ kind: "crime", senderName: "Anna" }),
  );
  expect(vibrations).not.toHaveBeenCalled();
  expect(sounds).not.toHaveBeenCalled();
});

test("a tap on the cover keeps the draft that the app was killed with", async () => {
  const anna = await signUp(server(), "Anna");
  launchApp(anna);
  await press("Emergency");
  await press(/^Fire/);
  await screen.findByText("Alert my groups");
  screen.unmount();

  launchApp();
  phone.keychainFailures = Infinity;
  await userEvent.press(screen.getByRole("button", { name: "Emergency" }));
  phone.keychainFailures = 0;
  await screen.findByText("Alert my groups");
  expect(screen.getByRole("heading", { name: "Fire" })).toBeTruthy();
});

test("a neighbour's alert shows and rings while a finger rests on the cover", async () => {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const group = await groupOf([anna, bo]);
  await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id] }));

  launchApp(anna);
  const cover = screen.getByTestId("cover");
  fireEvent(cover, "touchStart");
  await waitFor(() => expect(phone.playing.size).toBe(1));
  expect(cover).toHaveStyle({ opacity: 0 });
  fireEvent(cover, "touchEnd");
  await waitFor(() => expect(screen.queryByTestId("cover", { includeHiddenElements: true })).toBeNull());
});

test("a tap on the cover leads to 112 when nobody is signed in, and then to sign-in", async () => {
  launchApp();
  fireEvent.press(screen.getByRole("button", { name: "Emergency" }));
  await screen.findByText("In an emergency, call 112");
  await press("Call 112");
  expect(phone.opened).toEqual(["tel:112"]);
  await press("Continue to the app");
  await screen.findByLabelText("E-mail address");
});

test("the app opens in the first of the phone's languages that it has, and tells the account", async () => {
  const anna = await signUp(server(), "Anna");
  phone.locales = ["ja-JP", "sv-FI", "en-GB"];
  launchApp(anna);
  await eventually(async () => (await ok(anna.get("/me"))).language === "sv");
  expect(currentLocale()).toBe("sv-FI");
  expect(await screen.findByRole("button", { name: t("Create a group") })).toBeOnTheScreen();
  // Hermes has no plural rules of its own.
  const neighbours = (count) => t("{count, plural, one {# granne} other {# grannar}}", { count });
  expect([1, 2].map(neighbours)).toEqual(["1 granne", "2 grannar"]);
});
