import { useNavigation } from "@react-navigation/native";
import { useAnnouncements } from "@watch/client-core/features/announcements/queries";
import { t } from "@watch/shared/i18n/translate";
import Pin from "lucide-react-native/icons/pin";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Row, Stack } from "@/ui/Stack";
import { NewsLine } from "@/widgets/NewsLine";

const MOST_SHOWN = 2;

/** Unread ones come first. */
export function HomeAnnouncements(): ReactNode {
  const navigation = useNavigation();
  const current = useAnnouncements().data?.pages[0]?.items ?? [];
  if (current.length === 0) return null;
  const shown = [...current].sort((a, b) => Number(a.read) - Number(b.read)).slice(0, MOST_SHOWN);
  return (
    <Stack gap="xs">
      {shown.map(({ id, title, text, pinned, read }, index) => (
        <Row gap="xs" key={id}>
          <Stack grow>
            <NewsLine
              detail={text}
              icon={pinned ? Pin : StickyNote}
              isNew={!read}
              onPress={() => navigation.navigate("Announcement", { announcementId: id })}
              title={title || t("Notice")}
            />
          </Stack>
          {index === MOST_SHOWN - 1 && current.length > MOST_SHOWN && (
            <Button
              kind="grey"
              label={t("All")}
              onPress={() => navigation.navigate("Noticeboard")}
              size="small"
              spokenLabel={t("All notices")}
            />
          )}
        </Row>
      ))}
    </Stack>
  );
}
