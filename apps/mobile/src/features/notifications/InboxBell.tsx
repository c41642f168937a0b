import { useNavigation } from "@react-navigation/native";
import { useNotifications } from "@watch/client-core/features/notifications/queries";
import { useBadges } from "@watch/client-core/features/unread/queries";
import { t } from "@watch/shared/i18n/translate";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/ui/Badge";
import { Icon } from "@/ui/Icon";
import { Touchable } from "@/ui/Touchable";

/** For the dark header. */
export function InboxBell(): ReactNode {
  const navigation = useNavigation();
  const count = useBadges().notifications;
  // Loaded ahead, so that the inbox opens with no connection.
  useNotifications();
  return (
    <Touchable
      aria-label={
        count > 0 ? t("Inbox, {count, plural, one {# unread} other {# unread}}", { count }) : t("Inbox")
      }
      onPress={() => navigation.navigate("Notifications")}
      role="button"
      style={styles.bell}
    >
      <Icon glyph={Bell} size={24} tone="onHeader" />
      <View aria-hidden style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: "center", justifyContent: "center" },
  count: { position: "absolute", top: 2, right: 0 },
});
