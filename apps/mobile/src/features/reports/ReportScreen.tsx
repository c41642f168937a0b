import {
  useAddComment,
  useComments,
  useDeleteComment,
  useReport,
} from "@watch/client-core/features/reports/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Report, ReportComment } from "@watch/shared/contracts/reports";
import { sizes } from "@watch/shared/limits";
import { actionToManage } from "@watch/shared/rules/reports";
import { type ReactNode, useState } from "react";
import type { SeenMark } from "@watch/shared/contracts/unread";
import { Composer } from "@/ui/Composer";
import { MessageRow } from "@/ui/MessageRow";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Loaded } from "@/ui/States";
import { toast, toastError } from "@/ui/toast";
import type { ScreenProps } from "@/navigation/routes";
import { useSendOnce } from "@/widgets/use-send-once";
import { usePostSeen, useRowsSeen } from "@/widgets/use-seen";
import { MessageSheet } from "@/widgets/complaints/MessageSheet";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { space } from "@/theme/scales";
import { pauseWords } from "@/widgets/groups/pause-words";
import { useServerNow } from "@/widgets/use-server-now";
import { ReportDetails } from "./ReportDetails";
import { useGroupsAllowing } from "@/widgets/feed/use-groups-allowing";
import { useDraft } from "@watch/client-core/platform/write-queue/drafts";
import { t } from "@watch/shared/i18n/translate";
import { NameMarks } from "@/widgets/groups/NameMarks";

export function ReportScreen({ route }: ScreenProps<"Report">): ReactNode {
  return (
    <Loaded query={useReport(route.params.reportId)}>
      {(report) => <ReportThread key={report.id} report={report} />}
    </Loaded>
  );
}

function lastComment(comments: ReportComment[]): SeenMark[] {
  return comments.slice(-1).map(({ reportId, position }) => ({ subjectId: reportId, position }));
}

function ReportThread({ report }: { report: Report }): ReactNode {
  const account = useAccount();
  const comments = useComments(report.id);
  const addition = useAddComment();
  const removal = useDeleteComment();
  const groupsAllowing = useGroupsAllowing(report);
  const [chosen, setChosen] = useState<ReportComment>();
  const draft = useDraft(report.id);
  const [sentId, setSentId] = useState<string>();
  usePostSeen("report", report.id);
  const onShown = useRowsSeen(lastComment);

  const now = useServerNow();
  const pauses = groupsAllowing("post").map((group) => pauseWords(group, now));
  const mayComment = pauses.some((pause) => !pause);

  const comment = useSendOnce("comment", async (body) => {
    await addition.mutateAsync({ params: { id: report.id }, body });
    setSentId(body.id);
    // The end of a long thread may not be loaded yet.
    toast(t("Your comment is posted."));
  });

  const mayDelete = (item: ReportComment): boolean =>
    groupsAllowing(actionToManage(item, account.userId)).some(
      ({ id }) => item.authorId === account.userId || item.groupIds.includes(id),
    );

  return (
    <FixedScreen
      footer={
        mayComment ? (
          <Composer
            kept={draft}
            label={t("Comment", {}, "noun")}
            maxLength={sizes.comment}
            onSend={comment}
            sendLabel={t("Send comment")}
          />
        ) : (
          pauses[0] && (
            <Stack padded style={{ paddingVertical: space.sm }}>
              <Callout message={pauses[0]} />
            </Stack>
          )
        )
      }
    >
      <PagedList
        empty={{
          title: t("No comments"),
          hint: mayComment
            ? t("Did you see or hear anything? Write it below.")
            : t("You cannot add one now."),
        }}
        header={<ReportDetails report={report} />}
        keyOf={({ id }: ReportComment) => id}
        onShown={onShown}
        query={comments}
        reveal={sentId}
        renderItem={(item, previous) => (
          <MessageRow
            {...item}
            marks={<NameMarks userId={item.authorId} within={report.groupIds} />}
            onOptions={
              mayDelete(item) || item.authorId !== account.userId ? () => setChosen(item) : undefined
            }
            photoUrl={item.authorPhotoUrl}
            previous={previous}
          />
        )}
      />
      <MessageSheet
        mayDelete={mayDelete}
        message={chosen}
        onClose={() => setChosen(undefined)}
        onDelete={({ id }) =>
          removal.mutate({ params: { id: report.id, commentId: id } }, { onError: toastError })
        }
        postType="comment"
      />
    </FixedScreen>
  );
}
