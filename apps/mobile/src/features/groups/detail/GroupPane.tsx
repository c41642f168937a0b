import { StackActions, useNavigation } from "@react-navigation/native";
import { useGroupSummary } from "@watch/client-core/features/groups/admin-queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import { mayDo } from "@watch/shared/rules/group-access";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Newspaper from "lucide-react-native/icons/newspaper";
import Users from "lucide-react-native/icons/users";
import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { switchToGroup } from "@/navigation/place";
import type { Place } from "@/navigation/routes";
import { space } from "@/theme/scales";
import { NavItem } from "@/ui/NavItem";
import { SidePane } from "@/ui/Pane";
import { Divider } from "@/ui/Stack";
import { type Tool, toolsOf } from "../admin/tools";
import { useGroupParts } from "./use-group-parts";

const icons = { feed: Newspaper, chat: MessageCircle, members: Users, admin: ClipboardList };

type Props = { group: Group; place: Place };

/** The parts of the open group, and its coordinator's tools, beside whichever of them is open. */
export function GroupPane({ place }: { place: Place }): ReactNode {
  const group = useMyGroups().data?.items.find(({ id }) => id === place.groupId);
  if (!group) return null;
  return (
    <SidePane kind="menu" title={group.name}>
      <ScrollView contentContainerStyle={styles.spaced}>
        <Parts group={group} place={place} />
        {mayDo(group, "readAdmin") && <Tools group={group} place={place} />}
      </ScrollView>
    </SidePane>
  );
}

function Parts({ group, place }: Props): ReactNode {
  const navigation = useNavigation();
  return useGroupParts(group).map(({ value: section, ...item }) => (
    <Fragment key={section}>
      {section === "admin" && (
        <View style={styles.spaced}>
          <Divider />
        </View>
      )}
      <NavItem
        current={place.section === section}
        icon={icons[section]}
        onPress={() => navigation.dispatch(switchToGroup(place, { groupId: group.id, section }))}
        {...item}
      />
    </Fragment>
  ));
}

function Tools({ group, place }: Props): ReactNode {
  const navigation = useNavigation();
  const counts = useGroupSummary(group.id).data;

  // One tool takes the place of another, so Back leads to the group.
  function open({ screen, params }: Tool): void {
    if (place.inFront === screen) return;
    const action = place.inFront === "Group" ? StackActions.push : StackActions.replace;
    navigation.dispatch(action(screen, params));
  }

  return toolsOf(group, counts).map((tool) => (
    <NavItem
      current={place.screen === tool.screen}
      icon={tool.icon}
      key={tool.screen}
      label={tool.title}
      onPress={() => open(tool)}
    />
  ));
}

const styles = StyleSheet.create({ spaced: { paddingVertical: space.sm } });
