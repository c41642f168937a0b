import type { DeviceKind } from "@/device/device-kind";
import type { NotificationStanding } from "@/widgets/use-notification-permission";

export type ReachStatus = { reaches: "yes" | "partly" | "no" | "unknown"; words: string };

export type ReachFacts = DeviceKind & {
  connected: boolean;
  soundArmed: boolean | undefined;
  permission: NotificationStanding | undefined;
  /** Undefined until the server has responded. */
  hasMailServer: boolean | undefined;
  ntfyListening: boolean;
};

export function whileOpen({ connected, soundArmed }: ReachFacts): ReachStatus {
  if (!connected) return { reaches: "no", words: "The app has no connection just now. It keeps trying." };
  if (soundArmed === false) return { reaches: "partly", words: "Sound is off. Tap to turn it on." };
  return { reaches: "yes", words: "An alert fills the screen and rings. Keep the media volume up." };
}

export function whileInBackground({ permission, system }: ReachFacts): ReachStatus {
  if (permission === undefined) return { reaches: "unknown", words: "Checking…" };
  if (permission === "unavailable") return { reaches: "no", words: "This browser shows no notifications." };
  if (permission === "muted")
    return { reaches: "no", words: "Emergency alerts are silenced in the phone's settings." };
  if (permission !== "granted") return { reaches: "no", words: "Notifications are not allowed." };
  const words = {
    ios: "Only for the first few seconds. Then the iPhone puts the app to sleep.",
    android: "You get a notification until Android puts the app to sleep, which can be within a minute.",
    computer: "You get a notification while this tab stays open and the computer is awake.",
  };
  return { reaches: "partly", words: words[system] };
}

export function whileClosed({ system, ntfyListening, hasMailServer }: ReachFacts): ReachStatus {
  const closed = {
    ios: "A closed iPhone",
    android: "Without the ntfy app, a closed phone",
    computer: "A closed browser",
  }[system];
  if (system === "android" && ntfyListening) {
    return {
      reaches: "yes",
      words: "The ntfy app is listening. Send a test to be sure that it rings on this phone.",
    };
  }
  if (hasMailServer === undefined) return { reaches: "unknown", words: `${closed} gets e-mail at most.` };
  return hasMailServer
    ? { reaches: "no", words: `${closed} gets only e-mail, which may not wake you.` }
    : { reaches: "no", words: `${closed} gets nothing: not even e-mail, since this server has none set up.` };
}

export function byMail({ hasMailServer }: ReachFacts, address: string | null = "your address"): ReachStatus {
  if (address === null) return { reaches: "no", words: "Your account has no e-mail address." };
  if (hasMailServer === undefined) return { reaches: "unknown", words: "The server has not answered yet." };
  return hasMailServer
    ? {
        reaches: "yes",
        words: `If you have not seen an alert within 30 seconds, it is e-mailed to ${address}.`,
      }
    : { reaches: "no", words: "This server has no e-mail set up. Ask whoever runs it to add a mail server." };
}
