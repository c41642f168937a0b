import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useGroupFeed, useMarkFeedRead } from "@watch/client-core/queries/feed";
import { useMyGroups } from "@watch/client-core/queries/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { watchAppState } from "../../device/app-state";
import { space } from "../../theme/scales";
import { Button } from "../../ui/Button";
import { Stack } from "../../ui/Stack";
import { FeedList } from "./FeedList";

/** Counts the feed as read down from its newest item, while it is in front of the person. */
function useReadMark(groupId: string, newestId: string | undefined, fetchedAt: number): void {
  const { mutate: markRead } = useMarkFeedRead();
  const [inFront, setInFront] = useState(true);
  const inView = useIsFocused() && inFront;
  useEffect(() => watchAppState(setInFront), []);
  // `fetchedAt` repeats a mark that was lost while offline.
  useEffect(() => {
    if (inView && newestId && fetchedAt >= 0)
      markRead({ params: { id: groupId }, body: { upToId: newestId } });
  }, [inView, groupId, newestId, fetchedAt, markRead]);
}

/** A group's Feed section. It scrolls by itself, with `header` above its rows. */
export function GroupFeed({ groupId, header }: { groupId: string; header?: ReactElement }): ReactNode {
  const navigation = useNavigation();
  const feed = useGroupFeed(groupId);
  const group = useMyGroups().data?.items.find(({ id }) => id === groupId);
  const mayPost = group !== undefined && mayDo(group, "post");
  const newestId = feed.data?.pages[0]?.items[0]?.id;
  useReadMark(groupId, newestId, feed.dataUpdatedAt);

  const top = (
    <>
      {header}
      {mayPost && newestId !== undefined && (
        <Stack padded style={styles.action}>
          <Button
            icon={FilePenLine}
            kind="grey"
            label="New report"
            onPress={() => navigation.navigate("NewReport", { groupId })}
          />
        </Stack>
      )}
    </>
  );
  return <FeedList groupId={groupId} header={top} mayPost={mayPost} query={feed} />;
}

const styles = StyleSheet.create({ action: { paddingVertical: space.sm } });
