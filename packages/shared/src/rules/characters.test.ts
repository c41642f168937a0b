import { expect, test } from "bun:test";
import { cutTo, initials } from "./characters";

test.each([
  ["🇸🇪 Ove", "🇸🇪O"],
  ["👩🏽‍🚒 eva lind", "👩🏽‍🚒E"],
  ["a\u030asa berg", "A\u030aB"],
  ["\u200bAnna \u3164 Berg", "AB"],
  [" ", ""],
])("the initials of %j are whole characters", (name, expected) => {
  expect(initials(name)).toBe(expected);
});

test("a text is cut between characters", () => {
  expect([5, 7, 8, 9].map((length) => cutTo("Ove 🇸🇪!", length))).toEqual([
    "Ove ",
    "Ove ",
    "Ove 🇸🇪",
    "Ove 🇸🇪!",
  ]);
});
