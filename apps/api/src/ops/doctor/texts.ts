import type { Settings } from "#platform/settings";
import { fault, type Finding, note, ok, tryFetch } from "./finding";

/** Asks for a text to nobody. A gateway checks the password first, and then refuses that with 400. */
export async function checkTexts({ sms }: Settings): Promise<Finding> {
  if (!sms) return note("No text gateway is set, so alerts are not sent as texts.");
  const { host } = new URL(sms.url);
  const response = await tryFetch(sms.url.replace(/{(to|text)}/g, ""));
  if (!response) return fault(`The gateway at ${host} cannot be reached.`, "Start it, or correct SMS_URL.");
  if (response.ok || [400, 422].includes(response.status))
    return ok(`The gateway at ${host} answers. No text was sent.`);
  return fault(
    `The gateway at ${host} refuses with ${response.status}.`,
    "Check the path, user name and password in SMS_URL, and the gateway's log.",
  );
}
