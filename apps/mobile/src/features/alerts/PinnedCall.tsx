import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../theme/scales";
import { themedStyles } from "../../theme/theme";
import { Column } from "../../ui/Stack";
import { useCramped } from "../../ui/use-cramped";
import { Call112 } from "../../widgets/Call112";

/** Call 112 at the foot of an alert, however far its page is scrolled. */
export function PinnedCall(call: { practice: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <Column style={styles.call}>
        <Call112 {...call} brief={useCramped()} />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  foot: { backgroundColor: colours.page, borderTopWidth: 1, borderColor: colours.line },
  call: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
