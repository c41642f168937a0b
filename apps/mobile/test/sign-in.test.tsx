import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { DeviceEventEmitter, Platform } from "react-native";
import { enter, launchApp, press, serverForThisFile, signInByMail } from "./app";
import { openLink, phone } from "./phone";

const server = serverForThisFile();

test("a new resident signs in, is asked for position with the reason, and is still signed in after a restart", async () => {
  launchApp();
  await signInByMail(server(), newEmail());
  await enter("Your name", "Åsa");
  await press("Continue");
  await press("Create a group");
  await enter("Group name", "Birch Lane");
  await press("Create group");
  await press("Not now");
  await screen.findByText(/your location goes with it/);
  expect(phone.locationPermission).toBe("undetermined");
  await press("Allow location");
  await screen.findByText("Will alerts reach me?");
  await press("Not now");
  await screen.findByRole("tab", { name: "Members" });
  expect([phone.locationPermission, phone.notificationPermission]).toEqual(["granted", "granted"]);

  screen.unmount();
  phone.keychainFailures = 1;
  launchApp();

  expect(await screen.findByRole("button", { name: "New report" })).toBeOnTheScreen();
});

test("the code on a paper invitation is all that has to be typed", async () => {
  const greta = await signUp(server(), "Greta");
  const invites = `/groups/${(await groupOf([greta])).id}/invites`;
  await ok(greta.post(invites, { people: [{ name: "Elsa Berg" }] }));
  launchApp();
  await press("No e-mail? Use a code");
  await enter("Your code", (await ok(greta.get(invites))).items[0].code);
  await press("Continue");
  await press("Join this group");
  expect(await screen.findByText("Where should help come?")).toBeOnTheScreen();
});

test("when the dialler fails, 112 stays on the screen in digits", async () => {
  phone.opening = "throws";
  launchApp();
  await press("Call 112");
  expect(await screen.findByText("112")).toBeOnTheScreen();
  expect(screen.getByText(/dial it on any phone/)).toBeOnTheScreen();
});

test("a link that names another server changes nothing until the person agrees", async () => {
  const { host } = new URL(server().url);
  const link = `neighbourhoodwatch://settings?server=${encodeURIComponent(server().url)}`;
  process.env.EXPO_PUBLIC_SERVER_URL = "";
  phone.launchLink = link;
  launchApp();

  await screen.findByText(`Use the server ${host}?`);
  process.env.EXPO_PUBLIC_SERVER_URL = server().url;
  await press("Cancel");
  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue("");

  act(() => openLink(link));
  await screen.findByText(`Use the server ${host}?`);
  await press("Use this server");
  await signInByMail(server(), newEmail());
  await enter("Your name", "Bo");
  await press("Continue");

  expect(await screen.findByText(`Signed in to ${host}`)).toBeOnTheScreen();
});

test("the server can be typed on the sign-in screen", async () => {
  launchApp();
  await press(/^Change server/);
  await enter("Server address", "two words");
  await press("Use this server");
  await screen.findByText("Enter an address like watch.example.org.");

  await enter("Server address", ` ${server().url}/app/ `);
  await press("Use this server");

  expect(
    await screen.findByRole("button", { name: `Change server (${new URL(server().url).host})` }),
  ).toBeOnTheScreen();
});

if (Platform.OS === "android")
  test("Android's back button leaves the server and code steps, and not the app", async () => {
    launchApp();
    await press(/^Change server/);
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await enter("E-mail address", newEmail());
    await press("Send me a code");
    await screen.findByLabelText("Six-digit code");
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen();
  });

test("no link changes the server while someone is signed in", async () => {
  launchApp(await signUp(server(), "Anna"));
  await screen.findByRole("button", { name: "Create a group" });

  act(() => openLink("neighbourhoodwatch://settings?server=https://watch.invalid"));

  await screen.findByText(/This invitation is for another server, watch.invalid/);
  await press("Settings");
  expect(await screen.findByText(`Signed in to ${new URL(server().url).host}`)).toBeOnTheScreen();
});
