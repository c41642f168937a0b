import type { ReactNode } from "react";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { NewChip } from "@/ui/Badge";
import { type Glyph, Icon } from "@/ui/Icon";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useCramped } from "@/ui/use-cramped";

type NewsLineProps = { icon: Glyph; title: string; detail: string; isNew?: boolean; onPress: () => void };

/** As low as a thumb allows, so that the feed below it stays in view. */
export function NewsLine({ icon, title, detail, isNew, onPress }: NewsLineProps): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <Touchable onPress={onPress} role="button" style={styles.line}>
      {!cramped && <Icon glyph={icon} size={18} tone="muted" />}
      <Stack gap="none" grow>
        <Text numberOfLines={cramped ? 2 : 1} tone="strong" variant="message" weight="semibold">
          {title}
        </Text>
        <Text numberOfLines={1} tone="muted" variant="caption">
          {detail}
        </Text>
      </Stack>
      {isNew && (
        <Stack>
          <NewChip />
        </Stack>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 48,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.tile,
  },
}));
