import type { FeatureScreens } from "@/navigation/routes";
import { NewReportScreen } from "./NewReportScreen";
import { ReportScreen } from "./ReportScreen";
import { UnsentReports } from "./UnsentReports";

export const screens: FeatureScreens = {
  stack: {
    NewReport: { getComponent: () => NewReportScreen, options: { title: "New report" } },
    Report: { getComponent: () => ReportScreen, options: { title: "Report" } },
  },
  homeTop: [UnsentReports],
};
