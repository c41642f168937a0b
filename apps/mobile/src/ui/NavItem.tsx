import { type ReactNode, useState } from "react";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { CountBadge } from "./Badge";
import { type Glyph, Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type NavItemProps = {
  label: string;
  icon: Glyph;
  current: boolean;
  onPress: () => void;
  count?: number;
  /** What is counted, for a screen reader. */
  noun?: "waiting";
  /** On the dark rail. */
  onRail?: boolean;
};

/** A place to go to, in the rail or a side pane. */
export function NavItem({ label, icon, current, onPress, count = 0, noun, onRail }: NavItemProps): ReactNode {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const tone = onRail ? "onHeader" : current ? "strong" : "body";
  return (
    <Touchable
      aria-current={current ? "page" : undefined}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={onPress}
      role="button"
      style={[styles.item, (current || hovered) && (onRail ? styles.litOnRail : styles.lit)]}
    >
      <Icon glyph={icon} size={20} tone={tone} />
      <Stack grow>
        <Text
          numberOfLines={onRail ? 1 : 2}
          tone={tone}
          variant="message"
          weight={current ? "bold" : undefined}
        >
          {label}
        </Text>
      </Stack>
      <CountBadge count={count} noun={noun} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  lit: { backgroundColor: colours.avatarFill },
  litOnRail: { backgroundColor: colours.headerSelected },
}));
