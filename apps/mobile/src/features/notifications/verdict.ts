import type { PhoneStatus } from "@watch/shared/contracts/phone";
import type { MyReach } from "@watch/shared/contracts/reach";
import type { DeviceKind } from "@/device/device-kind";

export type ReachFacts = MyReach & {
  phone: Pick<PhoneStatus, "texts" | "number">;
  system: DeviceKind["system"];
  connected: boolean;
  soundArmed: boolean | undefined;
  installed: boolean;
  /** Their own word, since no app can read that setting. */
  textsPassSilence: boolean;
  tested: boolean;
};

export type Standing =
  | "offline"
  | "serverFailing"
  | "byText"
  | "byNtfy"
  | "byNightWatch"
  | "unlessSilenced"
  | "textsFailing"
  | "mailOnly"
  | "nothing";

export type Step = "number" | "contact" | "ntfy" | "sound" | "nightWatch" | "test" | "install";

export type Verdict = { standing: Standing; next?: Step };

function bestWayToSetUp({ phone, failing, system, soundArmed }: ReachFacts): Step {
  if (phone.texts === "available" && !phone.number && !failing.includes("sms")) return "number";
  if (system === "android" && !failing.includes("ntfy")) return "ntfy";
  return soundArmed === false ? "sound" : "nightWatch";
}

/** Whether an alert would wake them, and the one thing to do next. */
export function verdictOf(facts: ReachFacts): Verdict {
  const { ways, failing, system } = facts;
  if (!facts.connected) return { standing: "offline" };
  if (failing.includes("in-app")) return { standing: "serverFailing" };

  const mayInstall = !facts.installed && system !== "computer";
  const next = !facts.tested ? "test" : mayInstall ? "install" : undefined;
  if (ways.includes("sms") && facts.textsPassSilence) return { standing: "byText", next };
  // An iPhone's ntfy app cannot listen while it is closed.
  if (ways.includes("ntfy") && system !== "ios") return { standing: "byNtfy", next };
  if (ways.includes("night_watch")) return { standing: "byNightWatch", next };
  if (ways.includes("sms")) return { standing: "unlessSilenced", next: "contact" };
  if (facts.phone.number && failing.includes("sms"))
    return { standing: "textsFailing", next: bestWayToSetUp(facts) };
  return { standing: facts.getsMail ? "mailOnly" : "nothing", next: bestWayToSetUp(facts) };
}
