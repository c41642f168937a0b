import { describe, expect, test } from "bun:test";
import { peopleOf, read, errorOf, THREE } from "./helpers";
import { workbookOf } from "./workbook";
import { createListReader } from "../src/read-in-background";
import { ListError } from "../src/errors";

describe("errors name their cause", () => {
  const addresses = (count) =>
    Array.from({ length: count }, (_, index) => `r${index}@example.org`).join("\n");

  test("2,000 people are read, and one more is too many", async () => {
    expect((await read(addresses(2000))).people).toHaveLength(2000);
    expect((await errorOf(addresses(2001))).message).toContain("more than 2,000 people");
  });

  test.each([
    ["an empty list", " \n", "empty"],
    ["an unclosed quote", 'Name,Email\nBo,bo@example.org\n"Li,li@example.org\nAl,al@example.org', "Row 3"],
    ["the first bytes of an .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "Save it as .xlsx"],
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
    [
      "a row past a sheet's end",
      workbookOf({ A: '<row r="9000000"><c r="A9000000"><v>1</v></c></row>' }),
      "too large",
    ],
  ])("%s", async (_, input, words) => {
    const error = await errorOf(input);
    expect(error).toBeInstanceOf(ListError);
    expect(error.message).toContain(words);
  });
});

test("formatting on a sheet's last row does not make it too large", async () => {
  const first = '<row r="1"><c r="Z1" t="inlineStr"><is><t>bo@example.org</t></is></c></row>';
  const list = await read(workbookOf({ A: `${first}<row r="1048576"><c r="A1048576" s="1"/></row>` }));
  expect(list.people).toHaveLength(1);
});

test("the background reader passes on results and errors, and goes on after one", async () => {
  const readInBackground = createListReader();
  const [refused, list] = await Promise.allSettled([
    readInBackground(Buffer.from(""), {}),
    readInBackground(workbookOf({ A: THREE }), {}),
  ]);
  expect(refused.reason).toBeInstanceOf(ListError);
  expect(peopleOf(list.value)).toEqual(THREE);
});
