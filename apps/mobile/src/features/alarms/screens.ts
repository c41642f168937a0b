import type { FeatureScreens } from "../../widgets/routes";
import { MyAlarmScreen } from "./MyAlarmScreen";

export const screens: FeatureScreens = {
  stack: { MyAlarm: { getComponent: () => MyAlarmScreen, options: { title: "Alarm notice" } } },
};
