import type { FeatureScreens } from "@/navigation/routes";
import { AnnouncementFormScreen } from "./AnnouncementFormScreen";
import { AnnouncementScreen } from "./AnnouncementScreen";
import { HomeAnnouncements } from "./HomeAnnouncements";
import { NoticeboardScreen } from "./NoticeboardScreen";

export const screens: FeatureScreens = {
  homeNews: [HomeAnnouncements],
  stack: {
    Noticeboard: { getComponent: () => NoticeboardScreen, options: { title: "Noticeboard" } },
    Announcement: { getComponent: () => AnnouncementScreen, options: { title: "Notice" } },
    AnnouncementForm: { getComponent: () => AnnouncementFormScreen, options: { title: "Write a notice" } },
  },
};
