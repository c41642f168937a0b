import type { AlertView } from "@watch/shared/contracts/alerts";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import { hasUnseenNews, isOpen } from "#features/alerts/merge";

/** How a notification is brought to a person's attention, beyond its row in the list. */
export type Presentation = "nothing" | "toast" | "silent" | "emergency" | "news" | "chat";

export interface PhoneState {
  inFront: boolean;
  /** What the notification is about is on the screen. */
  subjectInView: boolean;
  /** Their own emergency is on the screen. */
  ownFlowOpen: boolean;
  mayBeHiding: boolean;
  /** This phone's copy of the alert that it is about, if any. */
  alert: AlertView | undefined;
}

export function presentationOf({ topic, rings }: AppNotification, now: PhoneState): Presentation {
  const { inFront, subjectInView, ownFlowOpen, mayBeHiding, alert } = now;
  if (rings && alert && (inFront || !shouldStillRing(alert))) return "nothing";
  if (inFront && (subjectInView || ownFlowOpen)) return "nothing";
  if (inFront && topic === "alert" && !rings) return "toast";
  if (mayBeHiding) return "silent";
  if (rings) return "emergency";
  return topic === "chat" ? "chat" : "news";
}

/** Once it has ended, or been seen on any device, an alert has no more reason to ring. */
export function shouldStillRing(alert: AlertView): boolean {
  return isOpen(alert) && (!alert.myResponse.seen || hasUnseenNews(alert));
}
