import { errorMessage } from "@watch/client-core/platform/http/errors";
import { type ListPreviewInput, useListPreview } from "@watch/client-core/features/invitations/queries";
import type { ResidentList } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useRef, useState } from "react";
import { pickDocument } from "@/device/media/pick-document";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useLeaveGuard } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { toastError } from "@/ui/toast";
import type { ScreenProps } from "@/navigation/routes";
import { ForCoordinator } from "./ForCoordinator";
import { ListPreview } from "./ListPreview";
import { NoMailWarning } from "./ServerWarnings";

type Read = { source: string | null; reading: ListPreviewInput; list: ResidentList };
type Fault = { of: "file" | "text"; message: string };

export function ImportResidentsScreen({ route, navigation }: ScreenProps<"ImportResidents">): ReactNode {
  const { groupId } = route.params;
  const preview = useListPreview(groupId);
  const [text, setText] = useState("");
  const [read, setRead] = useState<Read>();
  const [fault, setFault] = useState<Fault>();
  const invited = useRef(false);
  useLeaveGuard(text !== "" || read !== undefined, () => invited.current);

  async function check(source: string | null, reading: ListPreviewInput): Promise<void> {
    setFault(undefined);
    setRead({ source, reading, list: await preview.mutateAsync(reading) });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    if (file.size <= sizes.residentListBytes) return check(file.name, { content: await file.read() });
    setFault({
      of: "file",
      message: t("That file is over 2 MB. Copy its cells and paste them below instead."),
    });
  }

  function showFault(of: Fault["of"]): (error: unknown) => void {
    return (error) => setFault({ of, message: errorMessage(error) });
  }

  const isReadingText = typeof preview.variables?.content === "string";
  const sourceStep = (
    <Screen
      footer={
        <Button
          busy={preview.isPending && isReadingText}
          disabled={text.trim() === ""}
          label={t("Check the list")}
          onPress={() => void check(null, { content: text }).catch(showFault("text"))}
        />
      }
    >
      <NoMailWarning />
      <Card>
        <Text variant="subheading">{t("Use the list that you already have")}</Text>
        <Text tone="muted" variant="secondary">
          {t(
            "A spreadsheet (.xlsx, .xls, .ods or CSV) or contacts (.vcf), with up to 2,000 people. There is no need to tidy it first, and nothing is sent until you have checked it.",
          )}
        </Text>
        <Button
          busy={preview.isPending && !isReadingText}
          icon={FileSpreadsheet}
          label={t("Choose a file")}
          onPress={() => void chooseFile().catch(showFault("file"))}
        />
        {fault?.of === "file" && <Callout kind="danger" message={fault.message} />}
      </Card>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        error={fault?.of === "text" ? fault.message : undefined}
        hint={t("E-mail addresses, the recipients of a mail, or cells copied from a spreadsheet.")}
        label={t("Or type or paste")}
        multiline
        numberOfLines={8}
        onChangeText={setText}
        placeholder={t("anna@example.org, bo@example.org")}
        value={text}
      />
    </Screen>
  );

  return (
    <ForCoordinator action="administer" groupId={groupId}>
      {() =>
        read ? (
          <ListPreview
            groupId={groupId}
            key={read.list.sheet}
            list={read.list}
            onCorrect={(corrections) =>
              void check(read.source, { content: read.reading.content, ...corrections }).catch(toastError)
            }
            onInvited={() => {
              invited.current = true;
              navigation.replace("Invitations", { groupId });
            }}
            onStartAgain={() => setRead(undefined)}
            rereading={preview.isPending}
            source={read.source}
          />
        ) : (
          sourceStep
        )
      }
    </ForCoordinator>
  );
}
