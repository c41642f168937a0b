import { useNavigation } from "@react-navigation/native";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useNotifications } from "@watch/client-core/features/notifications/queries";
import { useBadges, useUnreadIn } from "@watch/client-core/features/unread/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { typeIcons } from "@/features/groups/GroupIdentity";
import { switchToGroup } from "@/navigation/place";
import type { Place } from "@/navigation/routes";
import { barHeight, paneWidth, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { NavItem } from "@/ui/NavItem";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { AppMark } from "@/widgets/AppMark";
import { DemoMark } from "@/widgets/DemoMark";
import { appName, EmergencyButton } from "./AppHeader";
import { tabs } from "./Tabs";

/** Takes the place of the header and the tab bar in a wide window. Emergency stays put while the rest scrolls. */
export function Rail({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const groups = useMyGroups().data?.items.filter(({ archived }) => !archived) ?? [];
  const { notifications } = useBadges();
  // Loaded ahead, so that the inbox opens with no connection.
  useNotifications();

  return (
    <View
      aria-label={t("Main")}
      role="navigation"
      style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row padded style={styles.name}>
        <AppMark size={32} />
        <Text numberOfLines={2} tone="onHeader" variant="message" weight="bold">
          {appName()}
        </Text>
      </Row>
      <Stack gap="sm" style={styles.emergency}>
        <EmergencyButton onPress={() => navigation.navigate("Emergency")} />
        <DemoMark />
      </Stack>
      <ScrollView contentContainerStyle={styles.items}>
        {tabs.map((tab) => (
          <TabItem key={tab.name} place={place} tab={tab} />
        ))}
        {groups.length > 0 && <View style={styles.line} />}
        {groups.map((group) => (
          <GroupItem group={group} key={group.id} place={place} />
        ))}
        <Stack grow />
        <NavItem
          count={notifications}
          current={place.screen === "Notifications"}
          icon={Bell}
          label={t("Inbox")}
          onPress={() => navigation.navigate("Notifications", undefined, { pop: true })}
          onRail
        />
        <NavItem
          current={place.screen === "Settings"}
          icon={Settings}
          label={t("Settings")}
          onPress={() => navigation.navigate("Settings", undefined, { pop: true })}
          onRail
        />
      </ScrollView>
    </View>
  );
}

function TabItem({ tab, place }: { tab: (typeof tabs)[number]; place: Place }): ReactNode {
  const navigation = useNavigation();
  const { name, icon, useBadge } = tab;
  // oxlint-disable-next-line react/hooks -- each tab keeps the hook that its feature declared
  const unread = useBadge();
  return (
    <NavItem
      count={unread}
      current={place.tab === name}
      icon={icon}
      label={tab.title()}
      onPress={() => navigation.navigate("Tabs", { screen: name }, { pop: true })}
      onRail
    />
  );
}

function GroupItem({ group, place }: { group: Group; place: Place }): ReactNode {
  const navigation = useNavigation();
  const { posts, messages } = useUnreadIn(group.id);
  return (
    <NavItem
      count={posts + messages}
      current={place.groupId === group.id}
      icon={typeIcons[group.type]}
      label={group.name}
      onPress={() => navigation.dispatch(switchToGroup(place, { groupId: group.id }))}
      onRail
    />
  );
}

const useStyles = themedStyles((colours) => ({
  rail: { width: paneWidth.rail, backgroundColor: colours.header },
  name: { minHeight: barHeight },
  emergency: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  items: { flexGrow: 1, paddingBottom: space.sm },
  line: {
    height: StyleSheet.hairlineWidth,
    marginVertical: space.sm,
    marginHorizontal: space.lg,
    backgroundColor: colours.headerSelected,
  },
}));
