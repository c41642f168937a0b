import { afterEach, expect, test } from "bun:test";
import { format } from "date-fns/format";
import { fallsOn, inLocalDays, movedEnd, weeksOf } from "./calendar-days";

const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
afterEach(() => void (process.env.TZ = ownZone));

const named = (days) => days.map((day) => format(day, "d MMM"));
const marked = (event, month) =>
  named(
    weeksOf(month, 1)
      .flat()
      .filter((day) => fallsOn(event, day)),
  );

test("in Stockholm, 30 October to 1 November 2027 marks three days, and 31 October appears once", () => {
  process.env.TZ = "Europe/Stockholm";
  const event = { startsAt: "2027-10-30T00:30:00+02:00", endsAt: "2027-11-01T23:30:00+01:00" };
  const [october, november] = [new Date(2027, 9), new Date(2027, 10)];

  expect([october.getTimezoneOffset(), november.getTimezoneOffset()]).toEqual([-120, -60]);
  expect([...marked(event, october), ...marked(event, november)]).toEqual(["30 Oct", "31 Oct", "1 Nov"]);
  expect(named(weeksOf(october, 1).at(-1))).toEqual([25, 26, 27, 28, 29, 30, 31].map((day) => `${day} Oct`));
});

test("where weeks start on Sunday, 31 October 2027 begins the month's last row", () => {
  const firstDays = weeksOf(new Date(2027, 9), 0).map(([day]) => day);
  expect(named(firstDays)).toEqual(["26 Sep", "3 Oct", "10 Oct", "17 Oct", "24 Oct", "31 Oct"]);
});

test("an event that ends at midnight leaves the next day unmarked", () => {
  process.env.TZ = "Europe/Stockholm";
  const event = { startsAt: "2027-03-27T20:00:00+01:00", endsAt: "2027-03-29T00:00:00+02:00" };
  expect(marked(event, new Date(2027, 2))).toEqual(["27 Mar", "28 Mar"]);
});

test.each(["Europe/Stockholm", "Atlantic/Azores", "America/Santiago"])(
  "in %s, every month is whole weeks from Monday, with each day once",
  (zone) => {
    process.env.TZ = zone;
    for (let month = 0; month < 24; month++) {
      const weeks = weeksOf(new Date(2027, month), 1);
      expect(weeks.map((week) => week.map((day) => day.getDay()))).toEqual(
        weeks.map(() => [1, 2, 3, 4, 5, 6, 0]),
      );
      expect(weeks.flat().filter((day) => day.getMonth() === month % 12)).toHaveLength(
        new Date(2027, month + 1, 0).getDate(),
      );
    }
  },
);

test("in Stockholm, 20 to 23 March 2027 moved to start on the 27th still ends at midnight", () => {
  process.env.TZ = "Europe/Stockholm";
  const event = { startsAt: "2027-03-20T00:00:00+01:00", endsAt: "2027-03-23T00:00:00+01:00" };
  expect(new Date(movedEnd(event, "2027-03-27T00:00:00+01:00"))).toEqual(
    new Date("2027-03-30T00:00:00+02:00"),
  );
  const night = { startsAt: "2027-03-01T23:00:00+01:00", endsAt: "2027-03-02T00:30:00+01:00" };
  expect(new Date(movedEnd(night, "2027-03-27T09:00:00+01:00"))).toEqual(
    new Date("2027-03-27T10:30:00+01:00"),
  );
});

test.each(["Europe/Helsinki", "America/New_York"])(
  "an all-day event from Stockholm keeps its day in %s",
  (zone) => {
    process.env.TZ = zone;
    const event = {
      startsAt: "2027-03-28T00:00:00+01:00",
      endsAt: "2027-03-29T00:00:00+02:00",
      allDay: true,
    };
    expect(marked(inLocalDays(event), new Date(2027, 2))).toEqual(["28 Mar"]);
  },
);
