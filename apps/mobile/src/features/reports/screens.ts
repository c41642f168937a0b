import type { FeatureScreens } from "@/navigation/routes";
import { HomeFeed, StrandedReports } from "./HomeFeed";
import { NewReportScreen } from "./NewReportScreen";
import { ReportScreen } from "./ReportScreen";

export const screens: FeatureScreens = {
  stack: {
    NewReport: { getComponent: () => NewReportScreen, options: { title: "New report" } },
    Report: { getComponent: () => ReportScreen, options: { title: "Report" } },
  },
  homeTop: [StrandedReports],
  homeFeed: HomeFeed,
};
