import type { MapItem } from "@watch/shared/contracts/map";
import type { MapPin } from "@watch/shared/contracts/map-page";
import { reportCategory, type ReportCategory } from "@watch/shared/contracts/reports";
import { formatDate } from "@watch/shared/i18n/formats";
import { alertHeadline, kindName } from "@watch/shared/rules/alert-words";
import { categoryWords } from "@watch/shared/rules/reports";
import { t } from "@watch/shared/i18n/translate";

export type Filter = "all" | "alerts" | ReportCategory;

export const filters: Filter[] = ["all", "alerts", ...reportCategory.options];
export const filterWords: Record<Filter, () => string> = {
  all: () => t("Everything"),
  alerts: () => t("Alerts"),
  ...categoryWords,
};

export function matchesFilter(filter: Filter, item: MapItem): boolean {
  return filter === "all" || filter === (item.type === "alert" ? "alerts" : item.category);
}

export function titleOf(item: MapItem): string {
  if (item.type === "report") return categoryWords[item.category]();
  if (item.status === "active") return alertHeadline({ ...item, drill: false });
  const values = { name: item.senderName, kind: kindName(item.kind) };
  return item.status === "closed"
    ? t("Closed alert from {name}: {kind}", values)
    : t("Ended alert from {name}: {kind}", values);
}

export function timeOf(item: MapItem): string {
  return formatDate(item.type === "report" ? item.occurredAt : item.createdAt, "6 Jan, 14:30");
}

export function isMuted(item: MapItem): boolean {
  return item.type === "alert" && item.status !== "active";
}

export function pinOf(item: MapItem): MapPin {
  const { id, lat, lng, type } = item;
  return { id, lat, lng, kind: type, muted: isMuted(item), label: `${titleOf(item)}, ${timeOf(item)}` };
}
