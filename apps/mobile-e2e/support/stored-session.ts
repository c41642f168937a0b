import type { BrowserContextOptions } from "@playwright/test";
import { storedSession as sessionEntry } from "@watch/test-utils/fake-device";
import type { Person } from "@watch/test-utils/people";

/** What the app would have in its storage after signing in. */
export function storedSession(person: Person): BrowserContextOptions["storageState"] {
  const localStorage = [{ name: "secure/session", value: sessionEntry(person) }];
  return { cookies: [], origins: [{ origin: person.serverUrl, localStorage }] };
}
