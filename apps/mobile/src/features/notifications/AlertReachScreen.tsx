import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { useMe } from "@watch/client-core/features/accounts/queries";
import { useNtfy } from "@watch/client-core/features/notifications/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { deviceKind } from "@/device/device-kind";
import { useSoundArmed } from "@/device/media/siren";
import { RowCard } from "@/ui/Card";
import { type Glyph, Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text, type Tone } from "@/ui/Text";
import { DeviceRows } from "@/widgets/DeviceRows";
import { NotificationBanner } from "@/widgets/NotificationBanner";
import { useNotificationPermission } from "@/widgets/use-notification-permission";
import { useServerNow } from "@/widgets/use-server-now";
import { isListening, NtfySetUp } from "./NtfySetUp";
import {
  byMail,
  type ReachFacts,
  type ReachStatus,
  whileClosed,
  whileInBackground,
  whileOpen,
} from "./reach-status";
import { TestAlert } from "./TestAlert";

const marks: Record<ReachStatus["reaches"], { word: string; glyph: Glyph; tone: Tone }> = {
  yes: { word: "Yes", glyph: CircleCheck, tone: "green" },
  partly: { word: "Not always", glyph: TriangleAlert, tone: "pinned" },
  no: { word: "No", glyph: CircleX, tone: "danger" },
  unknown: { word: "Not known", glyph: CircleDashed, tone: "muted" },
};

function ReachRow({ when, reach }: { when: string; reach: ReachStatus }): ReactNode {
  const { word, glyph, tone } = marks[reach.reaches];
  return (
    <ListRow leading={<Icon glyph={glyph} size={24} tone={tone} />} title={when}>
      <Text variant="message">
        <Text tone={tone} variant="message" weight="bold">
          {word}.
        </Text>{" "}
        {reach.words}
      </Text>
    </ListRow>
  );
}

export function AlertReachScreen(): ReactNode {
  const server = useServerFacts();
  const ntfy = useNtfy();
  const email = useMe().data?.email;
  const facts: ReachFacts = {
    ...deviceKind,
    connected: useLiveStatus() === "connected",
    soundArmed: useSoundArmed(),
    permission: useNotificationPermission(),
    hasMailServer: server ? server.mail === "smtp" : undefined,
    ntfyListening: isListening(ntfy.data?.subscription, useServerNow()),
  };

  return (
    <Screen margin="settings">
      <Stack gap="xxl">
        <RowCard label={facts.system === "computer" ? "On this computer" : "On this phone"}>
          <ReachRow reach={whileOpen(facts)} when="While the app is on the screen" />
          <ReachRow reach={whileInBackground(facts)} when="While you use another app" />
          <ReachRow reach={whileClosed(facts)} when="While the app is closed or asleep" />
          <ReachRow reach={byMail(facts, email)} when="By e-mail" />
        </RowCard>
        {facts.permission !== "unavailable" && <NotificationBanner />}
        <DeviceRows />
        {facts.system === "ios" && facts.hasMailServer && (
          <Stack>
            <Text variant="subheading">Make the e-mail ring</Text>
            <Text>
              Send yourself a test, then open it in Mail and add its sender as a VIP. Give VIP mail a loud
              sound, and let it through your Sleep focus. Some mail accounts are checked only every 15
              minutes.
            </Text>
          </Stack>
        )}
        {facts.system !== "ios" && (
          <Loaded query={ntfy}>{({ subscription }) => <NtfySetUp subscription={subscription} />}</Loaded>
        )}
        <TestAlert />
      </Stack>
    </Screen>
  );
}
