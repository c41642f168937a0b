import { type EventType, eventType } from "@watch/shared/contracts/calendar";
import { t } from "@watch/shared/i18n/translate";
import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Gavel from "lucide-react-native/icons/gavel";
import Luggage from "lucide-react-native/icons/luggage";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import type { Glyph } from "@/ui/Icon";

export const eventTypes: Record<EventType, { label: () => string; icon: Glyph }> = {
  away: { label: () => t("Away", {}, "type of event"), icon: Luggage },
  cleaning_day: { label: () => t("Cleaning day"), icon: BrushCleaning },
  workers_visiting: { label: () => t("Workers visiting"), icon: Wrench },
  meeting: { label: () => t("Meeting"), icon: Users },
  board_meeting: { label: () => t("Board meeting"), icon: Gavel },
  other: { label: () => t("Other", {}, "type of event"), icon: CalendarDays },
};

export function eventTypeChoices(): { value: EventType; label: string; icon: Glyph }[] {
  return eventType.options.map((value) => ({
    ...eventTypes[value],
    value,
    label: eventTypes[value].label(),
  }));
}
