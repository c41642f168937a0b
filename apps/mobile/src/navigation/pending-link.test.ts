import { expect, test } from "@jest/globals";
import { readLink, stateFor } from "./pending-link";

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
  "not a link",
])("%s leaves a waiting invitation alone", (url) => expect(readLink(url)).toBeNull());
