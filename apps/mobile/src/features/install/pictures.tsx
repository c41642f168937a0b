// Drawings of a browser's own controls, with a ring around the one to tap.
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { AppMark } from "@/widgets/AppMark";

const APP_ICON_SIZE = 44;

export function AddressBarPicture({ host, button }: { host: string; button: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.frame}>
      <View style={styles.address}>
        <Text centred numberOfLines={1} tone="muted" variant="secondary">
          {host}
        </Text>
      </View>
      <View style={styles.ringed}>
        <Icon glyph={button} size={24} tone="blue" />
      </View>
    </Row>
  );
}

export function MenuPicture({ label, icon }: { label: string; icon: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <Stack aria-hidden gap="sm" style={styles.frame}>
      <View style={styles.otherItem} />
      <Row style={styles.ringed}>
        <Icon glyph={icon} tone="blue" />
        <Text tone="strong">{label}</Text>
      </Row>
      <View style={styles.otherItem} />
    </Stack>
  );
}

export function HomeScreenPicture(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden centred gap="lg" style={styles.frame}>
      <View style={styles.otherApp} />
      <View style={styles.ringed}>
        <AppMark size={APP_ICON_SIZE} />
      </View>
      <View style={styles.otherApp} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { padding: space.md, borderRadius: radius.card, backgroundColor: colours.tile, overflow: "hidden" },
  address: { flex: 1, padding: space.md, borderRadius: radius.round, backgroundColor: colours.page },
  ringed: {
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colours.blueText,
    backgroundColor: colours.selected,
  },
  otherItem: {
    width: "45%",
    height: space.sm,
    marginLeft: space.md,
    borderRadius: radius.round,
    backgroundColor: colours.avatarFill,
  },
  otherApp: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    borderRadius: radius.button,
    backgroundColor: colours.avatarFill,
  },
}));
