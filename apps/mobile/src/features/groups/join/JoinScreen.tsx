import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useGroupPreview } from "@watch/client-core/features/groups/queries";
import {
  JOIN_CODE_LENGTH,
  joinCodeFault,
  readJoinCode,
  spacedJoinCode,
} from "@watch/shared/contracts/join-code";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { LabelledDivider } from "@/ui/MessageRow";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import type { ScreenProps } from "@/navigation/routes";
import { JoinPreview } from "./JoinPreview";

/** The code lives in the route, so a link and a typed code take the same path, and a reload loses neither. */
export function JoinScreen({ navigation, route }: ScreenProps<"Join">): ReactNode {
  const code = readJoinCode(route.params?.code ?? "");
  const preview = useGroupPreview(code);

  if (preview.data) {
    return (
      <JoinPreview
        code={code}
        key={code}
        onCancel={() => navigation.setParams({ code: undefined })}
        preview={preview.data}
      />
    );
  }
  return (
    <CodeEntry
      busy={preview.isFetching}
      code={code}
      failure={preview.error ? errorMessage(preview.error) : undefined}
      key={code}
      onCode={(entered) =>
        entered === code ? void preview.refetch() : navigation.setParams({ code: entered })
      }
      onCreate={() => navigation.replace("CreateGroup")}
    />
  );
}

type CodeEntryProps = {
  /** The code that was last looked up, which `failure` is about. */
  code: string;
  failure: string | undefined;
  busy: boolean;
  onCode: (code: string) => void;
  onCreate: () => void;
};

function CodeEntry({ code, failure, busy, onCode, onCreate }: CodeEntryProps): ReactNode {
  const [typed, setTyped] = useState(code && spacedJoinCode(code));
  const [fault, setFault] = useState<string>();
  const entered = readJoinCode(typed);

  function type(text: string): void {
    // A pasted link would not fit the field, so only its code is kept.
    const inLink = text.includes("/") && !joinCodeFault(readJoinCode(text));
    setTyped(inLink ? spacedJoinCode(readJoinCode(text)) : text);
    setFault(undefined);
  }

  function submit(): void {
    const found = joinCodeFault(entered);
    setFault(found);
    if (!found) onCode(entered);
  }

  return (
    <Screen margin="form">
      <Stack gap="sm">
        <Text centred variant="title">
          {t("Enter your code")}
        </Text>
        <Text centred tone="muted">
          {t("It is on your invitation. You can also paste a link.")}
        </Text>
      </Stack>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={code === ""}
        code={entered.length <= JOIN_CODE_LENGTH}
        enterKeyHint="go"
        error={fault ?? (entered === code ? failure : undefined)}
        label={t("Code or link")}
        onChangeText={type}
        onSubmitEditing={submit}
        value={typed}
      />
      <Button busy={busy} label={t("Find the group")} onPress={submit} />
      <LabelledDivider label={t("or")} />
      <Button kind="outline" label={t("Create a group")} onPress={onCreate} />
    </Screen>
  );
}
