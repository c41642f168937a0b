import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { reportWrite } from "@watch/client-core/features/reports/writes";
import { useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { UnsentReportRow } from "@/widgets/feed/UnsentReportRow";

/** Someone who has lost their last group has no feed, and must still find what they wrote. */
export function UnsentReports(): ReactNode {
  const unsentReports = useQueuedWrites(reportWrite);
  const hasFeed = Boolean(useMyGroups().data?.items.length);
  if (hasFeed || unsentReports.length === 0) return null;
  return (
    <RowCard label={t("Unsent reports")}>
      {unsentReports.map((unsent) => (
        <UnsentReportRow key={unsent.id} unsent={unsent} />
      ))}
    </RowCard>
  );
}
