import type { MapItem } from "@watch/shared/contracts/map";
import type { MapPin } from "@watch/shared/contracts/map-page";
import { reportCategory, type ReportCategory } from "@watch/shared/contracts/reports";
import { alertHeadline, kindNames } from "@watch/shared/rules/alert-words";
import { categoryWords } from "@watch/shared/rules/reports";
import { format } from "date-fns/format";

export type Filter = "all" | "alerts" | ReportCategory;

export const filters: Filter[] = ["all", "alerts", ...reportCategory.options];
export const filterWords: Record<Filter, string> = { all: "Everything", alerts: "Alerts", ...categoryWords };

export function passes(filter: Filter, thing: MapItem): boolean {
  return filter === "all" || filter === (thing.type === "alert" ? "alerts" : thing.category);
}

export function titleOf(thing: MapItem): string {
  if (thing.type === "report") return categoryWords[thing.category];
  if (thing.status === "active") return alertHeadline({ ...thing, drill: false });
  return `${thing.status === "closed" ? "Closed" : "Ended"} alert from ${thing.senderName}: ${kindNames[thing.kind]}`;
}

export function timeOf({ createdAt }: MapItem): string {
  return format(createdAt, "d MMM, HH:mm");
}

export function isMuted(thing: MapItem): boolean {
  return thing.type === "alert" && thing.status !== "active";
}

export function pinOf(thing: MapItem): MapPin {
  const { id, lat, lng, type } = thing;
  return { id, lat, lng, kind: type, muted: isMuted(thing), label: `${titleOf(thing)}, ${timeOf(thing)}` };
}
