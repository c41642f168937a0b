import { expect, test } from "bun:test";
import { serverAddress } from "./server-address";

const released = serverAddress({ allowHttp: false });

test.each([" Watch.Example.org ", "https://watch.example.org/", "https://watch.example.org/join/ACDEFGHJ"])(
  "%p names https://watch.example.org",
  (typed) => expect(released.parse(typed)).toBe("https://watch.example.org"),
);

test.each(["", "two words", "https://watch.example.org@other.example", "ftp://watch.example.org"])(
  "%p is refused",
  (typed) => expect(released.safeParse(typed).success).toBe(false),
);

test("plain HTTP is for development only", () => {
  expect(released.safeParse("http://watch.example.org").error?.message).toContain("https://");
  expect(serverAddress({ allowHttp: true }).parse("http://watch.example.org:3000")).toBe(
    "http://watch.example.org:3000",
  );
});
