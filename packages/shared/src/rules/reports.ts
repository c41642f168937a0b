import type { UserId } from "../contracts/ids";
import { millisecondsInHour } from "date-fns/constants";
import type { ReportCategory } from "../contracts/reports";
import type { GroupAction } from "./group-access";
import { t } from "../i18n/translate";

export const categoryWords: Record<ReportCategory, () => string> = {
  suspicious_activity: () => t("Suspicious activity"),
  theft: () => t("Theft"),
  burglary: () => t("Burglary"),
  vandalism: () => t("Vandalism"),
  natural_disaster: () => t("Natural disaster"),
  other: () => t("Other"),
};

/** What someone must be allowed to do, in one of a report's groups, to resolve it or delete a comment on it. */
export function actionToManage({ authorId }: { authorId: UserId | null }, userId: UserId): GroupAction {
  return authorId === userId ? "post" : "administer";
}

const EARLIEST_YEAR = 2000;
/** A report written offline is timed by the phone's clock, which may be ahead. */
const CLOCK_SLACK_MS = millisecondsInHour;

export function occurredAtFault(occurredAt: Date, now: Date): string | null {
  if (occurredAt.getTime() > now.getTime() + CLOCK_SLACK_MS)
    return t("Choose a time that has already passed.");
  return occurredAt.getUTCFullYear() < EARLIEST_YEAR ? t("That is too long ago. Check the year.") : null;
}
