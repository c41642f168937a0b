import type { FeatureScreens } from "@/navigation/routes";
import { CalendarScreen } from "./CalendarScreen";
import { EventFormScreen } from "./EventFormScreen";

export const screens: FeatureScreens = {
  tabs: { Calendar: { getComponent: () => CalendarScreen } },
  stack: { EventForm: { getComponent: () => EventFormScreen, options: { title: "Event" } } },
};
