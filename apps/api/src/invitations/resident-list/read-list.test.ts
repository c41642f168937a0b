import { describe, expect, test } from "bun:test";
import { workbookOf } from "@watch/test-utils/workbook";
import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { createListReader } from "./read-in-background";
import { readResidentList } from "./read-list";
import { UnreadableList } from "./unreadable";

const read = (input, corrections) =>
  readResidentList(typeof input === "string" ? Buffer.from(input) : input, corrections);
const peopleOf = (list) => list.people.map(({ name, email, address }) => [name, email, address]);
const peopleIn = async (input, corrections) => peopleOf(await read(input, corrections));
const reasonsOf = (list) => list.skipped.map(({ row, reason }) => [row, reason]);
const refusalOf = (input) => read(input).catch((error) => error);

const THREE = [
  ["Åsa Öberg", "asa@example.org", "0101"],
  ["Lind, Per", "per.lind@example.org", "0102"],
  ["Zoë Maréchal", "zoe+home@example.org", "1702"],
];
const WITHOUT_FLATS = THREE.map(([name, email]) => [name, email, null]);
const CELLS = ["Name\tE-mail\tFlat", ...THREE.map((row) => row.join("\t"))].join("\n");

describe("the same three people, letters and leading zero intact", () => {
  test.each([
    ["a clean CSV", Papa.unparse([["name", "email", "address"], ...THREE])],
    ["cells pasted from a spreadsheet", CELLS],
    ["Excel's Unicode text", iconv.encode(CELLS, "utf16")],
    ["lines that end as on an old Mac", CELLS.replaceAll("\n", "\r")],
    ["a CSV without a header", Papa.unparse(THREE)],
    ["a header in an unknown language", Papa.unparse([["Όνομα", "Ταχυδρομείο", "Διαμέρισμα"], ...THREE])],
    [
      "Swedish Excel's CSV, with a title, blank rows and its own column order",
      iconv.encode(
        "Boende 2027;;\r\n;;\r\nLgh;Namn;E-post\r\n0101;Åsa Öberg;Asa@Example.org\r\n0102;Lind, Per; per.lind@example.org\r\n;;\r\n1702;Zoë Maréchal;zoe+home@example.org\r\n",
        "windows-1252",
      ),
    ],
    [
      "a register with the board's address in its title, extra columns, a repeated header and a total",
      [
        "Residents (changes to board@example.org)",
        "No.;Phone;E-mail address;Owner;Postcode;Flat;Notes",
        '1;070 123 45 67;mailto:asa@example.org;Åsa Öberg;111 22;="0101";son: kid@example.org',
        "No.;Phone;E-mail address;Owner;Postcode;Flat;Notes",
        "2;;per.lind@example.org.;Lind, Per;111 22;'0102;",
        "3;;\u00a0<zoe+home@example.org>;Zoë Maréchal;111 22;1702;",
        "Total;3",
      ].join("\n"),
    ],
    [
      "a workbook whose flats are numbers shown with four digits, behind a cover sheet",
      workbookOf({
        Cover: [["Write to board@example.org"]],
        Residents: [
          ["Flat", "Name", "E-mail"],
          ...THREE.map(([name, email, flat]) => [{ padded: Number(flat) }, name, email]),
        ],
      }),
    ],
  ])("from %s", async (_, input) => {
    const list = await read(input);
    expect(peopleOf(list)).toEqual(THREE);
    expect(list.skipped).toEqual([]);
    expect(list.headings.length + 3).toBe(list.rowCount);
  });

  test.each([
    'Åsa Öberg <asa@example.org>; "Lind, Per" <per.lind@example.org>; Zoë Maréchal <zoe+home@example.org>',
    "Åsa Öberg <asa@example.org>; Lind, Per <per.lind@example.org>; Zoë Maréchal <zoe+home@example.org>;",
    'Åsa Öberg <asa@example.org>, "Lind, Per" <per.lind@example.org>,\nZoë Maréchal <zoe+home@example.org>',
    "Åsa Öberg <asa@example.org>\nLind, Per <per.lind@example.org>\n\nZoë Maréchal <zoe+home@example.org>",
  ])("from the recipients %j", async (input) => {
    expect(await peopleIn(input)).toEqual(WITHOUT_FLATS);
  });
});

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

test("a lone accent survives in a list that is mostly prose", async () => {
  const notes = "renting from the owner and is interested in the committee of the association";
  const [[name]] = await peopleIn(`Name,Email,Notes\nRené Smith,rene@example.org,${notes}`);
  expect(name).toBe("René Smith");
});

test("a header is found among many columns that we have no word for", async () => {
  const list = await read("Lgh,Namn,E-post,Q1,Q2,Q3,Q4\n0101,Bo Ek,bo@example.org,a,b,c,d");
  expect([peopleOf(list), list.skipped]).toEqual([[["Bo Ek", "bo@example.org", "0101"]], []]);
});

test("formatting on a sheet's last row does not make it too large", async () => {
  const first = '<row r="1"><c r="Z1" t="inlineStr"><is><t>bo@example.org</t></is></c></row>';
  const list = await read(workbookOf({ A: `${first}<row r="1048576"><c r="A1048576" s="1"/></row>` }));
  expect(list.people).toHaveLength(1);
});

