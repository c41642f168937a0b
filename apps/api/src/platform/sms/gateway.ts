import { GiveUp, LaneDown } from "#platform/job-errors";
import type { SmsSettings } from "#platform/settings";
import { isPlainText, partsOf } from "./length";

const TIMEOUT_MS = 15_000;

export interface TextGateway {
  /** Call this from a job in the `sms` lane. Gives the number of SMS that the gateway took. */
  send(to: string, text: string): Promise<number>;
  /** The gateway took the last text, but could not pass it on, as when its modem is gone. */
  isHolding(): boolean;
}

/** Unless it is told otherwise, Kannel turns every letter outside the SMS alphabet into "?". */
function addressFor(template: string, to: string, text: string): string {
  const url = template.replace(/{(to|text)}/g, (_, name) => encodeURIComponent(name === "to" ? to : text));
  const needsCoding =
    template.includes("/cgi-bin/sendsms") && !template.includes("coding=") && !isPlainText(text);
  return needsCoding ? `${url}&coding=2` : url;
}

export function textGateway({ url }: SmsSettings): TextGateway {
  let holding = false;
  return {
    isHolding: () => holding,
    async send(to, text) {
      // No error keeps its cause, which would carry the address, with its password and the number.
      const response = await fetch(addressFor(url, to, text), {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => {
        throw new LaneDown("The text gateway cannot be reached.");
      });
      const body = await response.text().catch(() => "");
      if (response.status === 400 && /denied by white- and\/or black-lists/.test(body))
        throw new GiveUp("The text gateway does not send to this number.");
      if (!response.ok) throw new LaneDown(`The text gateway responded with ${response.status}.`);
      holding = /\bQueued for later\b/i.test(body);
      return partsOf(text);
    },
  };
}
