import type { BrowserContextOptions } from "@playwright/test";
import type { Person } from "@watch/test-utils/people";

/** What the app would have in its storage after signing in. */
export function storedSession({
  serverUrl,
  id,
  accessToken,
  refreshToken,
}: Person): BrowserContextOptions["storageState"] {
  const credentials = { serverUrl, userId: id, accessToken, refreshToken, hasProfile: true };
  const localStorage = [{ name: "secure/session", value: JSON.stringify({ credentials, toRevoke: [] }) }];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}
