import { type NavigationProp, type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { EventId } from "@watch/shared/contracts/ids";
import { FlashList } from "@shopify/flash-list";
import { useEvents } from "@watch/client-core/features/calendar/queries";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { fallsOn } from "@watch/shared/rules/calendar-days";
import { lightFormat } from "date-fns/lightFormat";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { FixedScreen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Divider, Row } from "@/ui/Stack";
import { EmptyState, PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useServerNow } from "@/widgets/use-server-now";
import type { RouteParams, TabParams } from "@/navigation/routes";
import { EventRow } from "./EventRow";
import { EventSheet } from "./EventSheet";
import { MonthGrid } from "./MonthGrid";
import { ListCell } from "@/ui/ListCell";

const views = (): { value: "month" | "list"; label: string }[] => [
  { value: "month", label: t("Month") },
  { value: "list", label: t("List") },
];

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation<NavigationProp<RouteParams & TabParams, "Calendar">>();
  const { params } = useRoute<RouteProp<TabParams, "Calendar">>();
  const today = startOfDay(useServerNow());
  // With very large text, the grid alone would fill the screen twice.
  const usualView = useCramped() ? "list" : "month";
  const [view, setView] = useState<"month" | "list">(usualView);
  const [chosenDay, setChosenDay] = useState<Date>();
  const [openId, setOpenId] = useState<EventId>();
  const day = view === "month" ? (chosenDay ?? today) : today;
  const { query, events } = useEvents(day);

  // A saved event, a notification or Home says what to show, once.
  const [followed, setFollowed] = useState<typeof params>();
  if (params !== followed && (params?.day || (params?.eventId && !query.isFetching))) {
    const asked = parseISO(params.day ?? events.find(({ id }) => id === params.eventId)?.startsAt ?? "");
    setFollowed(params);
    setChosenDay(isValid(asked) ? startOfDay(asked) : undefined);
    setOpenId(params.eventId);
    // The list holds only what is coming up.
    if (asked < today) setView(usualView);
  }
  useEffect(() => {
    if (followed) navigation.setParams({ day: undefined, eventId: undefined });
  }, [navigation, followed]);

  // An event that failed to save needs attention, whichever day it is on.
  const rows = events.filter(
    (event) =>
      event.error !== undefined || (view === "month" ? fallsOn(event, day) : new Date(event.endsAt) > today),
  );
  const newEvent = {
    label: t("New event"),
    onPress: () => navigation.navigate("EventForm", { day: lightFormat(day, "yyyy-MM-dd") }),
  };

  return (
    <FixedScreen>
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={({ id }) => id}
        ListFooterComponent={
          query.data === undefined ? (
            <PendingState query={query} />
          ) : rows.length === 0 ? (
            <EmptyState
              hint={t("Add a meeting, a cleaning day or time away, and choose who can see it.")}
              title={view === "month" ? t("Nothing on this day") : t("Nothing is coming up")}
            />
          ) : null
        }
        ListHeaderComponent={
          <>
            <Row padded style={styles.bar} wrap>
              <SegmentedControl
                grow
                label={t("Calendar view")}
                onChange={setView}
                segments={views()}
                value={view}
              />
              <Button
                grow
                icon={ListChecks}
                kind="outline"
                label={t("Checklists")}
                onPress={() => navigation.navigate("Checklists")}
                size="small"
              />
            </Row>
            {view === "month" && (
              <MonthGrid chosen={day} events={events} onChoose={setChosenDay} today={today} />
            )}
            <Divider />
            <Row padded style={[styles.bar, styles.apart]} wrap>
              <Text variant="subheading">
                {view === "month" ? formatDate(day, "Wed 6 January") : t("Coming up")}
              </Text>
              <Button icon={Plus} size="small" {...newEvent} />
            </Row>
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <EventRow event={item} onPress={() => setOpenId(item.id)} />}
      />
      <EventSheet event={events.find(({ id }) => id === openId)} onClose={() => setOpenId(undefined)} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm },
  apart: { justifyContent: "space-between" },
});
