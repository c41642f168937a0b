import { t } from "@watch/shared/i18n/translate";
import { formatDate } from "@watch/shared/i18n/formats";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/scales";
import { Avatar } from "./Avatar";
import { IconButton } from "./Button";
import { continuesRun, dayWords, type MessageMeta, startsDay } from "./message-rules";
import { Divider, Row, Stack } from "./Stack";
import { Text } from "./Text";
import { useCramped } from "./use-cramped";
import { LinkedText } from "./LinkedText";

const AVATAR = 36;

type MessageRowProps = MessageMeta & {
  authorName: string;
  /** Beside the name, to say who the author is. */
  marks: ReactNode;
  photoUrl?: string | null;
  text: string;
  /** The message above, which decides whether this one starts a day or continues a run. */
  previous?: MessageMeta;
  /** Under the text: "Sending…", or a failure with its retry. */
  status?: ReactNode;
  /** Adds a button for the message's actions. */
  onOptions?: () => void;
};

/** One message of a chat, a comment thread or an alert's replies. */
export function MessageRow(props: MessageRowProps): ReactNode {
  const { authorName, marks, photoUrl, text, createdAt, previous, status, onOptions } = props;
  const continued = continuesRun(props, previous);
  const cramped = useCramped();

  return (
    <View>
      {startsDay(props, previous) && <LabelledDivider label={dayWords(createdAt)} />}
      <View style={[styles.row, continued && styles.continued, continued && !cramped && styles.indented]}>
        {!continued && !cramped && <Avatar name={authorName} photoUrl={photoUrl} size={AVATAR} />}
        <View style={styles.words}>
          {!continued && (
            <Row style={styles.byline} wrap>
              <Text tone="strong" variant="message" weight="bold">
                {authorName}
              </Text>
              {marks}
              <Text style={styles.time} tone="muted" variant="caption">
                {formatDate(createdAt, "14:30")}
              </Text>
            </Row>
          )}
          <LinkedText variant="message">{text}</LinkedText>
          {status}
        </View>
        {onOptions && (
          <View style={styles.options}>
            <IconButton
              icon={Ellipsis}
              label={t("Options for the message from {name}", { name: authorName })}
              onPress={onOptions}
              tone="muted"
            />
          </View>
        )}
      </View>
    </View>
  );
}

/** A word between two hairlines: a day in a chat, or "or" between two choices. */
export function LabelledDivider({ label }: { label: string }): ReactNode {
  return (
    <Row gap="md" style={styles.divider}>
      <Stack grow>
        <Divider />
      </Stack>
      <Text centred tone="muted" variant="caption" weight="medium">
        {label}
      </Text>
      <Stack grow>
        <Divider />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, paddingVertical: space.sm, paddingHorizontal: space.lg },
  continued: { paddingVertical: 2 },
  indented: { paddingLeft: space.lg + AVATAR + 10 },
  words: { flex: 1, justifyContent: "center" },
  byline: { rowGap: 2 },
  time: { flexShrink: 0 },
  options: { marginVertical: -6, marginRight: -space.md },
  divider: { marginVertical: space.md, marginHorizontal: space.lg },
});
