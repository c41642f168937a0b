import { expect, test } from "bun:test";
import { splitAtLinks } from "./links";

test.each([
  ["Minutes (https://example.org/minutes_(2027).pdf)", ["https://example.org/minutes_(2027).pdf"]],
  ["See http://a.se/år?b=1, or Https://b.fi.", ["http://a.se/år?b=1", "Https://b.fi"]],
  ["”https://example.org/a” 🙂 „https://example.org/b“", ["https://example.org/a", "https://example.org/b"]],
  ["javascript:alert(1) ftp://a.org //a.org mailto:a@b.se tel:112 a@b.se done.se", []],
])("the links in %s", (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join("")).toBe(text);
});
