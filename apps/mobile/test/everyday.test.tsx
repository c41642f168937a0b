import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { AccessibilityInfo, Platform } from "react-native";
import { enter, launchApp, press, serverForThisFile } from "./app";
import { moveTo, phone } from "./phone";

const server = serverForThisFile();

test("a report takes a fresh position and not a stale one, and shows in the feed", async () => {
  const anna = await signUp(server(), "Anna");
  await groupOf([anna]);
  launchApp(anna);
  await press("New report");
  await press("Theft", "radio");
  await enter("What happened?", "A bicycle is gone from the yard.");
  await press("Use my location");
  await eventually(() => phone.positionWatchers.size > 0);
  act(() => moveTo(57.7, 11.97, { ageMs: 3_600_000 }));
  act(() => moveTo(59.33, 18.07));
  await screen.findByText(/^The pin is at 59\.33/);
  if (Platform.OS === "ios") {
    const said = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
    await eventually(() => said.some(([words]) => words.startsWith("The pin is at 59.33")));
  }
  await press("Post report");

  await screen.findByText("just now");
  expect((await ok(anna.get("/reports"))).items).toMatchObject([
    { category: "theft", lat: 59.33, lng: 18.07 },
  ]);
});

test("the Map tab gives the WebView its pins, and opens the report whose pin is pressed", async () => {
  const anna = await signUp(server(), "Anna");
  const group = await groupOf([anna]);
  const theft = {
    category: "theft",
    description: "A bicycle is gone.",
    occurredAt: new Date().toISOString(),
  };
  const { id } = await ok(anna.post("/reports", { ...theft, lat: 59.3, lng: 18, groupIds: [group.id] }));
  launchApp(anna);
  await press("Map", "tab");
  const webView = await screen.findByLabelText("Map of reports and alerts");
  const pageSays = (message) =>
    fireEvent(webView, "message", { nativeEvent: { data: JSON.stringify(message) } });

  pageSays({ type: "ready" });
  const pin = await eventually(() => phone.toWebView.map((text) => JSON.parse(text)).at(-1)?.scene.pins[0]);
  expect(pin).toMatchObject({ id, lat: 59.3, lng: 18, kind: "report" });
  pageSays({ type: "pins-pressed", ids: [id] });
  await screen.findByLabelText("Map of where it happened");
});

test("an event and a checklist that are made on the phone reach the server", async () => {
  const anna = await signUp(server(), "Anna");
  const stored = async (path) => (await ok(anna.get(path))).items[0];
  launchApp(anna);
  await press("Calendar", "tab");
  await press("New event");
  await enter("Title", "Chimney sweep");
  await press("Workers visiting", "radio");
  await press("Save event");
  expect(await eventually(() => stored("/events"))).toMatchObject({
    title: "Chimney sweep",
    type: "workers_visiting",
  });

  await press("Checklists");
  await press("New checklist");
  await enter("Title", "Before a trip");
  await press("Create");
  await enter("New item", "Lock up");
  await press("Add");
  await press(/Lock up/, "checkbox");
  const ticked = await eventually(async () => (await stored("/checklists"))?.items.find(({ done }) => done));
  expect(ticked.text).toBe("Lock up");
});
