import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { groupOf, signUp } from "@watch/test-utils/people";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { launchApp, press, serverForThisFile } from "./app";
import { phone } from "./phone";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const server = serverForThisFile();

test("a join link opens the preview in the phone app, and Join opens the group", async () => {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const { id, inviteCode } = await groupOf([anna]);
  phone.launchLink = `neighbourhoodwatch://join/${inviteCode}`;
  launchApp(bo);
  await press("Join this group");
  await screen.findByRole("tab", { name: "Members" });
  expect((await bo.get(`/groups/${id}`)).body.role).toBe("member");
});

test("the export goes to the phone's share sheet as a file", async () => {
  const asa = await signUp(server(), "Åsa");
  const { id } = await groupOf([asa], { name: "Stairs A/B" });
  phone.launchLink = `neighbourhoodwatch://groups/${id}`;
  launchApp(asa);
  await press(/^Export members/);
  const [uri] = await eventually(() => jest.mocked(shareAsync).mock.lastCall);
  expect(decodeURI(uri)).toMatch(/Stairs A-B members\.csv$/);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(/^\uFEFFName,Joined\r\nÅsa,/);
});
