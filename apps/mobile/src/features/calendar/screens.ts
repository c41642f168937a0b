import type { FeatureScreens } from "../../widgets/routes";
import { CalendarScreen } from "./CalendarScreen";
import { EventFormScreen } from "./EventFormScreen";

export const screens: FeatureScreens = {
  tabs: { Calendar: { component: CalendarScreen } },
  stack: { EventForm: { component: EventFormScreen, options: { title: "Event" } } },
};
