import { useComplain } from "@watch/client-core/features/complaints/queries";
import type { NewComplaint } from "@watch/shared/contracts/complaints";
import Flag from "lucide-react-native/icons/flag";
import { useConfirm } from "@/ui/confirm";
import type { SheetAction } from "@/ui/Sheet";
import { toast, toastError } from "@/ui/toast";

/** The caller must stay mounted while the question is open. */
export function useComplaintAction(): (about: NewComplaint) => SheetAction {
  const confirm = useConfirm();
  const complaint = useComplain();

  async function complain(body: NewComplaint): Promise<void> {
    const sure = await confirm({
      title: "Complain to the coordinators?",
      message:
        "They will see what was sent and by whom, but not your name. The person who sent it is not told.",
      confirmLabel: "Send complaint",
    });
    if (!sure) return;
    await complaint.mutateAsync({ body });
    toast("Your complaint is sent.");
  }

  return (about) => ({
    label: "Report to the coordinators",
    icon: Flag,
    onPress: () => void complain(about).catch(toastError),
  });
}
