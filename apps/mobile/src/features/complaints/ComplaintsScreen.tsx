import { useComplaints, useSettleComplaint } from "@watch/client-core/features/complaints/queries";
import type { Complaint, PostType } from "@watch/shared/contracts/complaints";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import Pause from "lucide-react-native/icons/pause";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { ListRow } from "@/ui/ListRow";
import { dayWords } from "@/ui/message-rules";
import { PagedList } from "@/ui/PagedList";
import { FixedScreen } from "@/ui/Screen";
import { Sheet, type SheetAction } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { PauseSheet } from "@/widgets/groups/PauseSheet";
import { t } from "@watch/shared/i18n/translate";

const titles: Record<PostType, (name: string) => string> = {
  message: (name) => t("Message from {name}", { name }),
  comment: (name) => t("Comment by {name}", { name }),
  report: (name) => t("Report by {name}", { name }),
  alert: (name) => t("Alert from {name}", { name }),
  alarm: (name) => t("Alarm notice by {name}", { name }),
  event: (name) => t("Event by {name}", { name }),
};

const titleOf = ({ postType, authorName }: Complaint): string => titles[postType](authorName);
const textOf = ({ text }: Complaint): string =>
  text ?? t("You cannot read this post, but you can act on it.");

export function ComplaintsScreen({ navigation, route }: ScreenProps<"Complaints">): ReactNode {
  const { groupId } = route.params;
  const settlement = useSettleComplaint();
  const [chosen, setChosen] = useState<Complaint>();
  const [toPause, setToPause] = useState<NamedPerson>();

  function actionsFor({ id, authorId, authorName, isPrivate, postType }: Complaint): SheetAction[] {
    const settle = (deletePost: boolean, done: string) => (): void =>
      settlement.mutate(
        { params: { id: groupId, complaintId: id }, body: { deletePost } },
        { onSuccess: () => toast(done), onError: toastError },
      );
    const offers: (SheetAction | false)[] = [
      authorId !== null && {
        label: t("Pause their posting"),
        icon: Pause,
        onPress: () => setToPause({ userId: authorId, displayName: authorName }),
      },
      {
        label: t("Close the complaint"),
        hint: t("Nothing is deleted"),
        icon: Check,
        onPress: settle(false, t("The complaint is closed.")),
      },
      {
        label: t("Open the member list"),
        hint: t("To remove them from the group"),
        icon: Users,
        onPress: () => navigation.navigate("Roster", { groupId, list: "members" }),
      },
      !isPrivate &&
        postType !== "alert" && {
          label: t("Delete from the group"),
          icon: Trash,
          destructive: true,
          onPress: settle(true, t("The post is out of the group.")),
        },
    ];
    return offers.filter((offer) => offer !== false);
  }

  return (
    <FixedScreen>
      <PagedList
        empty={{
          icon: Flag,
          title: t("No complaints"),
          hint: t("When a member reports a post to the coordinators, it shows here."),
        }}
        keyOf={({ id }: Complaint) => id}
        query={useComplaints(groupId)}
        renderItem={(complaint) => (
          <ListRow
            chevron
            detail={dayWords(complaint.createdAt)}
            icon={Flag}
            onPress={() => setChosen(complaint)}
            subtitle={textOf(complaint)}
            subtitleLines={2}
            title={titleOf(complaint)}
          />
        )}
      />
      {chosen && (
        <Sheet
          actions={actionsFor(chosen)}
          onClose={() => setChosen(undefined)}
          subtitle={t("{count, plural, one {# member has complained} other {# members have complained}}", {
            count: chosen.count,
          })}
          title={titleOf(chosen)}
        >
          <Text selectable variant="message">
            {textOf(chosen)}
          </Text>
          {chosen.isPrivate && (
            <Text tone="muted" variant="secondary">
              {t("It was sent privately, so you cannot delete it.")}
            </Text>
          )}
        </Sheet>
      )}
      {toPause && <PauseSheet groupId={groupId} onClose={() => setToPause(undefined)} person={toPause} />}
    </FixedScreen>
  );
}
