import { t } from "@watch/shared/i18n/translate";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { compact, uniq } from "es-toolkit";
import { isDrill } from "#features/notifications/notification";
import type { AlertItem } from "../medium";

const MOST_CALLS_NAMED = 3;

function isCall({ notification }: AlertItem): boolean {
  return notificationFacts(notification).rings;
}

/** Short, since each SMS keeps the modem from the next neighbour. Only the first call for help has its link. */
export function textAbout(items: AlertItem[]): string {
  const calls = items.filter(isCall);
  const [first] = calls;
  const more = calls.length - MOST_CALLS_NAMED;
  const headline = ({ notification }: AlertItem): string => notificationWords(notification).title;
  const sentences = [
    ...calls.slice(0, MOST_CALLS_NAMED).flatMap((call) => [headline(call), call.place]),
    more > 0 && t("More alerts: {more}", { more }),
    first && !isDrill(first.notification) && t("Call 112"),
    ...uniq(items.filter((item) => !isCall(item)).map(headline)),
  ];
  return [...compact(sentences).map((sentence) => `${sentence}.`), ...(first ? [first.link] : [])].join(" ");
}
