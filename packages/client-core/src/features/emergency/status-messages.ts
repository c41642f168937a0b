import type { Alert, AlertOutcome, Responder } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import type { Progress } from "./state";

/** The state of an alert, as its sender reads and hears it. Only `good` may look like good news. */
export interface StatusMessage {
  mood: "waiting" | "bad" | "good" | "over";
  title: string;
  message: string;
}

export function attemptStatusMessage(progress: Exclude<Progress, { phase: "sent" }>): StatusMessage {
  switch (progress.phase) {
    case "sending":
      return progress.struggling
        ? {
            mood: "bad",
            title: t("No connection – call 112"),
            message: t(
              "Your alert may not have reached anyone. The app keeps trying while it is open, so come back after calling.",
            ),
          }
        : { mood: "waiting", title: t("Sending your alert…"), message: t("Nobody has been told yet.") };
    case "gave_up":
      return {
        mood: "bad",
        title: t("No connection – call 112"),
        message: t(
          "The app has stopped trying. Nobody is known to have been told, and it will not be sent by itself.",
        ),
      };
    case "too_soon":
      return {
        mood: "bad",
        title: t("Please wait before sending another alert"),
        message: t("This one was not sent, because it came within 2 minutes of your last."),
      };
    case "refused":
      return {
        mood: "bad",
        title: t("Not sent – call 112"),
        message: progress.reason ?? t("You had been signed out. You can send it now."),
      };
  }
}

const endings: Record<AlertOutcome, () => string> = {
  safe: () => t("You said that you are safe."),
  help_arrived: () => t("You said that help has arrived."),
  mistake: () => t("You said that it was sent by mistake."),
  unconfirmed: () => t("It ended by itself, and nobody confirmed that you are safe."),
};

function whoIsComing(helpers: Responder[], count: number): string {
  const [name, otherName] = helpers
    .filter(({ answer }) => answer === "coming")
    .map(({ displayName }) => displayName);
  if (name && count === 1) return t("{name} is coming", { name });
  if (name && otherName && count === 2) return t("{name} and {otherName} are coming", { name, otherName });
  return t("{count, plural, one {# person is coming} other {# people are coming}}", { count });
}

/** `now` is the server's time. */
export function alertStatusMessage(alert: Alert, now: Date): StatusMessage {
  const { reach, helpers, outcome } = alert;
  if (alert.anotherIsActive) {
    return {
      mood: "over",
      title: t("This alert has ended"),
      message: t("Your other alert is still active, so nobody gets the all-clear yet. You find it on Home."),
    };
  }
  if (outcome) return { mood: "over", title: t("Your alert has ended"), message: endings[outcome]() };
  if (reach.members === 0) {
    return {
      mood: "bad",
      title: t("Nobody was told – call 112"),
      message: t("There is nobody else in the groups that you alerted."),
    };
  }
  const seenBy = t(
    "{count, plural, one {# person has seen your alert} other {# people have seen your alert}}",
    { count: reach.seen },
  );
  if (reach.coming > 0) {
    return {
      mood: "good",
      title: whoIsComing(helpers, reach.coming),
      // A neighbour who is coming does not replace a call to 112.
      message:
        alert.senderCall === "called" || alert.called112Count > 0
          ? `${seenBy}.`
          : t("Nobody has said that they called 112."),
    };
  }
  const whoCannot =
    alert.cannotHelpCount > 0 &&
    t("{count, plural, one {# person cannot help} other {# people cannot help}}", {
      count: alert.cannotHelpCount,
    });
  if (hasWaitedInVain(alert, now)) {
    const title = reach.seen > 0 ? t("Nobody is coming yet") : t("Nobody has seen your alert");
    return { mood: "bad", title, message: t("Call 112. Do not wait for your neighbours.") };
  }
  return reach.seen > 0
    ? { mood: "waiting", title: whoCannot || seenBy, message: t("Nobody has said that they are coming.") }
    : { mood: "waiting", title: t("Alert sent"), message: t("Nobody has seen it yet.") };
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
