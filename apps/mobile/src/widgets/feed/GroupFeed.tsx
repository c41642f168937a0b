import { useNavigation } from "@react-navigation/native";
import { useGroupFeed, useMarkFeedRead } from "@watch/client-core/features/feed/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId, FeedItemId } from "@watch/shared/contracts/ids";
import { mayDo } from "@watch/shared/rules/group-access";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { Stack } from "@/ui/Stack";
import { useBeingRead } from "../use-being-read";
import { FeedList } from "./FeedList";

/** Marks the feed as read up to its newest item while it is on screen. */
function useReadMark(groupId: GroupId, newestId: FeedItemId | undefined, fetchedAt: number): void {
  const { mutate: markRead } = useMarkFeedRead();
  const beingRead = useBeingRead();
  // A new `fetchedAt` sends the read position again, in case it was lost while offline.
  useEffect(() => {
    if (beingRead && newestId && fetchedAt >= 0)
      markRead({ params: { id: groupId }, body: { upToId: newestId } });
  }, [beingRead, groupId, newestId, fetchedAt, markRead]);
}

/** A group's Feed section. It scrolls by itself. */
export function GroupFeed({ groupId }: { groupId: GroupId }): ReactNode {
  const navigation = useNavigation();
  const feed = useGroupFeed(groupId);
  const group = useMyGroups().data?.items.find(({ id }) => id === groupId);
  const mayPost = group !== undefined && mayDo(group, "post");
  const newestId = feed.data?.pages[0]?.items[0]?.id;
  useReadMark(groupId, newestId, feed.dataUpdatedAt);

  // An empty feed has a button of its own.
  const header =
    mayPost && newestId !== undefined ? (
      <Stack padded style={styles.action}>
        <Button
          icon={FilePenLine}
          kind="grey"
          label="New report"
          onPress={() => navigation.navigate("NewReport", { groupId })}
        />
      </Stack>
    ) : undefined;
  return <FeedList groupId={groupId} header={header} mayPost={mayPost} query={feed} />;
}

const styles = StyleSheet.create({ action: { paddingVertical: space.sm } });
