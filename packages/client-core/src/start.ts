import { accountParts } from "./account-parts";
import type { Device } from "./platform/session/device";
import type { Session } from "./platform/session/session";
import { openSession } from "./platform/sign-in/open-session";

/** The client's entry point: restores whoever was signed in, and runs every feature for them. */
export function startSession(device: Device, builtInServerUrl: string): Session {
  return openSession(device, builtInServerUrl, accountParts);
}
