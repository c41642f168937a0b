import { expect, test } from "bun:test";
import { emailAddress } from "./fields";

test.each([
  ["Ulla@BJÖRK.example.org", "ulla@xn--bjrk-6qa.example.org"],
  ["ulla@bjo\u0308rk.example.org", "ulla@xn--bjrk-6qa.example.org"],
  ["\u202a ulla\u200b@example.org\u202c", "ulla@example.org"],
  ["sean.o’neil@example.org", "sean.o'neil@example.org"],
  ["ｕｌｌａ＠example。org", "ulla@example.org"],
])("%s is %s", (written, stored) => {
  expect(emailAddress.parse(written)).toBe(stored);
});

test.each(["ulla@xn--bjrk-6qa.example.org", "sean.o'neil@example.org", "a`b+c@example.org", "a@0x7f.10"])(
  "%s, as the first release stored it, still names the same account",
  (stored) => expect(emailAddress.parse(stored)).toBe(stored),
);

test.each([
  "anna berg@example.org",
  "anna,berg@example.org",
  "åsa@example.org",
  "a@b@björk.org",
  "a@example,org",
  "a@björk",
])("%s is refused, not mended", (written) => expect(emailAddress.safeParse(written).success).toBe(false));
