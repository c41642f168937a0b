import { expect, jest, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { DeviceEventEmitter, Platform } from "react-native";
import { launchApp, press, serverForThisFile } from "./app";
import { moveApp, moveTo, phone } from "./phone";

const server = serverForThisFile();

async function annaAndBo() {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  await groupOf([anna, bo]);
  return { anna, alerts: async () => (await ok(bo.get("/alerts"))).items };
}

test("killed during a call, the app comes back to where it was; an old fix is not sent, and a later one is", async () => {
  const { anna, alerts } = await annaAndBo();
  phone.locationPermission = "granted";
  moveTo(59.1, 18.1, { ageMs: 3 * 3_600_000 });
  launchApp(anna);
  await press("Emergency");
  await press(/^Fire/);
  await press("Call 112");
  expect(phone.opened).toEqual(["tel:112"]);

  screen.unmount();
  launchApp();
  await press("Alert my groups");
  expect(screen.queryByText(/59\.1/)).toBeNull();
  await press("Send");
  await screen.findByText("Alert sent");
  const [alert] = await alerts();
  expect(alert).toMatchObject({ kind: "fire", lat: null, senderCall: null });

  act(() => moveTo(59.33, 18.06));
  await eventually(async () => (await alerts())[0].lat === 59.33);

  await press("Call 112");
  screen.unmount();
  launchApp();
  await press("I no longer need help");
  await press("I am safe");
  await screen.findByText("Your alert has ended");
  expect(await alerts()).toMatchObject([{ outcome: "safe" }]);
  await eventually(() => phone.positionWatchers.size === 0);
});

test.each(["throws", "hangs"] as const)(
  "when the dialler %s, 112 is shown in digits and the groups can still be alerted",
  async (opening) => {
    const { anna, alerts } = await annaAndBo();
    phone.opening = opening;
    const stayAwake = jest.spyOn(phone.awake, "add");
    launchApp(anna);
    await press("Emergency");
    await press(/^Injury/);
    await press("Call 112");
    await screen.findByText(/dial it on any phone/);
    await press("Alert my groups");
    expect(phone.locationPermission).toBe("undetermined");
    await press("Send");
    await screen.findByText("Alert sent");
    expect(stayAwake).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(phone.awake.size).toBe(0));
    expect(await alerts()).toMatchObject([{ senderCall: null, called112Count: 0 }]);
    // Position is asked for only now, when the question can hold nothing up.
    expect(phone.locationPermission).toBe("granted");
  },
);

test("an alert that is still being tried goes on behind the dialler, with a silent reminder until it is sent", async () => {
  const { anna, alerts } = await annaAndBo();
  launchApp(anna);
  await press("Emergency");
  await press(/^Crime/);
  await press("Alert my groups");
  phone.hasSignal = false;
  await press("Send");
  await screen.findByText("No connection – call 112");

  moveApp("background");
  expect(await eventually(() => phone.tray.get("unsent-alert"))).toMatchObject({
    content: { title: "Your alert may not have reached anyone", sound: false },
  });
  moveApp("active");
  await eventually(() => phone.tray.size === 0);
  moveApp("background");
  await eventually(() => phone.tray.size === 1);
  expect(await alerts()).toEqual([]);

  phone.hasSignal = true;
  await eventually(() => phone.tray.size === 0);
  expect(await alerts()).toMatchObject([{ kind: "crime" }]);
});

if (Platform.OS === "android") {
  test("the back button goes back through the flow one step at a time", async () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    launchApp((await annaAndBo()).anna);
    await press("Emergency");
    await press(/^Fire/);
    await press("Alert my groups");
    await screen.findByRole("button", { name: "Send" });
    for (const name of ["Alert my groups", /^Injury/, "New report"]) {
      pressBack();
      expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
    }
  });
}
