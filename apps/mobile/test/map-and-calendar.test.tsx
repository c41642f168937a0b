import { expect, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { streetShelf } from "../src/device/street-shelf";
import { enter, launchApp, press, serverForThisFile } from "./app";
import { phone } from "./phone";

const server = serverForThisFile();

test("the phone keeps one version of the street tiles, and reads any range of it", async () => {
  expect(await streetShelf.open()).toBeNull();
  await streetShelf.keep("old", [Uint8Array.of(9, 9)]);
  await streetShelf.keep("new", [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)]);

  const tiles = await streetShelf.open();
  expect(tiles.version).toBe("new");
  expect([...(await tiles.read(2, 2))]).toEqual([3, 4]);
  expect([...(await tiles.read(3, 16_384))]).toEqual([4, 5]);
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
  pageSays({ type: "pin-pressed", id });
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
