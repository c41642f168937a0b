import { expect, test } from "bun:test";
import { peopleIn, peopleOf, read } from "./helpers";

const reasonsOf = (list) => list.skipped.map(({ row, reason }) => [row, reason]);

test("an untidy list gives three invitations, and a reason for each row that gives none", async () => {
  const list = await read(
    '\ufeffName,Email,Flat\r\nÅsa Öberg,asa@example.org,0101\r\nÅsa Öberg,ASA@example.org,0101\r\nBo Ek,,0201\r\nKim and Jo Berg,"kim@example.org; jo@example.org",0202\r\nLee Holm,lee@example,0203\r\n',
  );
  expect(list.people.map(({ email }) => email)).toEqual([
    "asa@example.org",
    "kim@example.org",
    "jo@example.org",
  ]);
  expect(list.skipped).toMatchObject([
    { row: 3, reason: "repeat", repeatOf: 2 },
    { row: 4, reason: "no_email", name: "Bo Ek", address: "0201" },
    { row: 6, reason: "malformed_email", email: "lee@example" },
  ]);
});

test.each([
  "a@example.org",
  "a@example.org, b@example.org; c@example.org",
  "a@example.org b@example.org",
  "E-mail\na@example.org\nb@example.org",
])("typed addresses need no names: %j", async (input) => {
  const list = await read(input);
  expect(peopleOf(list)).toEqual(input.match(/\w@example.org/g).map((email) => [null, email, null]));
  expect(list.skipped).toEqual([]);
});

test("a name typed beside an address is kept, whichever comes first", async () => {
  const expected = [["Bo Ek", "bo@example.org", null]];
  for (const input of [
    "Bo Ek bo@example.org",
    "Bo Ek, bo@example.org",
    "bo@example.org;Bo Ek",
    "bo@example.org (Bo Ek)",
  ]) {
    expect(await peopleIn(input)).toMatchObject(expected);
  }
});

test.each([
  "per.example.org",
  "per lind@example.org",
  "per. lind@example.org",
  "Per Lind@example.org",
  "per@example,org",
  "per@@example.org",
  "per(at)example.org",
  "pär@example.org",
])("the slip %j is reported, never mailed", async (slip) => {
  const list = await read(`Name;E-mail\nBo;bo@example.org\nPer;${slip}`);
  expect(list.people).toHaveLength(1);
  expect(reasonsOf(list)).toEqual([[3, "malformed_email"]]);
});

test("a slip among typed addresses is reported by its place", async () => {
  const list = await read("a@example.org, b.example.org, c@example.org, d@example.org");
  expect(reasonsOf(list)).toEqual([[2, "malformed_email"]]);
});

test("an address that a stray separator moved to another column is reported", async () => {
  const list = await read(
    "Name,Email,Flat\nBo,bo@example.org,1\nLi,li@example.org,2\nAl,al@example.org,3\nLind, Per,per@example.org,4",
  );
  expect(list.skipped).toMatchObject([{ row: 5, reason: "malformed_email", email: "per@example.org" }]);
});

test("a first resident without e-mail is not taken for a header", async () => {
  const list = await read("Bo Ek;no e-mail;Flat 2\nÅsa Öberg;asa@example.org;Flat 3");
  expect(list.skipped).toMatchObject([{ row: 1, reason: "no_email", name: "Bo Ek", address: "Flat 2" }]);
});

test("a list with no e-mail column is offered for printing", async () => {
  expect((await read("Namn;Lgh\nBo Ek;0201\nBo Ek;0201")).skipped).toMatchObject([
    { reason: "no_email", name: "Bo Ek", address: "0201" },
    { reason: "repeat" },
  ]);
});

test("two owners on one row each get their own name", async () => {
  expect(
    await peopleIn("Flat,Owner 1,E-mail 1,Owner 2,E-mail 2\n7,Kim,kim@example.org,Jo,jo@example.org"),
  ).toEqual([
    ["Kim", "kim@example.org", "7"],
    ["Jo", "jo@example.org", "7"],
  ]);
});

test("an e-mail address never ends up in a name or an address label", async () => {
  const columns = ["name", "email", "address"];
  expect(await peopleIn("Bo (bo@example.org)\tbo@example.org\tbo@example.org", { columns })).toEqual([
    ["Bo", "bo@example.org", null],
  ]);
});
