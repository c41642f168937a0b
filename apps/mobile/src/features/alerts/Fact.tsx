import type { ReactNode } from "react";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text, type Tone } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";

type FactProps = { icon: Glyph; words: string; label?: string; more?: string; strong?: boolean; tone?: Tone };

/** One thing that the neighbour should know, beside its icon. */
export function Fact({ icon, words, label, more, strong, tone = "strong" }: FactProps): ReactNode {
  return (
    <Row accessible gap="md">
      {!useCramped() && <Icon glyph={icon} size={24} tone={tone} />}
      <Stack gap="none" grow>
        {label ? (
          <Text tone="muted" variant="secondary">
            {label}
          </Text>
        ) : null}
        <Text tone={tone} variant={strong ? "large" : "body"}>
          {words}
        </Text>
        {more ? <Text variant="message">{more}</Text> : null}
      </Stack>
    </Row>
  );
}
