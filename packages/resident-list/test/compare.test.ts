import { expect, test } from "bun:test";
import { findOnList } from "../src/compare";

const people = (text) =>
  text.split("; ").map((one) => ({ name: one.split("|")[0] || null, address: one.split("|")[1] || null }));

test.each([
  ["Åsa Öberg|Flat 101", "OBERG, Asa|0101", "stays"],
  ["Åsa|0101; Per Ö.|0101", "Åsa & Per Öberg|0101", "stays; stays"],
  ["Åsa Öberg|1101", "Åsa Öberg|Birch Lane 4 1101", "stays"],
  ["Åsa Öberg|4 Birch Lane", "Åsa Maria Öberg|Birch Lane 4", "stays"],
  ["Åsa Öberg|0101", "Åsa Öberg|", "stays"],
  ["Åsa Öberg|0101", "Åsa Öberg|0202; Åsa Öberg|0101", "stays"],
  ["Åsa Öberg|0101", "|0101", "stays"],
  ["Åsa Öberg|0101", "Per Öberg|0101", "gone"],
  ["Åsa Öberg|0101", "|0101; Bo Ek|0102", "gone"],
  ["Åsa|0101", "Åsa Lind|0202", "gone"],
  ["Bo Ek|0101; Bo Ek|0202", "Bo Ek|0202", "gone; stays"],
  ["Bo Ek|0101; Bo Ek|0202", "Bo Ek|0202; Bo Ek|0303", "0303; stays"],
  ["Bo Ek|0101; Bo Ek|0202", "Bo Ek|0303", "gone; gone"],
  ["Bo Ek|0101; Li Wu|0202", "Li Wu|0101; Bo Ek|0202", "0202; 0101"],
  ["Bo Ek|1-2; Li Wu|12 A", "Bo Ek|2-1; Li Wu|12 B", "2-1; 12 B"],
  ["Bo Ek|", "Bo Ek|0101", "0101"],
])("%s, on the list %s: %s", (members, list, expected) => {
  const known = people(members);
  const matches = findOnList(known, people(list));
  const fates = known
    .map((one) => matches.get(one))
    .map((match) => (match?.moved ? match.row.address : match ? "stays" : "gone"));
  expect(fates.join("; ")).toBe(expected);
});
