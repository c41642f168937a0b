import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { InboxBell } from "@/features/notifications/InboxBell";
import { space } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Touchable } from "@/ui/Touchable";
import { DemoMark } from "@/widgets/DemoMark";
import { useWide } from "@/ui/use-wide";
import { PaneTitle } from "@/ui/Pane";
import { t } from "@watch/shared/i18n/translate";
import { appName, AppHeader, EmergencyButton } from "./AppHeader";

function Corner(): ReactNode {
  const navigation = useNavigation();
  const me = useMe().data;
  return (
    <>
      <DemoMark />
      <InboxBell />
      <Touchable
        aria-label={t("Settings")}
        onPress={() => navigation.navigate("Settings")}
        role="button"
        style={styles.me}
      >
        <Avatar blue name={me?.displayName ?? ""} photoUrl={me?.photoUrl} shape="round" size={32} />
      </Touchable>
    </>
  );
}

const corner = <Corner />;

/** The Emergency button depends on no request. */
export function TabsHeader({ title, isHome }: { title: string; isHome: boolean }): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const nameFits = width / fontScale >= (useServerFacts()?.demo ? 450 : 380);
  const covered = !useIsFocused();
  if (useWide()) return <PaneTitle title={title} />;
  return (
    <AppHeader corner={corner} covered={covered} title={isHome && nameFits ? appName() : title}>
      <EmergencyButton onPress={() => navigation.navigate("Emergency")} />
    </AppHeader>
  );
}

const styles = StyleSheet.create({
  me: { alignItems: "center", justifyContent: "center", marginRight: -space.sm },
});
