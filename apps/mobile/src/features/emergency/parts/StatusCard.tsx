import type { StatusMessage } from "@watch/client-core/features/emergency/status-messages";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Footprints from "lucide-react-native/icons/footprints";
import Hourglass from "lucide-react-native/icons/hourglass";
import { type ReactNode, useEffect } from "react";
import { announce } from "@/device/accessibility/announce";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";

const looks = {
  waiting: { card: "plain", tone: "strong", glyph: Hourglass },
  bad: { card: "danger", tone: "danger", glyph: CircleAlert },
  good: { card: "plain", tone: "green", glyph: Footprints },
  over: { card: "plain", tone: "strong", glyph: CircleStop },
} as const;

/** The alert's status. A screen reader announces each change. */
export function StatusCard({ status, children }: { status: StatusMessage; children?: ReactNode }): ReactNode {
  const { mood, title, message } = status;
  const { card, tone, glyph } = looks[mood];
  const cramped = useCramped();

  useEffect(() => announce(`${title}. ${message}`), [title, message]);

  return (
    <Card kind={card}>
      <Stack gap="xs">
        <Row gap="md">
          {!cramped && <Icon glyph={glyph} size={26} tone={tone} />}
          <Text tone={tone} variant="heading">
            {title.replace(" 112", "\u00A0112")}
          </Text>
        </Row>
        <Text>{message}</Text>
      </Stack>
      {children}
    </Card>
  );
}
