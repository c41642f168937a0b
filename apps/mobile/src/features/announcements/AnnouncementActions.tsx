import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useDeleteAnnouncement } from "@watch/client-core/features/announcements/queries";
import { downloadPhoto } from "@watch/client-core/features/uploads/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Announcement } from "@watch/shared/contracts/announcements";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { t } from "@watch/shared/i18n/translate";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { wordedIn } from "@/device/language/language";
import { printPage } from "@/device/sharing/print";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/confirm";
import { Row } from "@/ui/Stack";
import { toast, toastError } from "@/ui/toast";
import { useAudienceName } from "@/widgets/groups/AudienceName";
import { printedAnnouncement } from "./printed-announcement";

export function AnnouncementActions({
  notice,
  language,
  mayChange,
}: {
  notice: Announcement;
  /** The group's, for the printed page. */
  language: Language;
  mayChange: boolean;
}): ReactNode {
  const { id, groupId, files } = notice;
  const navigation = useNavigation();
  const { api, queryClient } = useAccount();
  const confirm = useConfirm();
  const deletion = useDeleteAnnouncement();
  const audience = useAudienceName(notice);

  async function print(): Promise<void> {
    const photos = files.filter(({ format }) => format === "jpg").map(({ url }) => downloadPhoto(api, url));
    const downloaded = await Promise.all(photos);
    await printPage(await wordedIn(language, () => printedAnnouncement(notice, audience, downloaded)));
  }
  const printing = useMutation({ mutationFn: print, onError: toastError }, queryClient);

  async function takeDown(): Promise<void> {
    const isSure = await confirm({
      title: t("Take this notice down?"),
      message: t("It is deleted for everyone, with its files."),
      confirmLabel: t("Delete notice"),
      destructive: true,
    });
    if (!isSure) return;
    await deletion.mutateAsync({ params: { id } });
    toast(t("Notice taken down"));
    navigation.goBack();
  }

  return (
    <Row wrap>
      <Button
        busy={printing.isPending}
        grow
        icon={Printer}
        kind="outline"
        label={t("Print")}
        onPress={() => printing.mutate()}
        size="small"
      />
      {mayChange && (
        <>
          <Button
            grow
            icon={Pencil}
            kind="outline"
            label={t("Edit")}
            onPress={() => navigation.navigate("AnnouncementForm", { groupId, announcementId: id })}
            size="small"
          />
          <Button
            busy={deletion.isPending}
            grow
            kind="danger"
            label={t("Take down")}
            onPress={() => void takeDown().catch(toastError)}
            size="small"
          />
        </>
      )}
    </Row>
  );
}
