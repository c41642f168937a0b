import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { CalendarScreen } from "./CalendarScreen";
import { EventFormScreen } from "./EventFormScreen";
import { NextEvent } from "./NextEvent";

export const screens: FeatureScreens = {
  homeNews: [NextEvent],
  tabs: { Calendar: { getComponent: () => CalendarScreen } },
  stack: { EventForm: { getComponent: () => EventFormScreen, options: () => ({ title: t("Event") }) } },
};
