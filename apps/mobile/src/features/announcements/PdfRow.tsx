import { useMutation } from "@tanstack/react-query";
import { downloadFile } from "@watch/client-core/features/uploads/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AttachedFile } from "@watch/shared/contracts/announcements";
import { t } from "@watch/shared/i18n/translate";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { shareFile } from "@/device/sharing/share-file";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";

export function PdfRow({ file }: { file: AttachedFile }): ReactNode {
  const { api, queryClient } = useAccount();
  // Whatever it was called, it is saved as a PDF and never as a program.
  const name = `${file.name.replace(/\.pdf$/i, "") || t("Notice")}.pdf`;

  async function open(): Promise<void> {
    const content = new Uint8Array(await downloadFile(api, file.url));
    await shareFile({ name, mimeType: "application/pdf", content });
  }
  const { mutate, isPending } = useMutation({ mutationFn: open, onError: toastError }, queryClient);

  return (
    <RowCard>
      <ListRow
        icon={FileText}
        onPress={() => isPending || mutate()}
        subtitle={isPending ? t("Downloading…") : t("Open the PDF")}
        title={name}
      />
    </RowCard>
  );
}
