import type { AlertKind } from "@watch/shared/contracts/alerts";
import { alertKinds } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useCramped } from "@/ui/use-cramped";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { Frame, type FrameBasics } from "../parts/Frame";

const hints: Record<AlertKind, () => string> = {
  crime: () => t("A break-in, an attack or a threat"),
  scared: () => t("You feel followed or unsafe"),
  injury: () => t("Also sudden illness"),
  fire: () => t("Flames, smoke or gas"),
};

export function KindStep({
  onChoose,
  ...frame
}: FrameBasics & { onChoose: (kind: AlertKind) => void }): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();

  return (
    <Frame {...frame} beforeCall title={t("What is wrong?")}>
      <Stack gap={cramped ? "sm" : "md"} style={styles.kinds}>
        {alertKinds.map((kind) => (
          <Touchable
            key={kind}
            onPress={() => onChoose(kind)}
            role="button"
            style={[styles.kind, cramped && styles.tight]}
          >
            <View style={!cramped && styles.disc}>
              <Icon glyph={kindIcons[kind]} size={cramped ? 24 : 34} tone="danger" />
            </View>
            <Stack gap="none" style={styles.words}>
              <Text role="none" variant={cramped ? "action" : "heading"}>
                {kindName(kind)}
              </Text>
              {/* On a cramped screen only the injury hint stays, since it says that illness counts too. */}
              {(!cramped || kind === "injury") && (
                <Text variant={cramped ? "secondary" : "body"}>{hints[kind]()}</Text>
              )}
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
  tight: { gap: space.sm, padding: space.sm },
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
