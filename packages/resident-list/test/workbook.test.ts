import { describe, expect, test } from "bun:test";
import * as XLSX from "@e965/xlsx";
import { peopleIn, read, THREE } from "./helpers";

const sheetOf = (rows) => XLSX.utils.aoa_to_sheet([["Name", "E-mail", "Flat"], ...rows]);

function save(bookType, sheets, hidden = []) {
  const SheetNames = Object.keys(sheets);
  const Workbook = { Sheets: SheetNames.map((name) => ({ Hidden: Number(hidden.includes(name)) })) };
  return XLSX.write({ SheetNames, Sheets: sheets, Workbook }, { bookType, type: "buffer" });
}

describe.each(["xlsx", "xls", "ods"])("an .%s file", (type) => {
  test("gives a merged cell to each row that it spans", async () => {
    const sheet = sheetOf(
      THREE.map(([name, email], index) => [name, email, index === 0 ? "Birch Lane 4" : null]),
    );
    sheet["!merges"] = [XLSX.utils.decode_range("C2:C4")];
    expect(await peopleIn(save(type, { A: sheet }))).toEqual(THREE.map((row) => row.with(2, "Birch Lane 4")));
  });

  test("gives a link's address, unless the cell shows another", async () => {
    const sheet = sheetOf([THREE[0].with(1, "Send mail"), THREE[1]]);
    sheet.B2.l = { Target: "mailto:asa@example.org?subject=Hello" };
    sheet.B3.l = { Target: "mailto:former@example.org" };
    expect(await peopleIn(save(type, { A: sheet }))).toEqual(THREE.slice(0, 2));
  });
});

test.each(["xlsx", "xls"])("a hidden sheet of an .%s file is not read", async (type) => {
  const former = sheetOf(THREE.map((row) => row.with(1, `former.${row[1]}`)));
  expect(await peopleIn(save(type, { A: former, B: sheetOf(THREE) }, ["A"]))).toEqual(THREE);
});

test("flats that became dates and numbers are read as shown", async () => {
  const flats = [
    { v: 46_419, z: "d-mmm" },
    { v: 192 / 1440, z: "h:mm" },
    { v: 1.1, z: "0.00" },
  ];
  const sheet = sheetOf(THREE.map((row, index) => row.with(2, { t: "n", ...flats[index] })));
  expect((await peopleIn(save("xlsx", { A: sheet }))).map((row) => row[2])).toEqual([
    "1-Feb",
    "3:12",
    "1.10",
  ]);
});

test("a hidden row is accounted for, and not invited", async () => {
  const sheet = { ...sheetOf(THREE), "!rows": [{}, { hidden: true }] };
  expect((await read(save("xlsx", { A: sheet }))).skipped).toMatchObject([
    { name: "Åsa Öberg", reason: "hidden" },
  ]);
});

test("a web page saved as .xls is read", async () => {
  expect(await peopleIn(save("html", { A: sheetOf(THREE) }))).toEqual(THREE);
});
