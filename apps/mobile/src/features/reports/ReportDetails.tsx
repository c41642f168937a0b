import { useNavigation } from "@react-navigation/native";
import { useDeleteReport, useSetReportStatus } from "@watch/client-core/features/reports/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Report } from "@watch/shared/contracts/reports";
import { ageWords } from "@watch/shared/rules/age-words";
import { actionToManage, categoryWords } from "@watch/shared/rules/reports";
import { format } from "date-fns/format";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { dayWords } from "@/ui/message-rules";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { useCramped } from "@/ui/use-cramped";
import { ResolvedChip } from "@/widgets/feed/ReportRow";
import { useGroupNames } from "@/widgets/feed/use-group-names";
import { StreetMap } from "@/widgets/map/StreetMap";
import { useServerNow } from "@/widgets/use-server-now";
import { ComplaintLink } from "@/widgets/complaints/ComplaintLink";
import { PhotoGrid } from "@/widgets/uploads/PhotoGrid";
import { useGroupsAllowing } from "./use-groups-allowing";
import { LinkedText } from "@/ui/LinkedText";

export function ReportDetails({ report }: { report: Report }): ReactNode {
  const { id, lat, lng, status, occurredAt, authorName } = report;
  const now = useServerNow();
  const groupNames = useGroupNames(report.groupIds);
  const label = categoryWords[report.category];

  return (
    <Stack gap="lg" style={styles.details}>
      <Stack gap="xs">
        <Row wrap>
          <Text variant="heading">{label}</Text>
          <ResolvedChip status={status} />
        </Row>
        <Text tone="muted" variant="message">
          {dayWords(occurredAt, now)} at {format(occurredAt, "HH:mm")}
        </Text>
      </Stack>
      <LinkedText>{report.description}</LinkedText>
      <Row gap="md">
        {!useCramped() && <Avatar name={authorName} photoUrl={report.authorPhotoUrl} />}
        <Stack gap="none" grow>
          <Text tone="strong" variant="message" weight="semibold">
            {authorName}
          </Text>
          <Text tone="muted" variant="caption">
            Posted {ageWords(report.createdAt, now)}
            {groupNames && ` to ${groupNames}`}
          </Text>
        </Stack>
      </Row>
      <PhotoGrid urls={report.photoUrls} />
      <StreetMap
        height={220}
        label="Map of where it happened"
        pins={[{ id, lat, lng, label, kind: "report", muted: status === "resolved" }]}
      />
      <ReportActions report={report} />
      <Text variant="subheading">Comments</Text>
    </Stack>
  );
}

function ReportActions({ report }: { report: Report }): ReactNode {
  const { userId } = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const change = useSetReportStatus();
  const removal = useDeleteReport(report);
  const groups = useGroupsAllowing(report)(actionToManage(report, userId));
  if (groups.length === 0)
    return report.authorId !== userId && <ComplaintLink postId={report.id} postType="report" />;

  const params = { id: report.id };
  const isOpen = report.status === "open";
  const everywhere = report.authorId === userId || groups.length === report.groupIds.length;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: "Delete this report?",
      message: everywhere
        ? "It is deleted for everyone, with its photos and comments. This cannot be undone."
        : `It is taken out of ${groups.map(({ name }) => name).join(", ")}, and stays in the other groups that it was posted to.`,
      confirmLabel: "Delete report",
      destructive: true,
    });
    if (!sure) return;
    await removal.mutateAsync({ params });
    toast(everywhere ? "The report is deleted." : "The report is out of your groups.");
    navigation.goBack();
  }

  return (
    <Row wrap>
      <Button
        busy={change.isPending}
        grow
        icon={isOpen ? Check : RotateCcw}
        kind="outline"
        label={isOpen ? "Mark as resolved" : "Reopen"}
        onPress={() =>
          change.mutate({ params, body: { status: isOpen ? "resolved" : "open" } }, { onError: toastError })
        }
      />
      <Button
        busy={removal.isPending}
        grow
        icon={Trash}
        kind="danger"
        label="Delete"
        onPress={() => void remove().catch(toastError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ details: { padding: space.lg, paddingBottom: 0 } });
