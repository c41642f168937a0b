import { useNavigation } from "@react-navigation/native";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import Bell from "lucide-react-native/icons/bell";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentType, ReactNode } from "react";
import { space } from "@/theme/scales";
import { Button, Link } from "@/ui/Button";
import { FixedScreen, Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { Tile, Tiles } from "@/ui/Tile";
import type { FeatureScreens } from "@/navigation/routes";

/** The parts that other features lend to Home. The shell gathers them. */
type HomeParts = {
  top: ComponentType[];
  Feed: FeatureScreens["homeFeed"];
  useUnreadNotifications: FeatureScreens["useUnreadNotices"];
};

export function HomeScreen({ top, Feed, useUnreadNotifications = () => 0 }: HomeParts): ReactNode {
  const groups = useMyGroups();
  // oxlint-disable-next-line react/hooks -- the shell picks the hook once, as the app loads
  const unreadNotices = useUnreadNotifications();
  const topParts = top.map((Part, index) => <Part key={index} />);

  if (!groups.data?.items.length) {
    return (
      <Screen>
        {topParts}
        {groups.data ? <NoGroups unreadNotices={unreadNotices} /> : <PendingState query={groups} />}
      </Screen>
    );
  }

  const header = (
    <Stack padded style={{ paddingVertical: space.md }}>
      {topParts}
      <Shortcuts unreadNotices={unreadNotices} />
    </Stack>
  );
  return <FixedScreen>{Feed ? <Feed header={header} /> : header}</FixedScreen>;
}

function NoGroups({ unreadNotices }: { unreadNotices: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Stack gap="xxl" style={{ flexGrow: 1, justifyContent: "center", padding: space.sm }}>
      <Stack gap="sm">
        <Text centred variant="title">
          Find your neighbours
        </Text>
        <Text centred tone="muted" variant="message">
          An alert reaches only the people in your groups. Use the code from your invitation, or start a group
          for your street or building.
        </Text>
      </Stack>
      <Stack>
        <Button icon={KeyRound} label="Join with code" onPress={() => navigation.navigate("Join")} />
        <Button
          icon={Plus}
          kind="outline"
          label="Create a group"
          onPress={() => navigation.navigate("CreateGroup")}
        />
        {unreadNotices > 0 && (
          <Link
            centred
            label={`Notices (${unreadNotices} new)`}
            onPress={() => navigation.navigate("Notices")}
          />
        )}
      </Stack>
    </Stack>
  );
}

function Shortcuts({ unreadNotices }: { unreadNotices: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles>
      <Tile icon={FilePenLine} label="New report" onPress={() => navigation.navigate("NewReport")} />
      <Tile icon={AlarmSmoke} label="My alarm" onPress={() => navigation.navigate("MyAlarm")} />
      <Tile icon={ListChecks} label="Checklists" onPress={() => navigation.navigate("Checklists")} />
      <Tile
        icon={Bell}
        label="Notices"
        onPress={() => navigation.navigate("Notices")}
        unread={unreadNotices}
      />
    </Tiles>
  );
}
