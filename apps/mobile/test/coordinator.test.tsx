import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { launchApp, press, serverForThisFile } from "./app";
import { phone } from "./phone";

const server = serverForThisFile();

test("a join link opens the preview in the phone app, and Join opens the group", async () => {
  const [anna, bo] = await Promise.all([signUp(server(), "Anna"), signUp(server(), "Bo")]);
  const { id, inviteCode } = await groupOf([anna]);
  phone.launchLink = `neighbourhoodwatch://join/${inviteCode}`;
  launchApp(bo);
  await press("Join this group");
  await press("Not now");
  await press("Allow location");
  await screen.findByText("Will alerts reach me?");
  await press("Not now");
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

test("a file on the phone is mailed and printed from, and its copy does not linger", async () => {
  const greta = await signUp(server(), "Greta");
  const group = await groupOf([greta]);
  const email = newEmail();
  const copy = new File(Paths.cache, "residents.csv");
  copy.create();
  copy.write(`Name;E-mail;Flat\nÅsa Öberg;${email};0101\nBo Ek;;0201`);
  const assets = [{ uri: copy.uri, name: copy.name, size: 100, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  phone.launchLink = `neighbourhoodwatch://groups/${group.id}/import`;
  launchApp(greta);
  await press("Choose a file");
  await press("Invite 2 people");
  expect((await server().mailbox.next(email)).text).toContain("Hello Åsa Öberg,");
  expect(copy.exists).toBe(false);

  await screen.findByText("0 of 2 accepted");
  await press("Print the 1 not mailed");
  const [page] = await eventually(() => jest.mocked(printAsync).mock.lastCall);
  expect(page.html).toContain("For Bo Ek · 0201");
});
