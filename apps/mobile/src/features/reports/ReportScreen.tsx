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
import { MessageSheet } from "@/ui/MessageSheet";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Loaded } from "@/ui/States";
import { toast, toastError } from "@/ui/toast";
import type { ScreenProps } from "@/navigation/routes";
import { useSendOnce } from "@/widgets/use-send-once";
import { usePostSeen, useRowsSeen } from "@/widgets/use-seen";
import { ReportDetails } from "./ReportDetails";
import { useGroupsAllowing } from "./use-groups-allowing";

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
  usePostSeen("report", report.id);
  const onShown = useRowsSeen(lastComment);

  const mayComment = groupsAllowing("post").length > 0;

  const comment = useSendOnce("comment", async (body) => {
    await addition.mutateAsync({ params: { id: report.id }, body });
    // The end of the thread is usually below the edge of the screen.
    toast("Your comment is posted.");
  });

  const mayDelete = (item: ReportComment): boolean =>
    groupsAllowing(actionToManage(item, account.userId)).length > 0;

  return (
    <FixedScreen
      footer={
        mayComment && (
          <Composer label="Comment" maxLength={sizes.comment} onSend={comment} sendLabel="Send comment" />
        )
      }
    >
      <PagedList
        empty={{
          title: "No comments",
          hint: mayComment
            ? "Did you see or hear anything? Write it below."
            : "The group is archived, so none can be added.",
        }}
        header={<ReportDetails report={report} />}
        keyOf={({ id }: ReportComment) => id}
        onShown={onShown}
        query={comments}
        renderItem={(item, previous) => (
          <MessageRow
            {...item}
            onOptions={mayDelete(item) ? () => setChosen(item) : undefined}
            photoUrl={item.authorPhotoUrl}
            previous={previous}
          />
        )}
      />
      {chosen && (
        <MessageSheet
          message={chosen}
          onClose={() => setChosen(undefined)}
          onDelete={() =>
            removal.mutate({ params: { id: report.id, commentId: chosen.id } }, { onError: toastError })
          }
        />
      )}
    </FixedScreen>
  );
}
