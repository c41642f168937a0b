import { useNavigation } from "@react-navigation/native";
import { discardReport, type UnsentReport } from "@watch/client-core/features/reports/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useDelayReason } from "@watch/client-core/platform/write-queue/delays";
import { t } from "@watch/shared/i18n/translate";
import { categoryWords } from "@watch/shared/rules/reports";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Avatar } from "@/ui/Avatar";
import { Chip } from "@/ui/Badge";
import { useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { categoryIcons } from "./category-icons";
import { PhotoCountChip } from "./ReportRow";

/** A report that is still on this phone: waiting for a connection, or rejected by the server. */
export function UnsentReportRow({ unsent }: { unsent: UnsentReport }): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);
  const { payload, error } = unsent;
  const title = categoryWords[payload.category]();
  const delay = useDelayReason(payload.id);
  const standing = error ?? delay ?? t("It is saved here, and is sent when there is a connection.");

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("Discard this report?"),
      message: t("Its text and photos are deleted from this device."),
      confirmLabel: t("Discard report"),
      destructive: true,
    });
    if (sure) await discardReport(account, unsent).catch(toastError);
  }

  const correct = {
    label: t("Edit and send again"),
    icon: Pencil,
    onPress: () => navigation.navigate("NewReport", { failedWriteId: unsent.id }),
  };

  return (
    <>
      <ListRow
        leading={<Avatar icon={categoryIcons[payload.category]} name={title} />}
        onPress={() => setOpen(true)}
        title={title}
      >
        <Text numberOfLines={2} variant="secondary">
          {payload.description}
        </Text>
        <Text tone={error ? "danger" : "muted"} variant="caption">
          {standing}
        </Text>
        <Row wrap>
          {error ? (
            <Chip icon={CircleAlert} kind="danger" label={t("Not sent")} />
          ) : (
            <Chip icon={Clock} kind="pinned" label={t("Pending")} />
          )}
          <PhotoCountChip count={payload.photoIds.length} />
        </Row>
      </ListRow>
      <Sheet
        actions={[
          ...(error ? [correct] : []),
          { label: t("Discard"), icon: Trash, destructive: true, onPress: () => void discard() },
        ]}
        onClose={() => setOpen(false)}
        open={open}
        subtitle={standing}
        title={title}
      >
        <Text selectable>{payload.description}</Text>
      </Sheet>
    </>
  );
}
