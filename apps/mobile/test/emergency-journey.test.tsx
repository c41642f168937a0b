import { expect, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { enter, launchApp, press, serverForThisFile, signInByMail } from "./app";
import { moveTo, phone } from "./phone";

const server = serverForThisFile();

const activeAlertOf = (person) =>
  eventually(async () => (await ok(person.get("/alerts?status=active"))).items[0]);

test("a resident creates a group, is shown Call 112 first, alerts a neighbour, sees who is coming and resolves it", async () => {
  const email = newEmail();
  const [anna, bo] = [await signUp(server(), "Anna Lind", email), await signUp(server(), "Bo Ek")];
  launchApp();
  await signInByMail(server(), email);

  await press("Create a group");
  await enter("Group name", "Birch Lane");
  await press("Create group");
  await press("Not now");
  await press("Allow location");
  await screen.findByText("Will alerts reach me?");
  await press("Not now");
  const group = await eventually(async () => (await ok(anna.get("/groups"))).items[0]);
  await ok(bo.post("/groups/join", { code: group.inviteCode }));
  screen.unmount();
  launchApp();

  await press("Emergency");
  expect(phone.hapticPulses).toBeGreaterThan(0);
  await press(/^Fire/);
  await screen.findByRole("button", { name: "Alert my groups" });
  const offered = screen.getAllByRole("button", { name: /^(Call 112|Alert my groups)$/ });
  expect(offered[0]).toHaveAccessibleName("Call 112");
  await press("Call 112");
  expect(phone.opened).toEqual(["tel:112"]);

  await waitFor(() => expect(phone.positionWatchers.size).toBeGreaterThan(0));
  act(() => moveTo(59.3326, 18.0649));
  await press("Alert my groups");
  await press("Send");
  await screen.findByRole("heading", { name: "Alert sent" });
  const alert = await activeAlertOf(bo);
  expect(alert).toMatchObject({ kind: "fire", lat: 59.3326, reach: { members: 1 } });

  await ok(bo.post(`/alerts/${alert.id}/responses`, { status: "coming" }));
  await screen.findByText(/Bo Ek is coming/);
  await press("I no longer need help");
  await press("Help has arrived");

  await screen.findByRole("heading", { name: "Your alert has ended" });
  expect(await ok(bo.get(`/alerts/${alert.id}`))).toMatchObject({
    status: "resolved",
    outcome: "help_arrived",
  });
});

test("an invitation survives the app being killed, and the new neighbour's phone rings for an alert", async () => {
  const anna = await signUp(server(), "Anna Lind");
  const group = await groupOf([anna]);
  phone.launchLink = `neighbourhoodwatch://join/${group.inviteCode}?server=${encodeURIComponent(server().url)}`;
  launchApp();
  await signInByMail(server(), newEmail());
  await screen.findByLabelText("Your name");
  screen.unmount();

  launchApp();
  await enter("Your name", "Bo Ek");
  await press("Continue");
  await press("Join this group");
  await press("Not now");
  await screen.findByText("Help neighbours find you");
  await press("Not now");
  await screen.findByText("No, an alert would not wake you");
  await press("Not now");
  await screen.findByRole("tab", { name: "Members" });

  const alert = await ok(anna.post("/alerts", { kind: "injury", groupIds: [group.id] }));
  await screen.findByRole("heading", { name: "Injury: Anna Lind needs help" });
  expect(screen.getByText(/location unknown/i)).toBeOnTheScreen();
  await waitFor(() => expect(phone.playing.size).toBe(1));

  await press("I'm coming", "checkbox");
  await waitFor(() => expect(phone.playing.size).toBe(0));
  await eventually(async () => (await ok(anna.get(`/alerts/${alert.id}`))).reach.coming === 1);

  await ok(anna.post(`/alerts/${alert.id}/resolve`, { outcome: "safe" }));
  expect(await screen.findByRole("heading", { name: "All clear: Anna Lind is safe" })).toBeOnTheScreen();
});
