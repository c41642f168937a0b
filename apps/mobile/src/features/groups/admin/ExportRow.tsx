import { useExportMembers } from "@watch/client-core/features/groups/admin-queries";
import type { Group } from "@watch/shared/contracts/groups";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { shareFile } from "@/device/sharing/share-file";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";
import { t } from "@watch/shared/i18n/translate";

const files = {
  members: () => ({
    call: "exportMembers" as const,
    title: t("Export members"),
    holds: t("Names and join dates, as a CSV file"),
  }),
  roster: () => ({
    call: "exportRoster" as const,
    title: t("Export with addresses"),
    holds: t("Also address, section and role. Keep this file private"),
  }),
};

export function ExportRow({ group, file }: { group: Group; file: keyof typeof files }): ReactNode {
  const { call, title, holds } = files[file]();
  const download = useExportMembers(call);

  async function exportMembers(): Promise<void> {
    if (download.isPending) return;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const bytes = await download.mutateAsync({ params: { id: group.id }, query: { timeZone } });
    await shareFile({
      name: `${group.name} ${file}.csv`,
      mimeType: "text/csv",
      content: new Uint8Array(bytes),
    });
  }

  return (
    <ListRow
      icon={Download}
      onPress={() => void exportMembers().catch(toastError)}
      subtitle={download.isPending ? t("Preparing the file…") : holds}
      title={title}
    />
  );
}
