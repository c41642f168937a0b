import { t } from "@watch/shared/i18n/translate";
import { lastDayBefore, midnightAfter, movedEnd } from "@watch/shared/rules/calendar-days";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { type ReactNode, useState } from "react";
import { DateTimeField } from "@/ui/DateTimeField";
import { SwitchRow } from "@/ui/ToggleRows";
import { RowCard } from "@/ui/Card";

export const USUAL_START_HOUR = 10;

type Period = { startsAt: string; endsAt: string; allDay: boolean };
type PeriodFieldsProps = {
  value: Period;
  onChange: (period: Period) => void;
  errors: { startsAt?: { message?: string }; endsAt?: { message?: string } };
};

/** The end follows the start until the person has chosen one. */
export function PeriodFields({ value, onChange, errors }: PeriodFieldsProps): ReactNode {
  const { startsAt, endsAt, allDay } = value;
  const [endIsChosen, setEndIsChosen] = useState(false);
  const mode = allDay ? "date" : "datetime";

  function switchAllDay(): void {
    const lastDay = lastDayBefore(endsAt);
    onChange(
      allDay
        ? {
            allDay: false,
            startsAt: setHours(startsAt, USUAL_START_HOUR).toISOString(),
            endsAt: setHours(lastDay, USUAL_START_HOUR + 1).toISOString(),
          }
        : { allDay: true, startsAt: startOfDay(startsAt).toISOString(), endsAt: midnightAfter(lastDay) },
    );
  }

  return (
    <>
      <RowCard>
        <SwitchRow checked={allDay} onChange={switchAllDay} title={t("All day")} />
      </RowCard>
      <DateTimeField
        error={errors.startsAt?.message}
        label={t("Starts")}
        mode={mode}
        onChange={(start) =>
          onChange({ allDay, startsAt: start, endsAt: endIsChosen ? endsAt : movedEnd(value, start) })
        }
        value={startsAt}
      />
      <DateTimeField
        error={errors.endsAt?.message}
        label={t("Ends")}
        mode={mode}
        onChange={(end) => {
          setEndIsChosen(true);
          onChange({ ...value, endsAt: allDay ? midnightAfter(end) : end });
        }}
        value={allDay ? lastDayBefore(endsAt) : endsAt}
      />
    </>
  );
}
