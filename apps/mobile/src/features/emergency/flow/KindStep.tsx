import { type AlertKind, alertKind } from "@watch/shared/contracts/alerts";
import { kindNames } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { radius, space, target } from "../../../theme/scales";
import { themedStyles } from "../../../theme/theme";
import { Icon } from "../../../ui/Icon";
import { Stack } from "../../../ui/Stack";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { kindIcons } from "../../../widgets/alert/kind-icons";
import { Frame, type FrameBasics } from "../parts/Frame";

const hints: Record<AlertKind, string> = {
  crime: "A break-in, an attack or a threat",
  scared: "You feel followed or unsafe",
  injury: "Also sudden illness",
  fire: "Flames, smoke or gas",
};

/** With less width than this, counted at normal text size, an icon beside the words would break them. */
const sideBySideWidth = 260;

export function KindStep({
  onChoose,
  ...frame
}: FrameBasics & { onChoose: (kind: AlertKind) => void }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < sideBySideWidth;

  return (
    <Frame {...frame} beforeCall title="What is wrong?">
      <Stack style={styles.kinds}>
        {alertKind.options.map((kind) => (
          <Touchable
            key={kind}
            onPress={() => onChoose(kind)}
            role="button"
            style={[styles.kind, stacked && styles.stacked]}
          >
            <View style={styles.disc}>
              <Icon glyph={kindIcons[kind]} size={34} tone="danger" />
            </View>
            <Stack gap="xs" style={styles.words}>
              <Text role="none" variant="heading">
                {kindNames[kind]}
              </Text>
              <Text>{hints[kind]}</Text>
            </Stack>
          </Touchable>
        ))}
      </Stack>
    </Frame>
  );
}

const useStyles = themedStyles((colours) => ({
  kinds: { flexGrow: 1, marginTop: -space.md },
  kind: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: target.emergency,
    padding: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.tile,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: space.sm },
  disc: {
    width: target.emergency,
    height: target.emergency,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colours.page,
  },
  words: { flexShrink: 1 },
}));
