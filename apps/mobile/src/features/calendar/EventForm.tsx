import { useNavigation } from "@react-navigation/native";
import { queueEventWrite, type ShownEvent } from "@watch/client-core/features/calendar/writes";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { newEvent } from "@watch/shared/contracts/calendar";
import { namedPerson } from "@watch/shared/contracts/sharing";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
import { addHours } from "date-fns/addHours";
import { isSameDay } from "date-fns/isSameDay";
import { setHours } from "date-fns/setHours";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { DateTimeField } from "@/ui/DateTimeField";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";
import { GroupPicker } from "@/widgets/GroupPicker";
import { SharedPeopleField } from "@/widgets/SharedPeopleField";
import { eventTypeChoices } from "./event-types";

const schema = newEvent.safeExtend({
  visiblePeople: z
    .array(namedPerson)
    .max(sizes.peopleSharedWith, `Choose ${sizes.peopleSharedWith} at most.`),
});

type Typed = z.input<typeof schema>;

const USUAL_START_HOUR = 10;

function blankEvent(day: Date | undefined, now: Date): Partial<Typed> {
  const start = day && !isSameDay(day, now) ? setHours(day, USUAL_START_HOUR) : addHours(startOfHour(now), 1);
  return {
    title: "",
    note: "",
    startsAt: start.toISOString(),
    endsAt: addHours(start, 1).toISOString(),
    visibleGroupIds: [],
    visiblePeople: [],
  };
}

export function EventForm({ event, day }: { event?: ShownEvent; day?: Date }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const groups = useMyGroups().data?.items;
  const [id] = useState(() => event?.id ?? account.newId("event"));

  const form = useContractForm<Typed, z.output<typeof schema>>({
    schema,
    defaults: event ?? blankEvent(day, account.serverNow()),
    onSubmit: async (values) => {
      await queueEventWrite(account, event ? "change" : "create", {
        ...values,
        id,
        ownerId: account.userId,
        ownerName: "",
        // A group that has since been left or archived has no row in the form, so it is not shared with.
        visibleGroupIds: values.visibleGroupIds.filter(
          (groupId) => groups?.some((group) => group.id === groupId && mayDo(group, "post")) ?? true,
        ),
        visibleUserIds: values.visiblePeople.map(({ userId }) => userId),
      });
      navigation.goBack();
    },
  });
  const isAway = useWatch({ control: form.control, name: "type" }) === "away";

  /** An away event reveals an empty house, so it starts shared with nobody. */
  function selectNobody(): void {
    form.setValue("visibleGroupIds", []);
    form.setValue("visiblePeople", []);
  }

  function keepLength(newStart: string): void {
    const { startsAt, endsAt } = form.getValues();
    const lengthMs = Date.parse(endsAt) - Date.parse(startsAt);
    if (lengthMs > 0) form.setValue("endsAt", new Date(Date.parse(newStart) + lengthMs).toISOString());
  }

  return (
    <FormScreen form={form} submitLabel="Save event">
      {event?.error !== undefined && <Callout kind="danger" message={event.error} title="Not saved" />}
      <FormTextField form={form} label="Title" name="title" />
      <FormValue form={form} name="type">
        {(bound) => (
          <ChoiceChips
            {...bound}
            choices={eventTypeChoices}
            label="Type"
            onChange={(type) => {
              if (type === "away" && !isAway) selectNobody();
              bound.onChange(type);
            }}
          />
        )}
      </FormValue>
      <FormValue form={form} name="startsAt">
        {(bound) => (
          <DateTimeField
            {...bound}
            label="Starts"
            onChange={(start) => {
              keepLength(start);
              bound.onChange(start);
            }}
          />
        )}
      </FormValue>
      <FormValue form={form} name="endsAt">
        {(bound) => <DateTimeField {...bound} label="Ends" />}
      </FormValue>
      <FormTextField form={form} label="Note (optional)" multiline name="note" />

      <Text variant="subheading">Who can see it</Text>
      {isAway ? (
        <Callout
          kind="warning"
          message="It starts with nobody selected. Sharing with a group reaches those who are members at that moment, and nobody who joins later."
          title="This tells people that your home is empty"
        />
      ) : (
        <Text tone="muted" variant="secondary">
          Only you, unless you choose groups or people.
        </Text>
      )}
      <FormValue form={form} name="visibleGroupIds">
        {({ value = [], ...bound }) => <GroupPicker {...bound} label="Whole groups" value={value} />}
      </FormValue>
      <FormValue form={form} name="visiblePeople">
        {(bound) => <SharedPeopleField {...bound} />}
      </FormValue>
    </FormScreen>
  );
}
