import { expect, test } from "bun:test";
import { importFaults } from "./import-rules";

const faultsOf = (...lines) =>
  importFaults(
    lines.map((line) => {
      const [from, to] = line.split(" ").map((file) => `apps/api/src/${file}`);
      return { from, to };
    }),
  ).map((fault) => fault.split(":")[0]);

test("imports that run one way pass", () => {
  expect(faultsOf("a/x.ts b/y.ts", "a/x.ts c/z.ts", "b/y.ts c/z.ts", "a/x.web.ts a/x.ts")).toEqual([]);
});

test("a circle of files is refused once", () => {
  expect(faultsOf("a/x.ts a/y.ts", "a/y.ts a/z.ts", "a/z.ts a/x.ts")).toEqual(["Import circle"]);
});

test("a circle of folders is refused, though their files make none", () => {
  expect(faultsOf("a/x.ts b/deep/y.ts", "b/z.ts a/w.ts")).toEqual(["Import circle"]);
});

test("only tables may refer to another folder's tables against the direction", () => {
  expect(faultsOf("a/x.ts b/y.ts", "b/tables.ts a/tables.ts")).toEqual([]);
  expect(faultsOf("a/x.ts b/y.ts", "b/y.ts a/tables.ts")).toEqual(["Import circle"]);
});

test("platform may not import a feature", () => {
  expect(faultsOf("platform/db/tables.ts features/a/tables.ts")).toEqual(["platform/ imports a feature"]);
});
