import type { AlertKind } from "@watch/shared/contracts/alerts";
import { kindNames } from "@watch/shared/rules/alert-words";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import Phone from "lucide-react-native/icons/phone";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Frame, type FrameBasics } from "../parts/Frame";
import { StatusCard } from "../parts/StatusCard";

type PracticeEndProps = FrameBasics & { kind: AlertKind; onAgain: () => void };

export function PracticeEnd({ kind, onAgain, ...frame }: PracticeEndProps): ReactNode {
  return (
    <Frame
      {...frame}
      footer={<Button label="Done" onPress={frame.onBack} size="large" />}
      title={kindNames[kind]}
    >
      <StatusCard
        status={{
          mood: "over",
          title: "Practice finished",
          message: "That is all there is to it. Nothing was sent, and nobody was told.",
        }}
      />
      <RowCard label="After a real alert">
        <ListRow
          icon={Eye}
          subtitle="If nobody has within a minute, it says so."
          title="This screen shows who has seen it"
        />
        <ListRow icon={Phone} subtitle="The app cannot do it for you." title="You still need to call 112" />
        <ListRow
          icon={WifiOff}
          subtitle="Keep the app open meanwhile."
          title="With no signal, it tries for 5 minutes"
        />
        <ListRow
          icon={CircleCheck}
          subtitle="That gives everyone the all-clear."
          title="When it is over, tap “I no longer need help”"
        />
      </RowCard>
      <Button kind="outline" label="Practise again" onPress={onAgain} size="large" />
    </Frame>
  );
}
