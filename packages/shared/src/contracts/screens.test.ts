import { expect, test } from "bun:test";
import { groupApi } from "./groups";
import { ids } from "./ids";
import { coversPath, pathOf, pathsUnder } from "./paths";
import { joinLink, screenPath, webLink } from "./screens";

const id = ids.group.parse("0b9c1c1e-5a0e-4c55-9a57-0d6f4a1c2b3d");

test("links to screens are filled in from their addresses", () => {
  expect(screenPath("Groups")).toBe("/groups");
  expect(webLink("https://watch.example", screenPath("Roster", { groupId: id }))).toBe(
    `https://watch.example/app/groups/${id}/roster`,
  );
  expect(joinLink("https://watch.example", "ACDE3467")).toBe("https://watch.example/join/ACDE3467");
});

test("a path covers its own responses, and pathsUnder also those below it", () => {
  expect(coversPath(pathOf(groupApi.read, { id }), `/groups/${id}`)).toBe(true);
  expect(coversPath(pathOf(groupApi.read, { id }), `/groups/${id}/feed`)).toBe(false);
  expect(coversPath(pathsUnder(groupApi.read, { id }), `/groups/${id}`)).toBe(true);
  expect(coversPath(pathsUnder(groupApi.read, { id }), `/groups/${id}/feed`)).toBe(true);
  expect(coversPath(pathsUnder(groupApi.list), "/groups-elsewhere")).toBe(false);
});
