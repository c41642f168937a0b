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

const inApp = (file) => (/\.tsx?$/.test(file) ? `apps/mobile/src/${file}` : file);

test.each([
  ["shell/App.tsx", "features/chat/screens.ts", 0],
  ["features/groups/admin/Roster.tsx", "features/groups/sheets.ts", 0],
  ["device/media/siren.ts", "expo-audio", 0],
  ["widgets/Photo.tsx", "expo-image", 0],
  ["features/chat/Chats.tsx", "features/groups/sheets.ts", 1],
  ["features/chat/Chats.tsx", "shell/App.tsx", 1],
  ["widgets/Photo.tsx", "features/chat/screens.ts", 1],
  ["ui/Button.tsx", "widgets/Photo.tsx", 1],
  ["theme/theme.ts", "ui/Button.tsx", 1],
  ["widgets/Photo.tsx", "expo-image-picker", 1],
  ["ui/Button.tsx", "@react-native-community/netinfo", 1],
])("in the app, %s importing %s makes %d faults", (from, to, count) => {
  expect(importFaults([{ from: inApp(from), to: inApp(to) }])).toHaveLength(count);
});
