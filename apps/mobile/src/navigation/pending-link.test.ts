import { expect, test } from "@jest/globals";
import { stateFor } from "./paths";
import { readLink } from "./pending-link";

const screensOf = (url) => stateFor(readLink(url).path).routes.map(({ name, params }) => [name, params]);

test.each([
  "neighbourhoodwatch://join/ACDEFGHJ",
  "neighbourhoodwatch:///join/ACDEFGHJ",
  "neighbourhoodwatch://app/join/ACDEFGHJ",
  "neighbourhoodwatch://join/ACDEFGHJ?server=https%3A%2F%2Fwatch.example.org",
  "https://watch.example.org/app/join/ACDEFGHJ",
])("%s opens Join, with Home behind it", (url) => {
  expect(screensOf(url)).toEqual([
    ["Tabs", undefined],
    ["Join", { code: "ACDEFGHJ" }],
  ]);
});

test("a fixed word in an address is not taken for an id", () => {
  expect(screensOf("neighbourhoodwatch://groups/new").at(-1)).toEqual(["CreateGroup", undefined]);
});

test("an id in a link is read in lower case", () => {
  const groupId = "0b9f6c1e-5d0a-4c57-9d3e-7a1f2b3c4d5e";
  const url = `neighbourhoodwatch://groups/${groupId.toUpperCase()}`;
  expect(screensOf(url).at(-1)).toEqual(["Group", { groupId }]);
});

test("practice=false is not a practice", () => {
  expect(screensOf("neighbourhoodwatch://emergency?practice=false").at(-1)).toEqual([
    "Emergency",
    { practice: false },
  ]);
});

test.each([
  "https://watch.example.org/app",
  "https://watch.example.org/app/",
  "neighbourhoodwatch://nowhere",
  "neighbourhoodwatch://alerts/not-an-id",
  "not a link",
])("%s leaves a waiting invitation alone", (url) => expect(readLink(url)).toBeNull());
