import { useChangeReport, useDeleteReport } from "@watch/client-core/features/reports/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Report } from "@watch/shared/contracts/reports";
import { actionToManage, categoryWords } from "@watch/shared/rules/reports";
import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Button } from "@/ui/Button";
import { dayWords } from "@/ui/message-rules";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { useCramped } from "@/ui/use-cramped";
import { ResolvedChip } from "@/widgets/feed/ReportRow";
import { useGroupNames } from "@/widgets/feed/use-group-names";
import { StreetMap } from "@/widgets/map/StreetMap";
import { useServerNow } from "@/widgets/use-server-now";
import { ComplaintLink } from "@/widgets/complaints/ComplaintLink";
import { PhotoGrid } from "@/widgets/uploads/PhotoGrid";
import { LinkedText } from "@/ui/LinkedText";
import { useGroupsAllowing } from "@/widgets/feed/use-groups-allowing";
import { t } from "@watch/shared/i18n/translate";
import { formatDate } from "@watch/shared/i18n/formats";
import { postedWords } from "@/widgets/feed/posted-words";
import { DeletePostButton } from "@/widgets/feed/DeletePostButton";
import { Chip } from "@/ui/Badge";
import { CorrectionSheet } from "./CorrectionSheet";
import { NameMarks } from "@/widgets/groups/NameMarks";

export function ReportDetails({ report }: { report: Report }): ReactNode {
  const { id, lat, lng, status, occurredAt, authorName } = report;
  const now = useServerNow();
  const groupNames = useGroupNames(report.groupIds);
  const label = categoryWords[report.category]();

  return (
    <Stack gap="lg" style={styles.details}>
      <Stack gap="xs">
        <Row wrap>
          <Text variant="heading">{label}</Text>
          <ResolvedChip status={status} />
          {report.editedAt && <Chip label={t("Edited")} />}
        </Row>
        <Text tone="muted" variant="message">
          {t("{day} at {time}", { day: dayWords(occurredAt, now), time: formatDate(occurredAt, "14:30") })}
        </Text>
      </Stack>
      <LinkedText>{report.description}</LinkedText>
      <Row gap="md">
        {!useCramped() && <Avatar name={authorName} photoUrl={report.authorPhotoUrl} />}
        <Stack gap="none" grow>
          <Row wrap>
            <Text tone="strong" variant="message" weight="semibold">
              {authorName}
            </Text>
            <NameMarks userId={report.authorId} within={report.groupIds} />
          </Row>
          <Text tone="muted" variant="caption">
            {postedWords(report.createdAt, now, groupNames)}
          </Text>
        </Stack>
      </Row>
      <PhotoGrid urls={report.photoUrls} />
      {report.place ? <Text selectable>{t("Where: {place}", { place: report.place })}</Text> : null}
      <StreetMap
        height={220}
        label={t("Map of where it happened")}
        pins={[{ id, lat, lng, label, kind: "report", muted: status === "resolved" }]}
      />
      <ReportActions report={report} />
      <Text variant="subheading">{t("Comments")}</Text>
    </Stack>
  );
}

function ReportActions({ report }: { report: Report }): ReactNode {
  const { userId } = useAccount();
  const change = useChangeReport();
  const removal = useDeleteReport(report);
  const [editing, setEditing] = useState(false);
  const mayManage = useGroupsAllowing(report)(actionToManage(report, userId)).length > 0;
  const isMine = report.authorId === userId;
  if (!mayManage && !isMine) return <ComplaintLink postId={report.id} postType="report" />;

  const params = { id: report.id };
  const isOpen = report.status === "open";

  return (
    <Row wrap>
      {mayManage && (
        <Button
          busy={change.isPending}
          grow
          icon={isOpen ? Check : RotateCcw}
          kind="outline"
          label={isOpen ? t("Mark as resolved") : t("Reopen")}
          onPress={() =>
            change.mutate({ params, body: { status: isOpen ? "resolved" : "open" } }, { onError: toastError })
          }
        />
      )}
      {mayManage && isMine && (
        <Button grow icon={Pencil} kind="outline" label={t("Edit")} onPress={() => setEditing(true)} />
      )}
      <DeletePostButton
        busy={removal.isPending}
        onDelete={() => removal.mutateAsync({ params })}
        post={report}
        question={{
          title: t("Delete this report?"),
          message: t("It is deleted for everyone, with its photos and comments. This cannot be undone."),
          confirmLabel: t("Delete report"),
        }}
      />
      {editing && <CorrectionSheet onClose={() => setEditing(false)} report={report} />}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { padding: space.lg, paddingBottom: 0 } });
