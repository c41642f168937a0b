import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMe } from "@watch/client-core/queries/me";
import { StatusBar } from "expo-status-bar";
import Siren from "lucide-react-native/icons/siren";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { knock } from "../device/haptics";
import { space } from "../theme/scales";
import { themedStyles } from "../theme/theme";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useCramped } from "../ui/use-cramped";
import { AppMark } from "../widgets/AppMark";
import { DemoMark } from "../widgets/DemoMark";

/** The dark header of every tab. The Emergency button depends on no request. */
export function Band({ title }: { title?: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const cramped = useCramped();
  const me = useMe().data;

  function startEmergency(): void {
    knock();
    navigation.navigate("Emergency");
  }

  return (
    <View style={[styles.band, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <Column style={styles.content}>
        <Row>
          {!cramped && <AppMark size={32} />}
          <Row grow>
            <Text maxFontSizeMultiplier={1.3} numberOfLines={1} role="heading" tone="onBand" variant="large">
              {title}
            </Text>
          </Row>
          <DemoMark />
          <Touchable
            aria-label="Settings"
            onPress={() => navigation.navigate("Settings")}
            role="button"
            style={styles.me}
          >
            <Avatar
              blue

              name={me?.displayName ?? ""}
              photoUrl={me?.photoUrl}
              shape="round"
              size={32}
            />
          </Touchable>
        </Row>
        <Button icon={Siren} kind="emergency" label="Emergency" onPress={startEmergency} size="large" />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  band: { backgroundColor: colours.band },
  content: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.md, paddingHorizontal: space.lg },
  me: { alignItems: "center", justifyContent: "center", marginRight: -space.sm },
}));
