import type { Alert, AlertOutcome, Responder } from "@watch/shared/contracts/alerts";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import type { Progress } from "./state";

/** The state of an alert, as its sender reads and hears it. Only `good` may look like good news. */
export interface StatusMessage {
  mood: "waiting" | "bad" | "good" | "over";
  title: string;
  message: string;
}

const noConnection = "No connection – call 112";

function people(count: number): string {
  return count === 1 ? "1 person" : `${count} people`;
}

export function attemptStatusMessage(progress: Exclude<Progress, { phase: "sent" }>): StatusMessage {
  switch (progress.phase) {
    case "sending":
      return progress.struggling
        ? {
            mood: "bad",
            title: noConnection,
            message:
              "Your alert may not have reached anyone. The app keeps trying while it is open, so come back after calling.",
          }
        : { mood: "waiting", title: "Sending your alert…", message: "Nobody has been told yet." };
    case "gave_up":
      return {
        mood: "bad",
        title: noConnection,
        message:
          "The app has stopped trying. Nobody is known to have been told, and it will not be sent by itself.",
      };
    case "too_soon":
      return {
        mood: "bad",
        title: "Please wait before sending another alert",
        message: "This one was not sent, because it came within 2 minutes of your last.",
      };
    case "refused":
      return { mood: "bad", title: "Not sent – call 112", message: progress.reason };
  }
}

const endings: Record<AlertOutcome, string> = {
  safe: "You said that you are safe.",
  help_arrived: "You said that help has arrived.",
  mistake: "You said that it was sent by mistake.",
  unconfirmed: "It ended by itself, and nobody confirmed that you are safe.",
};

function names(helpers: Responder[], count: number): string {
  const [first, second] = helpers;
  if (first && count === 1) return first.displayName;
  return first && second && count === 2 ? `${first.displayName} and ${second.displayName}` : people(count);
}

/** `now` is the server's time. */
export function alertStatusMessage(alert: Alert, now: Date): StatusMessage {
  const { reach, helpers, outcome } = alert;
  if (alert.anotherIsActive) {
    return {
      mood: "over",
      title: "This alert has ended",
      message: "Your other alert is still active, so nobody gets the all-clear yet. You find it on Home.",
    };
  }
  if (outcome) return { mood: "over", title: "Your alert has ended", message: endings[outcome] };
  if (reach.members === 0) {
    return {
      mood: "bad",
      title: "Nobody was told – call 112",
      message: "There is nobody else in the groups that you alerted.",
    };
  }
  const seenBy = `${people(reach.seen)} ${reach.seen === 1 ? "has" : "have"} seen your alert`;
  if (reach.coming > 0) {
    const who = names(
      helpers.filter(({ answer }) => answer === "coming"),
      reach.coming,
    );
    return {
      mood: "good",
      title: `${who} ${reach.coming === 1 ? "is" : "are"} coming`,
      // A neighbour who is coming does not replace a call to 112.
      message:
        alert.senderCall === "called" || alert.called112Count > 0
          ? `${seenBy}.`
          : "Nobody has said that they called 112.",
    };
  }
  const whoCannot = alert.cannotHelpCount > 0 && `${people(alert.cannotHelpCount)} cannot help`;
  if (hasWaitedInVain(alert, now)) {
    const title = reach.seen > 0 ? "Nobody is coming yet" : "Nobody has seen your alert";
    return { mood: "bad", title, message: "Call 112. Do not wait for your neighbours." };
  }
  return reach.seen > 0
    ? { mood: "waiting", title: whoCannot || seenBy, message: "Nobody has said that they are coming." }
    : { mood: "waiting", title: "Alert sent", message: "Nobody has seen it yet." };
}

/** Nobody is coming, and a minute has passed or everyone has said that they cannot. */
export function hasWaitedInVain(
  { reach, cannotHelpCount, reopenedAt, createdAt }: Alert,
  now: Date,
): boolean {
  const waitedMs = now.getTime() - Date.parse(reopenedAt ?? createdAt);
  return (
    reach.coming === 0 && (waitedMs >= alertTiming.warnUnseenAfterMs || cannotHelpCount >= reach.members)
  );
}
