import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { rates, sizes } from "./limits";

const periods = { 60_000: "a minute", 900_000: "15 minutes", 3_600_000: "an hour", 86_400_000: "a day" };

function sizeInWords(name, size) {
  if (!name.includes("Bytes")) return size.toLocaleString("en");
  return size < 2 ** 20 ? `${size / 1024} kB` : `${size / 2 ** 20} MB`;
}

test("docs/limits.md has every limit at its value, and no other", () => {
  const page = readFileSync(new URL("../../../docs/limits.md", import.meta.url), "utf8");
  const documented = [...page.matchAll(/\| ([^|]+?) +\| `(\w+)` +\|$/gm)].map(
    ([, limit, name]) => `${name}: ${limit}`,
  );
  const enforced = [
    ...Object.entries(sizes).map(([name, size]) => `${name}: ${sizeInWords(name, size)}`),
    ...Object.entries(rates).map(
      ([name, { most, perMs }]) => `${name}: ${sizeInWords(name, most)} in ${periods[perMs]}`,
    ),
  ];
  expect(documented.toSorted()).toEqual(enforced.toSorted());
});
