import { useMutation } from "@tanstack/react-query";
import { uploadPdf } from "@watch/client-core/features/announcements/queries";
import { uploadPhoto } from "@watch/client-core/features/uploads/kept-photos";
import { ApiError, errorMessage } from "@watch/client-core/platform/http/errors";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { NamedUpload } from "@watch/shared/contracts/announcements";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import FileText from "lucide-react-native/icons/file-text";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Paperclip from "lucide-react-native/icons/paperclip";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { type PickedDocument, pickDocument } from "@/device/media/pick-document";
import { Button, IconButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Field } from "@/ui/Field";
import { ListRow } from "@/ui/ListRow";
import { Row, Stack } from "@/ui/Stack";
import { toastError } from "@/ui/toast";
import { usePhotoPicking } from "@/widgets/uploads/use-photo-picking";
import { cutTo } from "@watch/shared/rules/characters";

/** The key of an upload that is under way, which the form must wait for. */
export const uploading = { mutationKey: ["announcementFile"] };

type FilesFieldProps = {
  value: NamedUpload[];
  onChange: (files: NamedUpload[]) => void;
  error: string | undefined;
};

/** Each file is uploaded as it is picked, so that a refusal shows beside it. */
export function FilesField({ value, onChange, error }: FilesFieldProps): ReactNode {
  const account = useAccount();
  const upload = useMutation(
    {
      ...uploading,
      mutationFn: (send: () => Promise<NamedUpload>) => send(),
      onSuccess: (file) => onChange([...value, file]),
    },
    account.queryClient,
  );
  const photos = usePhotoPicking(1, sizes.photoLongEdge, ([photo]) => {
    if (photo) upload.mutate(async () => ({ name: t("Photo"), url: await uploadPhoto(account, photo) }));
  });

  async function sendPdf({ name, read }: PickedDocument): Promise<NamedUpload> {
    const bytes = await read();
    if (bytes.byteLength > sizes.documentBytes) {
      const message = t("That file is too large. The limit is {count} MB.", {
        count: sizes.documentBytes / 2 ** 20,
      });
      throw new ApiError(413, { code: "too_large", message });
    }
    return { name: cutTo(name, sizes.fileName), url: await uploadPdf(account, bytes) };
  }
  const pickPdf = (): void =>
    void pickDocument().then((picked) => picked && upload.mutate(() => sendPdf(picked)), toastError);

  return (
    <Field
      error={upload.error ? errorMessage(upload.error) : (photos.problem ?? error)}
      label={t("Files (optional, {count} at most)", { count: sizes.filesPerAnnouncement })}
    >
      <Stack gap="sm">
        {value.map((file) => (
          <RowCard key={file.url}>
            <ListRow
              action={
                <IconButton
                  icon={X}
                  label={t("Remove {name}", { name: file.name })}
                  onPress={() => onChange(value.filter(({ url }) => url !== file.url))}
                />
              }
              icon={Paperclip}
              title={file.name}
            />
          </RowCard>
        ))}
        {value.length < sizes.filesPerAnnouncement && (
          <Row wrap>
            <Button
              busy={upload.isPending}
              grow
              icon={FileText}
              kind="outline"
              label={t("Add a PDF")}
              onPress={pickPdf}
              size="small"
            />
            <Button
              busy={upload.isPending}
              grow
              icon={ImagePlus}
              kind="outline"
              label={t("Add a photo")}
              onPress={() => photos.pick("library")}
              size="small"
            />
          </Row>
        )}
      </Stack>
    </Field>
  );
}
