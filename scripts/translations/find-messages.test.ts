import { expect, test } from "bun:test";
import { findMessages } from "./find-messages";
import { placeholdersOf } from "./placeholders";

const faultsIn = (code) => findMessages("Screen.tsx", code).faults;

test.each([
  "const A = () => <Text>Send</Text>",
  'const A = () => <Button title={busy ? "Sending" : t("Send")} />',
  "const a = (name) => `${name} needs help`",
  'const a = () => toast("Your report is posted.")',
  "const a = (words) => t(words)",
  'const title = t("Send")',
])("refuses %s", (code) => expect(faultsIn(code)).toHaveLength(1));

test("finds a message with its values and context, and lets a programmer's words be", () => {
  const code =
    'function a(name) { log.warn("the job has failed"); return t("Report {name}", { name }, "verb"); }';
  expect(findMessages("a.ts", code)).toEqual({
    faults: [],
    messages: [{ file: "a.ts", english: "Report {name}", names: ["name"], context: "verb" }],
  });
});

test("placeholders are found inside plurals, and a broken message is refused", () => {
  expect(placeholdersOf("{n, plural, one {{name} kommer} other {# kommer}}", "sv")).toEqual(["n", "name"]);
  expect(() => placeholdersOf("{name kommer", "sv")).toThrow();
  expect(() => placeholdersOf("{n, plural, other {# kommer}}", "sv")).toThrow('no form for "one"');
});
