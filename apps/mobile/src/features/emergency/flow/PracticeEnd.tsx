import type { AlertKind } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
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
      footer={<Button label={t("Done")} onPress={frame.onBack} size="large" />}
      title={kindName(kind)}
    >
      <StatusCard
        status={{
          mood: "over",
          title: t("Practice finished"),
          message: t("That is all there is to it. Nothing was sent, and nobody was told."),
        }}
      />
      <RowCard label={t("After a real alert")}>
        <ListRow
          icon={Eye}
          subtitle={t("If nobody has within a minute, it says so.")}
          title={t("This screen shows who has seen it")}
        />
        <ListRow
          icon={Phone}
          subtitle={t("The app cannot do it for you.")}
          title={t("You still need to call 112")}
        />
        <ListRow
          icon={WifiOff}
          subtitle={t("Keep the app open meanwhile.")}
          title={t("With no signal, it tries for 5 minutes")}
        />
        <ListRow
          icon={CircleCheck}
          subtitle={t("That gives everyone the all-clear.")}
          title={t("When it is over, tap “I no longer need help”")}
        />
      </RowCard>
      <Button kind="outline" label={t("Practise again")} onPress={onAgain} size="large" />
    </Frame>
  );
}
