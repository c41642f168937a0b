import type { FeatureScreens } from "@/navigation/routes";
import { MyAlarmScreen } from "./MyAlarmScreen";

export const screens: FeatureScreens = {
  stack: { MyAlarm: { getComponent: () => MyAlarmScreen, options: { title: "Alarm notice" } } },
};
