import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { NewReportScreen } from "./NewReportScreen";
import { ReportScreen } from "./ReportScreen";
import { UnsentReports } from "./UnsentReports";

export const screens: FeatureScreens = {
  stack: {
    NewReport: { getComponent: () => NewReportScreen, options: () => ({ title: t("New report") }) },
    Report: { getComponent: () => ReportScreen, options: () => ({ title: t("Report", {}, "noun") }) },
  },
  homeTop: [UnsentReports],
};
