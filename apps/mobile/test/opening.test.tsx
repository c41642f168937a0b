import { expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { Vibration } from "react-native";
import { launchApp, press, serverForThisFile } from "./app";
import { phone } from "./phone";

const server = serverForThisFile();

test("the flow reaches 112 while the session is still locked away, and goes on from there without a sound", async () => {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const group = await groupOf([anna, bo]);
  await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id] }));

  const sounds = jest.spyOn(phone.playing, "add");
  const vibrations = jest.spyOn(Vibration, "vibrate");
  launchApp(anna);
  phone.keychainFailures = Infinity;
  for (const name of ["Emergency", /^Crime/, "Call 112"])
    await userEvent.press(await screen.findByRole("button", { name }));
  expect(phone.opened).toEqual(["tel:112"]);
  expect(screen.queryByText("Alert my groups")).toBeNull();

  phone.keychainFailures = 0;
  await press("Alert my groups");
  await press("Send");
  await screen.findByText("Alert sent");
  expect((await ok(bo.get("/alerts"))).items).toContainEqual(
    expect.objectContaining({ kind: "crime", senderName: "Anna" }),
  );
  expect(vibrations).not.toHaveBeenCalled();
  expect(sounds).not.toHaveBeenCalled();
});
