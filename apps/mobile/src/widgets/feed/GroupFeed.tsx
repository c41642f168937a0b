import { useNavigation } from "@react-navigation/native";
import { useGroupFeed } from "@watch/client-core/features/feed/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { Stack } from "@/ui/Stack";
import { FeedList } from "./FeedList";

/** A group's Feed section. It scrolls by itself. */
export function GroupFeed({ groupId }: { groupId: GroupId }): ReactNode {
  const navigation = useNavigation();
  const feed = useGroupFeed(groupId);
  const group = useMyGroups().data?.items.find(({ id }) => id === groupId);
  const mayPost = group !== undefined && mayDo(group, "post");
  const newestId = feed.data?.pages[0]?.items[0]?.id;

  // An empty feed has a button of its own.
  const header =
    mayPost && newestId !== undefined ? (
      <Stack padded style={styles.action}>
        <Button
          icon={FilePenLine}
          kind="grey"
          label={t("New report")}
          onPress={() => navigation.navigate("NewReport", { groupId })}
        />
      </Stack>
    ) : undefined;
  return <FeedList groupId={groupId} header={header} mayPost={mayPost} query={feed} />;
}

const styles = StyleSheet.create({ action: { paddingVertical: space.sm } });
