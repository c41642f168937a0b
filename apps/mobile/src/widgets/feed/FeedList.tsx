import { useNavigation } from "@react-navigation/native";
import type { FeedQuery } from "@watch/client-core/features/feed/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { reportWrite, type UnsentReport } from "@watch/client-core/features/reports/writes";
import { useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import type { FeedItem } from "@watch/shared/contracts/feed";
import type { GroupId } from "@watch/shared/contracts/ids";
import { ageWords } from "@watch/shared/rules/age-words";
import Newspaper from "lucide-react-native/icons/newspaper";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { useUnread } from "@watch/client-core/features/unread/queries";
import { t } from "@watch/shared/i18n/translate";
import { isNew } from "@watch/shared/rules/unread";
import { PagedList } from "@/ui/PagedList";
import { AlertRow } from "../alerts/AlertRow";
import { namesOfGroups } from "../groups/words";
import { useServerNow } from "../use-server-now";
import { AlarmRow } from "./AlarmRow";
import { ReportRow } from "./ReportRow";
import { UnsentReportRow } from "./UnsentReportRow";
import { markOfPost, useRowsSeen } from "../use-seen";

type FeedRow = FeedItem | { type: "unsent"; id: string; unsent: UnsentReport };

type FeedListProps = { query: FeedQuery; groupId?: GroupId; mayPost: boolean; header?: ReactElement };

/** A feed, under the reports that are still on this phone. Without a `groupId` it is Home's. */
export function FeedList({ query, groupId, mayPost, header }: FeedListProps): ReactNode {
  const navigation = useNavigation();
  const now = useServerNow();
  const unsentReports = useQueuedWrites(reportWrite);
  const groups = useMyGroups().data?.items ?? [];
  const withGroups = groupId === undefined && groups.length > 1;
  const unread = useUnread();
  // Home is only a glance, so its rows stay new until they are opened.
  const marksOf = useCallback(
    (rows: FeedRow[]) =>
      groupId ? rows.filter(({ id }) => isNew(unread, id)).map((row) => markOfPost(unread, row)) : [],
    [groupId, unread],
  );
  const onShown = useRowsSeen(marksOf);

  const arrange = useCallback(
    (items: FeedItem[]): FeedRow[] => {
      const posted = new Set(items.map(({ id }) => id));
      const waiting = unsentReports
        .filter(({ payload }) => !posted.has(payload.id) && (!groupId || payload.groupIds.includes(groupId)))
        .map((unsent) => ({ type: "unsent" as const, id: unsent.id, unsent }));
      return [...waiting.reverse(), ...items];
    },
    [unsentReports, groupId],
  );

  function renderRow(row: FeedRow): ReactElement {
    // Lists reuse their rows, and an open sheet must not pass to another report.
    if (row.type === "unsent") return <UnsentReportRow key={row.id} unsent={row.unsent} />;
    if (row.type === "alert") return <AlertRow alert={row} />;
    const groupNames = withGroups ? namesOfGroups(groups, row.groupIds) : "";
    if (row.type === "alarm")
      return <AlarmRow groupNames={groupNames} isNew={isNew(unread, row.id)} notice={row} now={now} />;
    return (
      <ReportRow
        age={ageWords(row.createdAt, now)}
        groupNames={groupNames}
        isNew={isNew(unread, row.id)}
        report={row}
      />
    );
  }

  return (
    <PagedList
      arrange={arrange}
      empty={{
        icon: Newspaper,
        title: t("Nothing has been reported"),
        hint: t("Reports, alerts and alarm notices from your neighbours appear here."),
        action: mayPost
          ? { label: t("Write a report"), onPress: () => navigation.navigate("NewReport", { groupId }) }
          : undefined,
      }}
      getItemType={({ type }) => type}
      header={header}
      keyOf={({ id }) => id}
      onShown={onShown}
      query={query}
      renderItem={renderRow}
    />
  );
}
