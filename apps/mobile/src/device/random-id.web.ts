import { v4 } from "uuid";

/** Browsers withhold `crypto.randomUUID` from a plain-HTTP page, such as a server on the home network. */
export function randomId(): string {
  return v4();
}
