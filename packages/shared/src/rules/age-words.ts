import { millisecondsInMinute } from "date-fns/constants";

/** Pass the server's time as `now`: a phone's own clock may be hours off. */
export function ageWords(time: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(time)) / millisecondsInMinute);
  if (minutes < 1) return "just now";
  const hours = Math.floor(minutes / 60);
  const [count, unit] =
    hours < 1 ? [minutes, "minute"] : hours < 48 ? [hours, "hour"] : [Math.floor(hours / 24), "day"];
  return `${count} ${unit}${count === 1 ? "" : "s"} ago`;
}
