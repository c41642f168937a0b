import { type ReactNode, useCallback, useContext, useEffect, useId, useState } from "react";
import { t } from "@watch/shared/i18n/translate";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardFrame } from "@/device/controls/keyboard";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "./Button";
import { UrgentContext, useLayers } from "./Overlay";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { TextField } from "./TextField";
import { useCramped } from "./use-cramped";

export type Question = {
  title: string;
  /** The consequence, in plain words. */
  message: string;
  /** Names the action: "Remove Anna", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Words that must be typed first, for what cannot be undone. */
  mustType?: string;
};

/** Asks in our own dialog, since `Alert.alert` does nothing in a browser: `if (await confirm({…}))`. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const id = useId();
  const layers = useLayers();
  const urgent = useContext(UrgentContext);

  useEffect(() => () => layers.remove(id), [layers, id]);

  return useCallback(
    (question) =>
      new Promise((resolve) => {
        const decide = (confirmed: boolean): void => {
          layers.remove(id);
          resolve(confirmed);
        };
        const content = <QuestionPanel onDecide={decide} question={question} />;
        layers.show({
          id,
          label: question.title,
          content,
          urgent,
          suspended: false,
          onDismiss: () => decide(false),
        });
      }),
    [layers, id, urgent],
  );
}

function QuestionPanel({
  question,
  onDecide,
}: {
  question: Question;
  onDecide: (yes: boolean) => void;
}): ReactNode {
  const { title, message, confirmLabel, cancelLabel = t("Cancel"), destructive, mustType } = question;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const cramped = useCramped();
  const [typed, setTyped] = useState("");
  const unlocked = mustType === undefined || typed.trim().toLowerCase() === mustType.trim().toLowerCase();

  return (
    <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardFrame bottomInset={0}>
        <ScrollView
          contentContainerStyle={[styles.centre, cramped && styles.tight]}
          keyboardShouldPersistTaps="handled"
        >
          <Stack gap="lg" style={styles.panel}>
            <Stack gap="sm">
              <Text variant="subheading">{title}</Text>
              <Text variant="message">{message}</Text>
            </Stack>
            {mustType !== undefined && (
              <TextField
                autoCorrect={false}
                label={t("Type “{mustType}” to confirm", { mustType })}
                onChangeText={setTyped}
                value={typed}
              />
            )}
            <Stack gap="sm">
              <Button
                disabled={!unlocked}
                kind={destructive ? "danger" : "blue"}
                label={confirmLabel}
                onPress={() => onDecide(true)}
              />
              <Button kind="grey" label={cancelLabel} onPress={() => onDecide(false)} />
            </Stack>
          </Stack>
        </ScrollView>
      </KeyboardFrame>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  tight: { padding: space.xs },
  panel: {
    width: "100%",
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colours.page,
  },
}));
