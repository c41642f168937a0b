import { useChangeReport } from "@watch/client-core/features/reports/queries";
import { type Report, reportWords } from "@watch/shared/contracts/reports";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { FormTextField } from "@/ui/Form";
import { FormSheet } from "@/ui/FormSheet";
import { useContractForm } from "@/ui/use-form";

export function CorrectionSheet({ report, onClose }: { report: Report; onClose: () => void }): ReactNode {
  const change = useChangeReport();
  const form = useContractForm({
    schema: reportWords,
    defaults: { description: report.description, place: report.place ?? "" },
    async onSubmit(body) {
      await change.mutateAsync({ params: { id: report.id }, body });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      submitLabel={t("Save")}
      subtitle={t("It will be marked as edited.")}
      title={t("Edit report")}
    >
      <FormTextField form={form} label={t("What happened?")} multiline name="description" />
      <FormTextField form={form} label={t("The place in words (optional)")} name="place" />
    </FormSheet>
  );
}
