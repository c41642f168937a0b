import { useExportMembers } from "@watch/client-core/features/groups/admin-queries";
import type { Group } from "@watch/shared/contracts/groups";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { shareFile } from "@/device/sharing/share-file";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";

const files = {
  members: { call: "exportMembers", title: "Export members", holds: "Names and join dates, as a CSV file" },
  roster: {
    call: "exportRoster",
    title: "Export with addresses",
    holds: "Also address, section and role. Keep this file private",
  },
} as const;

export function ExportRow({ group, file }: { group: Group; file: keyof typeof files }): ReactNode {
  const { call, title, holds } = files[file];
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
      subtitle={download.isPending ? "Preparing the file…" : holds}
      title={title}
    />
  );
}
