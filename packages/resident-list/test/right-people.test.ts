import { expect, test } from "bun:test";
import iconv from "iconv-lite";
import { peopleIn, peopleOf, read } from "./helpers";

const TOR = ["Tor Vik", "tor@example.org", "1102"];
const skippedOf = (list) => list.skipped.map(({ reason, name, address }) => [reason, name, address]);

test.each([
  "anna,berg@example.org",
  "anna, berg@example.org",
  "anna.maria berg@example.org",
  "anna berg@example.org",
  "Anna Berg@example.org",
  "anna maria.berg@example.org",
  "Anna Maria Berg@example.org",
  "anna;berg@example.org",
  "anna berg.anna@example.org",
  "anna/berg@example.org",
  "anna:berg@example.org",
  "anna. berg@example.org",
  "anna.berg 72@example.org",
  "anna\u00a0berg@example.org",
  "anna\nberg@example.org",
  "anna(berg@example.org",
  "anna@example.co,uk",
  "anna@example.co uk",
  "anna@mail.exam ple.org",
  "ANNA@EXAMPLE.CO UK",
  "anna @example.org",
  "anna(at)example.org",
  "berg anna.berg@example.org,se",
  "lisa@example.org (daughter)",
])("%j is listed for correction", async (written) => {
  const list = await read(`Name,E-mail,Flat\nAnna Berg,"${written}",1101\n${TOR.join()}`);
  expect(peopleOf(list)).toEqual([TOR]);
  expect(skippedOf(list)).toEqual([["malformed_email", "Anna Berg", "1101"]]);
});

test.each([
  "anna,berg@example.org",
  "anna.maria berg@example.org",
  "tor@example.org, anna,berg@example.org",
  "tor@example.org\nanna berg@example.org",
  `Name,E-mail,Flat\nAnna Berg,anna,berg@example.org,1101\n${TOR.join()}`,
  `Anna Berg,anna,berg@example.org,1101\n${TOR.join()}`,
  "Name,E-mail\nAnna Berg,anna,berg@example.org",
  "Anna Berg <anna,berg@example.org>",
])("%j invites no stranger", async (text) => {
  const list = await read(text);
  expect(list.people.filter(({ email }) => email !== TOR[1])).toEqual([]);
  expect(list.skipped).toMatchObject([{ reason: "malformed_email" }]);
});

test.each([
  ["Flat,Owner 1,E-mail 1,Owner 2,E-mail 2\n0502,Eva Holm,holm@example.org,Nils Holm,"],
  ["Flat,Owner 1,E-mail 1,Owner 2,E-mail 2\n0502,Nils Holm,,Eva Holm,holm@example.org"],
  ["Flat,Name,Partner,E-mail\n0502,Eva Holm,Nils Holm,holm@example.org"],
  ["Name,E-mail,Flat\nEva Holm,holm@example.org,0501\nNils Holm,HOLM@example.org,0502"],
])("Nils gets a paper invitation: %j", async (text) => {
  const list = await read(text);
  expect(list.people).toMatchObject([{ name: "Eva Holm" }]);
  expect(skippedOf(list)).toEqual([["no_email", "Nils Holm", "0502"]]);
});

test("someone listed with and without an address gets one invitation", async () => {
  const list = await read('Name,E-mail,Flat\n"LIND, Per",,0102\nPer Lind,per@example.org,0102');
  expect(list).toMatchObject({
    people: [{ name: "Per Lind" }],
    skipped: [{ reason: "repeat", repeatOf: 3 }],
  });
});

test.each([
  "Emergency contact e-mail",
  "Landlord email",
  "Contact person e-mail",
  "Next of kin email",
  "E-post anhörig",
  "Plumber's e-mail",
  "Vermieter E-Mail",
  "Notes",
])("nobody is invited from the column %s", async (header) => {
  const list = await read(
    `Name,${header},E-mail,Flat\nTor Vik,x@example.org,tor@example.org,1102\nBo Ek,y@example.org,,1103`,
  );
  expect(peopleOf(list)).toEqual([TOR]);
  expect(skippedOf(list)).toEqual([["no_email", "Bo Ek", "1103"]]);
});

