import { messageWrite, type OutgoingMessage } from "@watch/client-core/features/chat/writes";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { discardWrite, resendWrite } from "@watch/client-core/platform/write-queue/queue";
import type { QueuedWrite } from "@watch/client-core/platform/write-queue/write-kind";
import type { ReactNode } from "react";
import { Link } from "@/ui/Button";
import type { MessageMeta } from "@/ui/message-rules";
import { MessageRow } from "@/ui/MessageRow";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { t } from "@watch/shared/i18n/translate";
import { useDelayReason } from "@watch/client-core/platform/write-queue/delays";
import { NameMarks } from "../groups/NameMarks";

type UnsentMessageProps = { write: QueuedWrite<OutgoingMessage>; previous: MessageMeta | undefined };

export function UnsentMessage({ write, previous }: UnsentMessageProps): ReactNode {
  const account = useAccount();
  const me = useMe().data;
  const reason = useDelayReason(write.payload.conversationId);
  const status = write.error ? (
    <Stack gap="none">
      <Text tone="danger" variant="secondary">
        {t("Not sent. {reason}", { reason: write.error })}
      </Text>
      <Row gap="lg">
        <Link
          label={t("Try again")}
          onPress={() => void resendWrite(account, write, write.payload).catch(toastError)}
        />
        <Link
          label={t("Discard")}
          onPress={() => void discardWrite(account, messageWrite, write).catch(toastError)}
          tone="danger"
        />
      </Row>
    </Stack>
  ) : (
    <Text tone="muted" variant="caption">
      {reason ? t("Pending. {reason}", { reason }) : t("Pending")}
    </Text>
  );

  return (
    <MessageRow
      authorId={account.userId}
      authorName={me?.displayName ?? t("You")}
      createdAt={write.queuedAt}
      marks={<NameMarks userId={account.userId} within={[write.payload.conversationId]} />}
      photoUrl={me?.photoUrl}
      previous={previous}
      status={status}
      text={write.payload.text}
    />
  );
}
