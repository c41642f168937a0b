import { expect, test } from "bun:test";
import { ageWords } from "./age-words";
import { accuracyWords, distanceWords, metresBetween, positionOf } from "./alert-position";

const wordsFor = (lat, lng, accuracyM) => accuracyWords(positionOf({ lat, lng, accuracyM }));

test("no coordinates are an unknown location, and a latitude of zero is a position", () => {
  expect(wordsFor(null, null, null)).toBe("Location unknown");
  expect(wordsFor(0, 0, 8)).toBe("Location unknown");
  expect(wordsFor(0, 18, 8)).toBe("Location, within 8 m");
});

test("a wide or unknown accuracy is approximate", () => {
  expect(wordsFor(59, 18, 2000)).toBe("Approximate location, within 2 km");
  expect(wordsFor(59, 18, 999)).toBe("Approximate location, within 1 km");
  expect(wordsFor(59, 18, null)).toBe("Approximate location");
});

test("distance is measured along the ground, also across the date line", () => {
  expect(metresBetween({ lat: 60, lng: 18 }, { lat: 60, lng: 18.001 })).toBeCloseTo(55.6, 1);
  expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
});

test("a distance is never more exact than the two positions are", () => {
  const mine = { lat: 59.001, lng: 18, accuracyM: 10 };
  expect(distanceWords(positionOf({ lat: 59, lng: 18, accuracyM: 10 }), mine)).toBe("About 110 m from you");
  expect(distanceWords(positionOf({ lat: 59, lng: 18, accuracyM: 2000 }), mine)).toBe("Within 2.1 km of you");
});

test.each([
  [-30, "just now"],
  [59, "just now"],
  [60, "1 minute ago"],
  [3 * 3600, "3 hours ago"],
  [50 * 3600, "2 days ago"],
])("an age of %d seconds is %s", (seconds, words) => {
  expect(ageWords(new Date(0).toISOString(), new Date(seconds * 1000))).toBe(words);
});