test.each([
  "Door code",
  "Mailing address",
  "Portkod",
  "Key number",
  "Flat size",
  "Billing address",
  "Previous address",
])("the column %s is no part of the place", async (header) =>
  expect(await peopleIn(`Name,E-mail,Flat,${header}\n${TOR.join()},4711`)).toEqual([TOR]),
);

test.each([
  ["Trappa;Lgh;Namn;Ägare/hyresgäst;E-post\nB;1101;Åsa Öberg;Ägare;a@example.org", "Åsa Öberg", "B 1101"],
  ["Trappa;Lgh;Ägare/hyresgäst;E-post\nB;1101;Åsa Öberg;a@example.org", "Åsa Öberg", "B 1101"],
  ["Name,No,Street,E-mail\nBo Ek,4,Birch Lane,a@example.org", "Bo Ek", "4 Birch Lane"],
  ["Name;Straße;Nr.;E-Mail\nBo Ek;Birkenweg;4;a@example.org", "Bo Ek", "Birkenweg 4"],
  [
    "Voornaam;Tussenvoegsel;Achternaam;Straat;Huisnummer;Toevoeging;E-mail\nFemke;van der;Proef;Berkenlaan;12;A;a@example.org",
    "Femke van der Proef",
    "Berkenlaan 12 A",
  ],
  [
    "First Name,Last Name,E-mail 1 - Label,E-mail 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City\nBo,Ek,Home,a@example.org,Home,Birch Lane 4 123 45 Exby,Birch Lane 4,Exby",
    "Bo Ek",
    "Birch Lane 4",
  ],
  [
    "First Name,Last Name,Business Street,Home Street,Home City,E-mail Address,E-mail Display Name\nBo,Ek,Mill Road 1,Birch Lane 4,Exby,a@example.org,Bo (a@example.org)",
    "Bo Ek",
    "Birch Lane 4",
  ],
  [
    "BEGIN:VCARD\nVERSION:3.0\nFN:Bo Ek\nitem1.EMAIL:a@exam\n ple.org\nADR;TYPE=HOME:;;Birch Lane 4;Exby;;;\nEND:VCARD",
    "Bo Ek",
    "Birch Lane 4",
  ],
  [
    "BEGIN:VCARD\nVERSION:2.1\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ek;=C3=85sa\nEMAIL:a@example.org\nEND:VCARD",
    "Åsa Ek",
    null,
  ],
])("name and place are whole in %j", async (text, name, place) => {
  expect(await peopleIn(text)).toEqual([[name, "a@example.org", place]]);
});

test("title rows do not change how letters are read", async () => {
  const text =
    "Boende 2027\nBemura report\nLgh;Namn;E-post\n0101;Åsa Öberg;asa@example.org\n1702;Zoë Maréchal;zoe@example.org";
  expect(await read(iconv.encode(text, "windows-1252"))).toMatchObject({
    lettersGuessed: true,
    people: [{ name: "Åsa Öberg" }, { name: "Zoë Maréchal" }],
  });
});

test.each([
  "Block A",
  "Last updated 3 March 2026",
  "Trappa 3",
  "2nd floor",
  "Stairwell B",
  "Page 1 of 3",
  "Printed 2026-03-03",
  "Stand: 03.03.2026",
  "Ground floor",
])("%s is a heading, and Anna Block a person", async (heading) => {
  const list = await read(`Name,E-mail,Flat\n${heading}\n${TOR.join()}\nAnna Block`);
  expect(list.headings.at(-1).text).toBe(heading);
  expect(skippedOf(list)).toEqual([["no_email", "Anna Block", null]]);
});

test("a second owner is not given the address of a first whose name is blank", async () => {
  const list = await read("Flat,Owner 1,E-mail 1,Owner 2,E-mail 2\n0502,,eva@example.org,Nils Holm,");
  expect(skippedOf(list)).toEqual([["no_email", "Nils Holm", "0502"]]);
});

test("a house number's letter is kept wherever its column stands", async () => {
  expect(
    await peopleIn("Straat;Huisnummer;Naam;E-mail;Toevoeging\nBerkenlaan;12;Bo Ek;a@example.org;A"),
  ).toEqual([["Bo Ek", "a@example.org", "Berkenlaan 12 A"]]);
});
