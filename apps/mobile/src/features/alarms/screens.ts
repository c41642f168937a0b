import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { MyAlarmScreen } from "./MyAlarmScreen";

export const screens: FeatureScreens = {
  stack: { MyAlarm: { getComponent: () => MyAlarmScreen, options: () => ({ title: t("Alarm notice") }) } },
};
