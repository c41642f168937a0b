import { useEvents } from "@watch/client-core/features/calendar/queries";
import type { EventId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { Screen } from "@/ui/Screen";
import { EmptyState, Loaded } from "@/ui/States";
import type { ScreenProps } from "@/navigation/routes";
import { EventForm } from "./EventForm";

function ExistingEvent({ eventId, day }: { eventId: EventId; day: Date | undefined }): ReactNode {
  const { query, events } = useEvents(day);
  const found = events.find(({ id }) => id === eventId);
  // The form keeps what it opened with, so that a refetch never takes typed text away.
  const [event, setEvent] = useState(found);
  if (found && !event) setEvent(found);

  if (event) return <EventForm event={event} />;
  return (
    <Screen>
      <Loaded query={query}>
        {() => (
          <EmptyState hint={t("It may have been deleted.")} title={t("This event is not in your calendar")} />
        )}
      </Loaded>
    </Screen>
  );
}

export function EventFormScreen({ route, navigation }: ScreenProps<"EventForm">): ReactNode {
  const { eventId, day = "" } = route.params ?? {};
  const date = isValid(parseISO(day)) ? parseISO(day) : undefined;
  useLayoutEffect(
    () => navigation.setOptions({ title: eventId ? t("Edit event") : t("New event") }),
    [navigation, eventId],
  );
  return eventId ? <ExistingEvent day={date} eventId={eventId} /> : <EventForm day={date} />;
}
