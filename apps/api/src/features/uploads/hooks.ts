import type { UserId } from "@watch/shared/contracts/ids";
import type { SQL, SQLWrapper } from "drizzle-orm";

export interface UploadHooks {
  seesAnnouncement(userId: UserId, announcementId: SQLWrapper): SQL;
}

declare module "#platform/runtime" {
  interface Hooks {
    uploads: UploadHooks;
  }
}
