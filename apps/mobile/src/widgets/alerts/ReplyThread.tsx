import { useDraft } from "@watch/client-core/platform/write-queue/drafts";
import { useAlertReplies, useReplyToAlert } from "@watch/client-core/features/alerts/queries";
import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/scales";
import { Link } from "@/ui/Button";
import { Composer } from "@/ui/Composer";
import { MessageRow } from "@/ui/MessageRow";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { useSendOnce } from "../use-send-once";
import { NameMarks } from "../groups/NameMarks";

/** An alert's replies, oldest first, and the field for another. It reaches the edges of a `Screen`. */
export function ReplyThread({ alert }: { alert: Pick<Alert, "id" | "status" | "groupIds"> }): ReactNode {
  const thread = useAlertReplies(alert.id);
  const reply = useReplyToAlert();
  const draft = useDraft(alert.id);
  const send = useSendOnce("reply", (body) => reply.mutateAsync({ params: { id: alert.id }, body }));
  const active = alert.status === "active";

  return (
    <Stack gap="sm" style={styles.thread}>
      <Stack padded>
        <Text variant="subheading">{t("Replies")}</Text>
        {thread.hasNextPage && (
          <Link label={t("Show earlier replies")} onPress={() => void thread.fetchNextPage()} />
        )}
      </Stack>
      <Loaded query={thread}>
        {({ pages }) => {
          const replies = pages.flatMap(({ items }) => items).reverse();
          return replies.length === 0 ? (
            <Stack padded>
              <Text tone="muted" variant="message">
                {active
                  ? t("None yet. Everyone who was alerted can read what you write.")
                  : t("Nobody replied.")}
              </Text>
            </Stack>
          ) : (
            <View aria-label={t("Replies")} role="log">
              {replies.map((said, index) => (
                <MessageRow
                  key={said.id}
                  {...said}
                  marks={<NameMarks userId={said.authorId} within={alert.groupIds} />}
                  previous={replies[index - 1]}
                />
              ))}
            </View>
          );
        }}
      </Loaded>
      {reply.isPending && (
        <Stack padded>
          <Text tone="muted" variant="secondary">
            {t("Sending “{text}”…", { text: reply.variables.body.text })}
          </Text>
        </Stack>
      )}
      {active && (
        <Composer
          kept={draft}
          large
          label={t("Short reply")}
          maxLength={sizes.alertReply}
          onSend={send}
          sendLabel={t("Send reply")}
        />
      )}
    </Stack>
  );
}

/** The reply that was being written when the alert ended. */
export function UnsentReply({ alert }: { alert: Pick<Alert, "id" | "status"> }): ReactNode {
  const [draft] = useDraft(alert.id);
  if (alert.status === "active" || draft.trim() === "") return null;
  return <Callout message={draft} title={t("The alert ended before you sent this reply")} />;
}

const styles = StyleSheet.create({ thread: { marginHorizontal: -space.lg } });
