import { errorMessage } from "@watch/client-core/platform/http/errors";
import { t } from "@watch/shared/i18n/translate";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type Dispatch, type ReactNode, type SetStateAction, useState } from "react";
import { Platform, StyleSheet, type TextInputKeyPressEvent, View } from "react-native";
import { deviceKind } from "@/device/device-kind";
import { radius, space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Callout } from "./Callout";
import { ThemedInput } from "./TextField";
import { Touchable } from "./Touchable";

const IME_KEY_CODE = 229;

type ComposerProps = {
  /** Shows as the placeholder: "Message", "Comment". */
  label: string;
  sendLabel?: string;
  maxLength: number;
  /** If this throws, the text comes back into the field with the reason. */
  onSend: (text: string) => unknown;
  /** For a draft that must outlive the field. */
  kept?: [string, Dispatch<SetStateAction<string>>];
  /** For the emergency flow. */
  large?: boolean;
};

// A browser's text area does not grow by itself unless told to.
const growsOnWeb: object = Platform.OS === "web" ? { fieldSizing: "content" } : {};

/** The footer of a `FixedScreen` with messages in it. */
export function Composer({
  label,
  sendLabel = t("Send"),
  maxLength,
  onSend,
  kept,
  large,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const own = useState("");
  const [draft, setDraft] = kept ?? own;
  const [failure, setFailure] = useState<string>();
  const text = draft.trim();
  const excess = text.length - maxLength;
  const ready = text !== "" && excess <= 0;
  const problem =
    excess > 0
      ? t(
          "This is too long. Take out {excess, plural, one {# character} other {# characters}}, or send it in parts.",
          { excess },
        )
      : failure;

  async function send(): Promise<void> {
    setDraft("");
    setFailure(undefined);
    try {
      await onSend(text);
    } catch (error) {
      setDraft((since) => `${text} ${since}`.trim());
      setFailure(errorMessage(error));
    }
  }

  /** Shift and Enter start a new line. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    // Safari ends a composition before the Enter that confirms it, which only its key code gives away.
    if (key !== "Enter" || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    if (ready) void send();
  }

  return (
    <View style={styles.composer}>
      {problem ? <Callout kind="danger" message={problem} /> : null}
      <View style={styles.inputRow}>
        <ThemedInput
          aria-label={label}
          multiline
          onChangeText={setDraft}
          onKeyPress={deviceKind.system === "computer" ? sendOnEnter : undefined}
          placeholder={label}
          style={[styles.capsule, large && styles.largeCapsule, growsOnWeb]}
          value={draft}
        />
        <Touchable
          aria-label={sendLabel}
          disabled={!ready}
          onPress={() => void send()}
          role="button"
          style={[styles.send, large && styles.largeSend, ready && styles.ready]}
        >
          <Icon glyph={ArrowUp} size={22} tone={ready ? "onFill" : "muted"} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  composer: {
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  capsule: {
    flex: 1,
    minHeight: target.normal,
    maxHeight: 160,
    paddingTop: 14,
    paddingBottom: 14,
    paddingHorizontal: space.lg,
    borderRadius: radius.capsule,
    backgroundColor: colours.tile,
  },
  send: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colours.tile,
  },
  largeCapsule: { minHeight: target.emergency, paddingTop: 22, paddingBottom: 22 },
  largeSend: { minHeight: target.emergency, minWidth: target.emergency },
  ready: { backgroundColor: colours.blueFill },
}));
