import type { CalendarEvent } from "@watch/shared/contracts/calendar";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { fallsOn, weeksOf } from "@watch/shared/rules/calendar-days";
import { addMonths } from "date-fns/addMonths";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { firstDayOfWeek } from "@/device/language/week";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { IconButton } from "@/ui/Button";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

type MonthGridProps = { chosen: Date; today: Date; events: CalendarEvent[]; onChoose: (day: Date) => void };

type DayProps = Pick<MonthGridProps, "onChoose"> & {
  startsAt: number;
  count: number;
  isChosen: boolean;
  isToday: boolean;
};

const Day = memo(function Day({ startsAt, count, isChosen, isToday, onChoose }: DayProps): ReactNode {
  const styles = useStyles();
  const day = new Date(startsAt);
  const spoken = [
    formatDate(day, "Wednesday 6 January"),
    isToday && t("today"),
    count > 0 && t("{count, plural, one {# event} other {# events}}", { count }),
  ];

  return (
    <Touchable
      aria-checked={isChosen}
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => onChoose(day)}
      role="radio"
      style={[styles.cell, styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text
        maxFontSizeMultiplier={2}
        tone={isChosen ? "onFill" : "strong"}
        weight={isToday ? "bold" : undefined}
      >
        {day.getDate()}
      </Text>
      <View style={[styles.dot, count > 0 && (isChosen ? styles.markedOnFill : styles.marked)]} />
    </Touchable>
  );
});

/** Shows the month of the chosen day. */
export function MonthGrid({ chosen, today, events, onChoose }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const weeks = weeksOf(chosen, firstDayOfWeek());

  function turn(months: number): void {
    const first = startOfMonth(addMonths(chosen, months));
    onChoose(isSameMonth(first, today) ? today : first);
  }

  return (
    <Stack gap="none" style={styles.month}>
      <Row>
        <IconButton icon={ChevronLeft} label={t("Previous month")} onPress={() => turn(-1)} repeatable />
        <Text aria-live="polite" centred style={styles.cell} variant="subheading">
          {formatDate(chosen, "January 2027")}
        </Text>
        <IconButton icon={ChevronRight} label={t("Next month")} onPress={() => turn(1)} repeatable />
      </Row>
      <Row aria-hidden gap="none">
        {weeks[0]?.map((day) => (
          <Text
            centred
            key={day.getDay()}
            maxFontSizeMultiplier={1.5}
            style={styles.cell}
            tone="muted"
            variant="caption"
          >
            {formatDate(day, "Wed")}
          </Text>
        ))}
      </Row>
      <View aria-label={t("Day")} role="radiogroup">
        {weeks.map((week) => (
          <Row gap="none" key={String(week[0])}>
            {week.map((day) =>
              isSameMonth(day, chosen) ? (
                <Day
                  count={events.filter((event) => fallsOn(event, day)).length}
                  isChosen={isSameDay(day, chosen)}
                  isToday={isSameDay(day, today)}
                  key={day.getDay()}
                  onChoose={onChoose}
                  startsAt={day.getTime()}
                />
              ) : (
                <View key={day.getDay()} style={[styles.cell, styles.day]} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  month: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  // Seven must fit on the narrowest phone.
  cell: { flex: 1, minWidth: 0 },
  day: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: colours.blueText },
  chosen: { backgroundColor: colours.blueFill },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  marked: { backgroundColor: colours.blueText },
  markedOnFill: { backgroundColor: colours.onFill },
}));
