import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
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
  await press("Use my position");
  await eventually(() => phone.positionWatchers.size > 0);
  act(() => moveTo(57.7, 11.97, { ageMs: 3_600_000 }));
  act(() => moveTo(59.33, 18.07));
  await press("Post report");

  await screen.findByText("just now");
  expect((await ok(anna.get("/reports"))).items).toMatchObject([
    { category: "theft", lat: 59.33, lng: 18.07 },
  ]);
});
