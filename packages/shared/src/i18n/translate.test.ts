import { expect, test } from "bun:test";
import { t } from "./translate";

test("a person's text stays as they wrote it", () => {
  const name = String.raw`C:\x0a\u202e {count} '#'`;
  expect(t("{name} and {count, plural, one {# other} other {# others}}", { name, count: 1200 })).toBe(
    `${name} and 1,200 others`,
  );
});
