import { useNavigation } from "@react-navigation/native";
import type { Report } from "@watch/shared/contracts/reports";
import { categoryWords } from "@watch/shared/rules/reports";
import Check from "lucide-react-native/icons/check";
import Picture from "lucide-react-native/icons/image";
import MessageSquare from "lucide-react-native/icons/message-square";
import { memo, type ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip, NewChip } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { categoryIcons } from "./category-icons";
import { t } from "@watch/shared/i18n/translate";
import { formatDate } from "@watch/shared/i18n/formats";
import { differenceInHours } from "date-fns/differenceInHours";
import { NameMarks } from "../groups/NameMarks";

export function PhotoCountChip({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <Chip icon={Picture} label={t("{count, plural, one {# photo} other {# photos}}", { count })} />
    )
  );
}

export function ResolvedChip({ status }: Pick<Report, "status">): ReactNode {
  return status === "resolved" && <Chip icon={Check} kind="green" label={t("Resolved")} />;
}

type ReportRowProps = { report: Report; age: string; groupNames: string; isNew: boolean };

export const ReportRow = memo(function ReportRow({
  report,
  age,
  groupNames,
  isNew,
}: ReportRowProps): ReactNode {
  const navigation = useNavigation();
  const title = categoryWords[report.category]();
  return (
    <ListRow
      detail={age}
      leading={<Avatar icon={categoryIcons[report.category]} name={title} />}
      onPress={() => navigation.navigate("Report", { reportId: report.id })}
      title={title}
    >
      <Text numberOfLines={2} variant="secondary">
        {report.description}
      </Text>
      {differenceInHours(report.createdAt, report.occurredAt) >= 24 && (
        <Text variant="caption">
          {t("Happened on {day}", { day: formatDate(report.occurredAt, "6 Jan 2027") })}
        </Text>
      )}
      <Text numberOfLines={1} tone="muted" variant="caption">
        {[report.authorName, groupNames, report.place].filter(Boolean).join(" · ")}
      </Text>
      <Row wrap>
        <NameMarks userId={report.authorId} within={report.groupIds} />
        {isNew && <NewChip />}
        <ResolvedChip status={report.status} />
        {report.editedAt && <Chip label={t("Edited")} />}
        <PhotoCountChip count={report.photoUrls.length} />
        {report.commentCount ? (
          <Chip
            icon={MessageSquare}
            label={t("{count, plural, one {# comment} other {# comments}}", { count: report.commentCount })}
          />
        ) : null}
      </Row>
    </ListRow>
  );
});
