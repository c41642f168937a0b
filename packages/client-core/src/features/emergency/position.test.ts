import { expect, test } from "bun:test";
import { isStillAway } from "./position";

const home = { street: "Mill Road 4", lat: 59, lng: 18 };
const awayAfter = (km, minutes) =>
  isStillAway(home, { lat: 59 + km / 111, lng: 18, accuracyM: 10, takenAt: 0 }, minutes * 60_000);

test("an old fix keeps the address out only while the sender cannot have come home", () => {
  expect([awayAfter(400, 10), awayAfter(3, 10), awayAfter(400, 600)]).toEqual([true, false, false]);
});
