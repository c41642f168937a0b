import { expect, test } from "bun:test";
import { peopleIn, peopleOf, read, THREE } from "./helpers";
import { workbookOf } from "./workbook";

test.each([
  "Efternamn;Förnamn;Gata;Nr;E-post\nÖberg;Åsa;Storgatan;2;asa@example.org",
  "Name;Vorname;Straße;Hausnummer;E-Mail-Adresse\nÖberg;Åsa;Storgatan;2;asa@example.org",
  "Nom,Prénom,Adresse,Adresse mail\nÖberg,Åsa,Storgatan 2,asa@example.org",
  "Åsa,Öberg,+46 70 123 45 67,Storgatan 2,asa@example.org",
])("split names and addresses are joined: %j", async (input) => {
  expect(await peopleIn(input)).toEqual([["Åsa Öberg", "asa@example.org", "Storgatan 2"]]);
});

test.each([
  "Unit owner,Contact number,Unit ID,Last contacted,Email\nBo Ek,0701234567,7,May,bo@example.org",
  "Owner ID,Owner name,Mailing address,Email\n1234,Bo Ek,7,bo@example.org",
  "Lägenhetsinnehavare;Lägenhetsnummer;Mejladress\nBo Ek;7;bo@example.org",
])("a header is not misread for one of its words: %j", async (input) => {
  expect(await peopleIn(input)).toEqual([["Bo Ek", "bo@example.org", "7"]]);
});

test("a header is found among many columns that we have no word for", async () => {
  const list = await read("Lgh,Namn,E-post,Q1,Q2,Q3,Q4\n0101,Bo Ek,bo@example.org,a,b,c,d");
  expect([peopleOf(list), list.skipped]).toEqual([[["Bo Ek", "bo@example.org", "0101"]], []]);
});

test("the coordinator's choice of columns and sheet beats the guess", async () => {
  const workbook = workbookOf({ A: THREE, B: [["Bo Ek", "bo@example.org", 12, 34]] });
  const list = await read(workbook, { sheet: "B", columns: ["name", "email", "ignore", "address"] });
  expect(peopleOf(list)).toEqual([["Bo Ek", "bo@example.org", "34"]]);
  expect(list.sheets).toEqual(["A", "B"]);
});
