import { expect, test } from "@jest/globals";
import { byMail, whileClosed, whileInBackground, whileOpen } from "./reach-status";

const iPhone = {
  system: "ios",
  inBrowser: false,
  connected: true,
  permission: "granted",
  hasMailServer: true,
  ntfyListening: false,
};

test("with no mail server, a closed iPhone is told that it gets nothing", () => {
  const facts = { ...iPhone, hasMailServer: false };
  expect(whileClosed(facts).words).toMatch(/^A closed iPhone gets nothing: not even e-mail/);
  expect(byMail(facts).reaches).toBe("no");
});

test("ntfy on another phone is no comfort to an iPhone", () => {
  expect(whileClosed({ ...iPhone, ntfyListening: true }).reaches).toBe("no");
  expect(whileClosed({ ...iPhone, system: "android", ntfyListening: true }).reaches).toBe("yes");
});

test("nothing is promised without a connection, with a muted channel, or before the server has answered", () => {
  expect(whileOpen({ ...iPhone, connected: false }).reaches).toBe("no");
  expect(whileInBackground({ ...iPhone, permission: "muted" }).reaches).toBe("no");
  expect(byMail({ ...iPhone, hasMailServer: undefined }).reaches).toBe("unknown");
});
