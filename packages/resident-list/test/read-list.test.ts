import { describe, expect, test } from "bun:test";
import { peopleIn, peopleOf, read, errorOf, THREE } from "./helpers";
import { workbookOf } from "./workbook";
import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { ListError } from "../src/errors";

const WITHOUT_FLATS = THREE.map(([name, email]) => [name, email, null]);
const CELLS = ["Name\tE-mail\tFlat", ...THREE.map((row) => row.join("\t"))].join("\n");

describe("the same three people, letters and leading zero intact", () => {
  test.each([
    ["a clean CSV", Papa.unparse([["name", "email", "address"], ...THREE])],
    ["cells pasted from a spreadsheet", CELLS],
    ["Excel's Unicode text", iconv.encode(CELLS, "utf16")],
    ["a Mac's CSV", iconv.encode(CELLS.replaceAll("\t", ";"), "macintosh")],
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

test("a lone accent survives in a list that is mostly prose", async () => {
  const notes = "renting from the owner and is interested in the committee of the association";
  const [[name]] = await peopleIn(`Name,Email,Notes\nRené Smith,rene@example.org,${notes}`);
  expect(name).toBe("René Smith");
});

test.each([
  ["windows-1250", "Imię;E-mail", ["Łukasz Wójcik", "Małgorzata Dąbrowska", "Paweł Woźniak"]],
  ["windows-1251", "Име;Имейл", ["Иван Иванов", "Мария Петрова", "Георги Димитров"]],
  ["windows-1253", "Όνομα;Email", ["Γιώργος Παπαδόπουλος", "Μαρία Νικολάου", "Ελένη Γεωργίου"]],
  ["windows-1257", "Vardas;El. paštas", ["Rūta Žukauskienė", "Šarūnas Kazlauskas", "Eglė Petrauskaitė"]],
])("names keep their letters in %s", async (encoding, header, names) => {
  const lines = [header, ...names.map((name, index) => `${name};flat${index}@example.org`)];
  expect((await peopleIn(iconv.encode(lines.join("\r\n"), encoding))).map(([name]) => name)).toEqual(names);
});

test("letters are said to be guessed only where the file is not in Unicode", async () => {
  const isGuessed = async (input) => (await read(input)).lettersGuessed;
  expect(await isGuessed(iconv.encode(CELLS, "windows-1252"))).toBe(true);
  for (const input of [CELLS, "bo@example.org", iconv.encode(CELLS, "utf16"), workbookOf({ A: THREE })]) {
    expect(await isGuessed(input)).toBe(false);
  }
});

test("a list that starts as a picture's file does is still a list", async () => {
  expect(await peopleIn("BM Åberg,bm@example.org")).toEqual([["BM Åberg", "bm@example.org", null]]);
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
        const list = await errorOf(input);
        if (list instanceof ListError) return;
        const rows = new Set([...list.people, ...list.skipped, ...list.headings].map(({ row }) => row));
        expect(rows.size).toBe(list.rowCount);
        expect(new Set(list.people.map(({ email }) => email)).size).toBe(list.people.length);
      }),
      { ...runs, numRuns: 500 },
    );
  });
});