test("two owners on one row each get their own name", async () => {
  expect(
    await peopleIn("Flat,Owner 1,E-mail 1,Owner 2,E-mail 2\n7,Kim,kim@example.org,Jo,jo@example.org"),
  ).toEqual([
    ["Kim", "kim@example.org", "7"],
    ["Jo", "jo@example.org", "7"],
  ]);
});

test("the coordinator's choice of columns and sheet beats the guess", async () => {
  const workbook = workbookOf({ A: THREE, B: [["Bo Ek", "bo@example.org", 12, 34]] });
  const list = await read(workbook, { sheet: "B", columns: ["name", "email", "ignore", "address"] });
  expect(peopleOf(list)).toEqual([["Bo Ek", "bo@example.org", "34"]]);
  expect(list.sheets).toEqual(["A", "B"]);
});

test("an e-mail address never ends up in a name or an address label", async () => {
  const columns = ["name", "email", "address"];
  expect(await peopleIn("Bo (bo@example.org)\tbo@example.org\tbo@example.org", { columns })).toEqual([
    ["Bo", "bo@example.org", null],
  ]);
});

describe("refusals name their cause", () => {
  const addresses = (count) =>
    Array.from({ length: count }, (_, index) => `r${index}@example.org`).join("\n");

  test("2,000 people are read, and one more is too many", async () => {
    expect((await read(addresses(2000))).people).toHaveLength(2000);
    expect((await refusalOf(addresses(2001))).message).toContain("more than 2,000 people");
  });

  test.each([
    ["an empty list", " \n", "empty"],
    ["an unclosed quote", 'Name,Email\nBo,bo@example.org\n"Li,li@example.org\nAl,al@example.org', "Row 3"],
    ["an old .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "Save it as .xlsx"],
    ["half a workbook", workbookOf({ A: THREE }).subarray(0, 200), "damaged"],
    ["a PDF", "%PDF-1.7", "PDF"],
    ["a file past the size limit", "x".repeat(3_000_000), "too large"],
    [
      "a workbook that unpacks to far more than its size",
      workbookOf({ A: " ".repeat(17_000_000) }),
      "too large",
    ],
    [
      "a value in a sheet's last cell",
      workbookOf({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      "too large",
    ],
    ["a row past a sheet's end", workbookOf({ A: '<row r="9e9"></row>' }), "too large"],
  ])("%s", async (_, input, words) => {
    const refusal = await refusalOf(input);
    expect(refusal).toBeInstanceOf(UnreadableList);
    expect(refusal.message).toContain(words);
  });
});

test("the background reader passes on results and refusals, and goes on after one", async () => {
  const readInBackground = createListReader();
  const [refused, list] = await Promise.allSettled([
    readInBackground(Buffer.from(""), {}),
    readInBackground(workbookOf({ A: THREE }), {}),
  ]);
  expect(refused.reason).toBeInstanceOf(UnreadableList);
  expect(peopleOf(list.value)).toEqual(THREE);
});

describe("for any list", () => {
  const runs = { seed: 112, numRuns: 300 };

  test("column order, separator, header, title and line end change nothing", async () => {
    const shapes = fc.record({
      order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      delimiter: fc.constantFrom(",", ";", "\t", "|"),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
      header: fc.constantFrom(
        [],
        [["Name", "E-mail", "Flat"]],
        [["Nimi", "Sähköposti", "Asunto"]],
        [["Vārds", "Pasts", "Dzīvoklis"]],
      ),
      title: fc.constantFrom([], [["Residents, January 2027"], [""]]),
    });
    await fc.assert(
      fc.asyncProperty(shapes, async ({ order, header, title, ...format }) => {
        const rows = [...header, ...THREE].map((row) => order.map((column) => row[column]));
        const list = await read(Papa.unparse([...title, ...rows], format));
        expect([peopleOf(list), list.skipped]).toEqual([THREE, []]);
      }),
      runs,
    );
  });

  test("every row is accounted for, or the list is refused in words", async () => {
    const pieces = [
      "a@example.org",
      "b@example.org",
      "@",
      "Name",
      "Åsa",
      "01",
      ",",
      ";",
      "\t",
      "\n",
      "\n",
      '"',
      "<",
      ">",
      " ",
      "(",
      ":",
    ];
    const noise = fc
      .array(fc.constantFrom(...pieces), { maxLength: 60, size: "max" })
      .map((parts) => parts.join(""));
    const workbook = workbookOf({ A: THREE });
    const damaged = fc
      .tuple(fc.nat(workbook.length - 1), fc.nat(255))
      .map(([at, byte]) => workbook.with(at, byte));
    await fc.assert(
      fc.asyncProperty(fc.oneof(noise, noise, damaged, fc.uint8Array()), async (input) => {
        const list = await refusalOf(input);
        if (list instanceof UnreadableList) return;
        const rows = new Set([...list.people, ...list.skipped, ...list.headings].map(({ row }) => row));
        expect(rows.size).toBe(list.rowCount);
        expect(new Set(list.people.map(({ email }) => email)).size).toBe(list.people.length);
      }),
      { ...runs, numRuns: 1000 },
    );
  });
});
