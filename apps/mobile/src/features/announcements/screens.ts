import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { AnnouncementFormScreen } from "./AnnouncementFormScreen";
import { AnnouncementScreen } from "./AnnouncementScreen";
import { HomeAnnouncements } from "./HomeAnnouncements";
import { NoticeboardScreen } from "./NoticeboardScreen";

export const screens: FeatureScreens = {
  homeNews: [HomeAnnouncements],
  stack: {
    Noticeboard: { getComponent: () => NoticeboardScreen, options: () => ({ title: t("Noticeboard") }) },
    Announcement: { getComponent: () => AnnouncementScreen, options: () => ({ title: t("Notice") }) },
    AnnouncementForm: {
      getComponent: () => AnnouncementFormScreen,
      options: () => ({ title: t("Write a notice") }),
    },
  },
};
