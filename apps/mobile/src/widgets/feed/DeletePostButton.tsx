import { useNavigation } from "@react-navigation/native";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { actionToDelete } from "@watch/shared/rules/group-access";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { type Question, useConfirm } from "@/ui/confirm";
import { toast, toastError } from "@/ui/toast";
import { useGroupsAllowing } from "./use-groups-allowing";

type DeletePostButtonProps = {
  post: { authorId: UserId | null; groupIds: GroupId[] };
  /** Its message is for when the post goes from every group. */
  question: Question;
  busy: boolean;
  onDelete: () => Promise<unknown>;
};

/** For the screen of a report or an alarm notice, which it closes. Only its author and coordinators see it. */
export function DeletePostButton({ post, question, busy, onDelete }: DeletePostButtonProps): ReactNode {
  const { userId } = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const groups = useGroupsAllowing(post)(actionToDelete(post.authorId, userId));
  if (groups.length === 0) return null;
  const everywhere = post.authorId === userId || groups.length === post.groupIds.length;

  async function remove(): Promise<void> {
    const names = groups.map(({ name }) => name).join(", ");
    const message = everywhere
      ? question.message
      : t("It is taken out of {names}, and stays in the other groups that it was posted to.", { names });
    if (!(await confirm({ ...question, message, destructive: true }))) return;
    await onDelete();
    toast(everywhere ? t("It is deleted.") : t("It is out of your groups."));
    navigation.goBack();
  }

  return (
    <Button
      busy={busy}
      grow
      icon={Trash}
      kind="danger"
      label={t("Delete")}
      onPress={() => void remove().catch(toastError)}
    />
  );
}
