import { useNavigation } from "@react-navigation/native";
import { useHomeFeed } from "@watch/client-core/features/feed/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { t } from "@watch/shared/i18n/translate";
import AlarmSmoke from "lucide-react-native/icons/alarm-smoke";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { FixedScreen, Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { Tile, Tiles } from "@/ui/Tile";
import { FeedList } from "@/widgets/feed/FeedList";

/** `top`: the cards that other features show above the feed. */
export function HomeScreen({ top }: { top: ComponentType[] }): ReactNode {
  const groups = useMyGroups();
  const topParts = top.map((Part, index) => <Part key={index} />);

  if (!groups.data?.items.length) {
    return (
      <Screen>
        {topParts}
        {groups.data ? <NoGroups /> : <PendingState query={groups} />}
      </Screen>
    );
  }

  const header = (
    <Stack padded style={{ paddingVertical: space.md }}>
      {topParts}
      <Shortcuts />
    </Stack>
  );
  return (
    <FixedScreen>
      <HomeFeed header={header} />
    </FixedScreen>
  );
}

function HomeFeed({ header }: { header: ReactElement }): ReactNode {
  return <FeedList header={header} mayPost query={useHomeFeed()} />;
}

function NoGroups(): ReactNode {
  const navigation = useNavigation();
  return (
    <Stack gap="xxl" style={{ flexGrow: 1, justifyContent: "center", padding: space.sm }}>
      <Stack gap="sm">
        <Text centred variant="title">
          {t("Find your neighbours")}
        </Text>
        <Text centred tone="muted" variant="message">
          {t(
            "An alert reaches only the people in your groups. Use the code from your invitation, or start a group for your street or building.",
          )}
        </Text>
      </Stack>
      <Stack>
        <Button icon={KeyRound} label={t("Join with code")} onPress={() => navigation.navigate("Join")} />
        <Button
          icon={Plus}
          kind="outline"
          label={t("Create a group")}
          onPress={() => navigation.navigate("CreateGroup")}
        />
      </Stack>
    </Stack>
  );
}

function Shortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Tiles>
      <Tile icon={FilePenLine} label={t("New report")} onPress={() => navigation.navigate("NewReport")} />
      <Tile icon={AlarmSmoke} label={t("Burglar alarm")} onPress={() => navigation.navigate("MyAlarm")} />
      <Tile icon={ListChecks} label={t("Checklists")} onPress={() => navigation.navigate("Checklists")} />
    </Tiles>
  );
}
