import { useNavigation } from "@react-navigation/native";
import { queueEventWrite, type ShownEvent } from "@watch/client-core/features/calendar/writes";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { knownSectionIds } from "@watch/client-core/features/groups/section-queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { newEvent } from "@watch/shared/contracts/calendar";
import type { GroupId, SectionId } from "@watch/shared/contracts/ids";
import { namedPerson } from "@watch/shared/contracts/sharing";
import { mayDo } from "@watch/shared/rules/group-access";
import { sizes } from "@watch/shared/limits";
import { addHours } from "date-fns/addHours";
import { isSameDay } from "date-fns/isSameDay";
import { lightFormat } from "date-fns/lightFormat";
import { setHours } from "date-fns/setHours";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";
import { GroupPicker } from "@/widgets/GroupPicker";
import { SectionPicker } from "@/widgets/groups/SectionPicker";
import type { ScreenProps } from "@/navigation/routes";
import { SharedPeopleField } from "@/widgets/SharedPeopleField";
import { eventTypeChoices } from "./event-types";
import { PeriodFields, USUAL_START_HOUR } from "./PeriodFields";
import { t } from "@watch/shared/i18n/translate";
import { PauseCallouts } from "@/widgets/groups/PauseCallouts";

const schema = newEvent.safeExtend({
  visiblePeople: z.array(namedPerson).max(sizes.peopleSharedWith, {
    error: () => t("Choose {max} at most.", { max: sizes.peopleSharedWith }),
  }),
});

type Typed = z.input<typeof schema>;

function blankEvent(day: Date | undefined, now: Date): Partial<Typed> {
  const start = day && !isSameDay(day, now) ? setHours(day, USUAL_START_HOUR) : addHours(startOfHour(now), 1);
  return {
    title: "",
    note: "",
    startsAt: start.toISOString(),
    endsAt: addHours(start, 1).toISOString(),
    allDay: false,
    visibleGroupIds: [],
    sectionIds: [],
    visiblePeople: [],
  };
}

export function EventForm({ event, day }: { event?: ShownEvent; day?: Date }): ReactNode {
  const navigation = useNavigation<ScreenProps<"EventForm">["navigation"]>();
  const account = useAccount();
  const groups = useMyGroups().data?.items;
  const [id] = useState(() => event?.id ?? account.newId("event"));
  const isMine = !event || event.ownerId === account.userId;

  const form = useContractForm<Typed, z.output<typeof schema>>({
    schema,
    defaults: event ?? blankEvent(day, account.serverNow()),
    onSubmit: async (values) => {
      await queueEventWrite(account, event ? "change" : "create", {
        ...values,
        id,
        ownerId: event ? event.ownerId : account.userId,
        ownerName: event?.ownerName ?? "",
        // A group that has since been left or archived has no row in the form, so it is not shared with.
        visibleGroupIds: values.visibleGroupIds.filter(
          (groupId) => groups?.some((group) => group.id === groupId && mayDo(group, "post")) ?? true,
        ),
        visibleUserIds: values.visiblePeople.map(({ userId }) => userId),
      });
      navigation.popTo("Tabs", {
        screen: "Calendar",
        params: { day: lightFormat(values.startsAt, "yyyy-MM-dd") },
      });
    },
  });
  const [type, startsAt, endsAt, allDay = false, groupIds = []] = useWatch({
    control: form.control,
    name: ["type", "startsAt", "endsAt", "allDay", "visibleGroupIds"],
  });
  const sectionsOutside = (chosen: GroupId[]): SectionId[] =>
    groupIds.flatMap((groupId) => (chosen.includes(groupId) ? [] : knownSectionIds(account, groupId)));

  function dropSectionsOutside(chosen: GroupId[]): void {
    const dropped = sectionsOutside(chosen);
    form.setValue(
      "sectionIds",
      form.getValues("sectionIds")?.filter((sectionId) => !dropped.includes(sectionId)),
    );
  }

  const sectionPickers = groups
    ?.filter((group) => groupIds.includes(group.id))
    .map((group) => (
      <FormValue form={form} key={group.id} name="sectionIds">
        {(bound) => (
          <SectionPicker
            {...bound}
            groupId={group.id}
            label={t("Who in {group}?", { group: group.name })}
            others={sectionsOutside([group.id])}
          />
        )}
      </FormValue>
    ));

  return (
    <FormScreen form={form} submitLabel={t("Save event")}>
      <PauseCallouts />
      {event?.error !== undefined && <Callout kind="danger" message={event.error} title={t("Not saved")} />}
      <FormTextField form={form} label={t("Title", {}, "heading")} name="title" />
      <FormValue form={form} name="type">
        {(bound) => (
          <ChoiceChips
            {...bound}
            choices={eventTypeChoices().filter(({ value }) => isMine || value !== "away")}
            label={t("Type")}
          />
        )}
      </FormValue>
      <PeriodFields
        errors={form.formState.errors}
        onChange={(period) => {
          for (const name of ["allDay", "startsAt", "endsAt"] as const) {
            form.setValue(name, period[name], {
              shouldDirty: true,
              shouldValidate: form.formState.isSubmitted,
            });
          }
        }}
        value={{ startsAt, endsAt, allDay }}
      />
      <FormTextField form={form} label={t("Note (optional)")} multiline name="note" />

      {isMine ? (
        <>
          <Text variant="subheading">{t("Who can see it")}</Text>
          {type === "away" ? (
            <Callout
              kind="warning"
              message={t(
                "Check who is selected. If you choose a group, its members see it. People who join later do not.",
              )}
              title={t("This tells people that your home is empty")}
            />
          ) : (
            <Text tone="muted" variant="secondary">
              {groupIds.length > 0
                ? t("The group is told. Its coordinators can change the event, and it stays if you leave.")
                : t("Only you, unless you choose groups or people.")}
            </Text>
          )}
          <FormValue form={form} name="visibleGroupIds">
            {({ value = [], onChange, error }) => (
              <GroupPicker
                error={error}
                label={t("Whole groups")}
                onChange={(chosen) => {
                  dropSectionsOutside(chosen);
                  onChange(chosen);
                }}
                value={value}
              />
            )}
          </FormValue>
          {sectionPickers}
          <FormValue form={form} name="visiblePeople">
            {(bound) => <SharedPeopleField {...bound} />}
          </FormValue>
        </>
      ) : (
        sectionPickers
      )}
    </FormScreen>
  );
}
