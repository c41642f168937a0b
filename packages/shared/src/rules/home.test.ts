import { expect, test } from "bun:test";
import { allCatalogues } from "../i18n/catalogues/all";
import { messageKey } from "../i18n/message-key";
import { addCatalogue, withLanguage } from "../i18n/translate";
import { doorWords, homeFromLabel, spokenAddress } from "./home";

test.each([
  ["B", "7", "1702", "stair B, floor 7, flat 1702"],
  ["", "3rd floor", "Flat 1302", "3rd floor, Flat 1302"],
  ["STAIR B", "Ground Floor", "apt. 4", "STAIR B, Ground Floor, apt. 4"],
  ["Uppgång C", "3 tr", "lgh1302", "Uppgång C, 3 tr, lgh1302"],
  ["III", "ground", "12b", "stair III, floor ground, flat 12b"],
  ["Back entrance", "2. OG", "B 12", "Back entrance, 2. OG, flat B 12"],
])("%p, %p and %p are read out with each word once", (stair, floor, flat, spoken) => {
  expect(spokenAddress({ street: "Mill Road 4", stair, floor, flat })).toBe(`Mill Road 4, ${spoken}`);
});

test.each([
  ["Birch Lane 12", { street: "Birch Lane 12" }],
  ["Flat Iron Road 3, Exby", { street: "Flat Iron Road 3, Exby" }],
  ["B 1102", { flat: "B 1102" }],
  [
    "Mill Road 4, Stair A, 3rd floor, flat 1102",
    { street: "Mill Road 4", stair: "Stair A", floor: "3rd floor", flat: "flat 1102" },
  ],
])("the roster's %p fills the right fields", (label, fields) => {
  expect(homeFromLabel(label)).toEqual({ street: "", stair: "", floor: "", flat: "", ...fields });
});

test("a door has the words and the order of its reader's language", () => {
  const order = messageKey(
    "{street}, {stair}, {floor}, {flat}",
    "the order in which an address is said to 112; keep the commas",
  );
  addCatalogue("fi", {
    [order]: "{street}, {stair}, {flat}, {floor}",
    [messageKey("floor {floor}", "in an address")]: "kerros {floor}",
    [messageKey("flat {flat}", "in an address")]: "asunto {flat}",
  });
  const alert = {
    homeAddress: "Mill Road 4, floor 3, flat 12",
    door: { street: "Mill Road 4", stair: "", floor: "3", flat: "12" },
  };
  const inFinnish = withLanguage("fi", () => [doorWords(alert), doorWords({ ...alert, door: null })]);
  addCatalogue("fi", allCatalogues.fi);
  expect(inFinnish).toEqual(["Mill Road 4, asunto 12, kerros 3", alert.homeAddress]);
  expect(doorWords(alert)).toBe(alert.homeAddress);
});
