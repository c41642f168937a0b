import type { SignedInDevice } from "@watch/shared/contracts/sessions";
import type { Context } from "hono";

export type DeviceKind = Pick<SignedInDevice, "system" | "browser">;

// In order, since each also claims to be some of the later ones. The phone apps name only their HTTP library.
const systems = {
  iPad: /iPad/,
  iPhone: /iPhone|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Chromebook: /CrOS/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};
const browsers = {
  Edge: /Edg/,
  "Samsung Internet": /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

/** Just enough for someone to tell their own devices apart. */
export function deviceOf(http: Context): DeviceKind {
  const agent = http.req.header("user-agent") ?? "";
  const firstOf = (signs: Record<string, RegExp>): string | null =>
    Object.entries(signs).find(([, sign]) => sign.test(agent))?.[0] ?? null;
  return { system: firstOf(systems), browser: firstOf(browsers) };
}
