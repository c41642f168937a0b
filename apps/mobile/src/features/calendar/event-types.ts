import { type EventType, eventType } from "@watch/shared/contracts/calendar";
import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Gavel from "lucide-react-native/icons/gavel";
import Luggage from "lucide-react-native/icons/luggage";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import type { Glyph } from "@/ui/Icon";

export const eventTypes: Record<EventType, { label: string; icon: Glyph }> = {
  away: { label: "Away", icon: Luggage },
  cleaning_day: { label: "Cleaning day", icon: BrushCleaning },
  workers_visiting: { label: "Workers visiting", icon: Wrench },
  meeting: { label: "Meeting", icon: Users },
  board_meeting: { label: "Board meeting", icon: Gavel },
  other: { label: "Other", icon: CalendarDays },
};

export const eventTypeChoices = eventType.options.map((value) => ({ value, ...eventTypes[value] }));
