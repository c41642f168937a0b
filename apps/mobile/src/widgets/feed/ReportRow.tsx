import { useNavigation } from "@react-navigation/native";
import type { Report } from "@watch/shared/contracts/reports";
import { ageWords } from "@watch/shared/rules/age-words";
import { categoryWords } from "@watch/shared/rules/reports";
import Check from "lucide-react-native/icons/check";
import Picture from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { Avatar } from "../../ui/Avatar";
import { Chip } from "../../ui/Badge";
import { ListRow } from "../../ui/ListRow";
import { Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { countOf } from "../groups/words";
import { categoryIcons } from "./category-icons";
import { useGroupNames } from "./use-group-names";

export function PhotoCountChip({ count }: { count: number }): ReactNode {
  return count > 0 && <Chip icon={Picture} label={countOf(count, "photo")} />;
}

export function ResolvedChip({ status }: Pick<Report, "status">): ReactNode {
  return status === "resolved" && <Chip icon={Check} kind="green" label="Resolved" />;
}

/** `withGroups` names its groups, for Home. */
export function ReportRow({
  report,
  now,
  withGroups,
}: {
  report: Report;
  now: Date;
  withGroups: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const groupNames = useGroupNames(withGroups ? report.groupIds : []);
  const title = categoryWords[report.category];
  return (
    <ListRow
      detail={ageWords(report.createdAt, now)}
      leading={<Avatar icon={categoryIcons[report.category]} name={title} />}
      onPress={() => navigation.navigate("Report", { reportId: report.id })}
      title={title}
    >
      <Text numberOfLines={2} variant="secondary">
        {report.description}
      </Text>
      <Text numberOfLines={1} tone="muted" variant="caption">
        {[report.authorName, groupNames].filter(Boolean).join(" · ")}
      </Text>
      <Row wrap>
        <ResolvedChip status={report.status} />
        <PhotoCountChip count={report.photoUrls.length} />
      </Row>
    </ListRow>
  );
}
