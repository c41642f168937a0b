import { millisecondsInMinute } from "date-fns/constants";
import { t } from "../i18n/translate";

/** Pass the server's time as `now`: a phone's own clock may be hours off. */
export function ageWords(time: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(time)) / millisecondsInMinute);
  if (minutes < 1) return t("just now");
  const hours = Math.floor(minutes / 60);
  if (hours < 1) return t("{minutes, plural, one {# minute ago} other {# minutes ago}}", { minutes });
  if (hours < 48) return t("{hours, plural, one {# hour ago} other {# hours ago}}", { hours });
  return t("{days, plural, one {# day ago} other {# days ago}}", { days: Math.floor(hours / 24) });
}
