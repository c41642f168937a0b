import { useComplain } from "@watch/client-core/features/complaints/queries";
import type { NewComplaint } from "@watch/shared/contracts/complaints";
import { t } from "@watch/shared/i18n/translate";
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
      title: t("Complain to the coordinators?"),
      message: t(
        "They will see what was sent and by whom, but not your name. The person who sent it is not told.",
      ),
      confirmLabel: t("Send complaint"),
    });
    if (!sure) return;
    await complaint.mutateAsync({ body });
    toast(t("Your complaint is sent."));
  }

  return (about) => ({
    label: t("Report to the coordinators"),
    icon: Flag,
    onPress: () => void complain(about).catch(toastError),
  });
}
