import { useNavigation } from "@react-navigation/native";
import { useEvents } from "@watch/client-core/features/calendar/queries";
import { periodInWords } from "@watch/shared/rules/calendar-days";
import { startOfDay } from "date-fns/startOfDay";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { NewsLine } from "@/widgets/NewsLine";
import { useServerNow } from "@/widgets/use-server-now";

/** On Home. One that began before today gives way to the next, so that a month of roof work does not hide a meeting. */
export function NextEvent(): ReactNode {
  const navigation = useNavigation();
  const now = useServerNow();
  const current = useEvents().events.filter(({ type, endsAt }) => type !== "away" && new Date(endsAt) > now);
  const event = current.find(({ startsAt }) => new Date(startsAt) >= startOfDay(now)) ?? current[0];
  if (!event) return null;
  return (
    <NewsLine
      detail={periodInWords(event)}
      icon={CalendarDays}
      onPress={() => navigation.navigate("Tabs", { screen: "Calendar", params: { eventId: event.id } })}
      title={event.title}
    />
  );
}
