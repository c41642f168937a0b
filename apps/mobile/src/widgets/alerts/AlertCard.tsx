import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { useCramped } from "@/ui/use-cramped";

type AlertCardProps = { icon: Glyph; drill?: boolean; onPress: () => void; children: ReactNode };

/** An alert at the top of Home. It is tinted, since solid red would pass for the Emergency button just above it. */
export function AlertCard({ icon, drill, onPress, children }: AlertCardProps): ReactNode {
  const { blueFill, emergencyFill } = useColours();
  const cramped = useCramped();
  return (
    <Card kind={drill ? "selected" : "danger"} onPress={onPress}>
      <Row gap="md">
        {!cramped && (
          <Stack centred style={[styles.badge, { backgroundColor: drill ? blueFill : emergencyFill }]}>
            <Icon glyph={icon} size={26} tone="onFill" />
          </Stack>
        )}
        <Stack gap="xs" grow>
          {children}
        </Stack>
        {!cramped && <Icon glyph={ChevronRight} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { padding: space.sm, borderRadius: radius.field } });
