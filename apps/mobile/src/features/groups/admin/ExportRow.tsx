import { useExportMembers } from "@watch/client-core/features/groups/admin-queries";
import type { Group } from "@watch/shared/contracts/groups";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { shareFile } from "@/device/sharing/share-file";
import { ListRow } from "@/ui/ListRow";
import { toastError } from "@/ui/toast";

export function ExportRow({ group }: { group: Group }): ReactNode {
  const download = useExportMembers();

  async function exportMembers(): Promise<void> {
    if (download.isPending) return;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const bytes = await download.mutateAsync({ params: { id: group.id }, query: { timeZone } });
    await shareFile({
      name: `${group.name} members.csv`,
      mimeType: "text/csv",
      content: new Uint8Array(bytes),
    });
  }

  return (
    <ListRow
      icon={Download}
      onPress={() => void exportMembers().catch(toastError)}
      subtitle={download.isPending ? "Preparing the file…" : "Names and join dates, as a CSV file"}
      title="Export members"
    />
  );
}
