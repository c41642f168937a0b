import { StatusBar } from "expo-status-bar";
import Siren from "lucide-react-native/icons/siren";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hapticPulse } from "@/device/media/haptics";
import { space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Column, Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { AppMark } from "@/widgets/AppMark";
import { t } from "@watch/shared/i18n/translate";

export const appName = (): string => t("Neighbourhood Watch");

type AppHeaderProps = {
  title?: string;
  /** Another screen is on top and controls the status bar. */
  covered?: boolean;
  /** Beside the title. */
  corner?: ReactNode;
  children: ReactNode;
};

/** The dark header of every tab. It is also drawn before the session and the navigator exist, so it uses neither. */
export function AppHeader({ title, covered, corner, children }: AppHeaderProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const cramped = useCramped();

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {!covered && <StatusBar style="light" />}
      <Column style={styles.content}>
        <Row gap={cramped ? "none" : "sm"} style={styles.titleRow}>
          {!cramped && <AppMark size={32} />}
          <Row grow>
            <Text
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              role="heading"
              tone="onHeader"
              variant={cramped ? "action" : "large"}
            >
              {title}
            </Text>
          </Row>
          {corner}
        </Row>
        {children}
      </Column>
    </View>
  );
}

export function EmergencyButton({ onPress }: { onPress: () => void }): ReactNode {
  function press(): void {
    hapticPulse();
    onPress();
  }

  return <Button icon={Siren} kind="emergency" label={t("Emergency")} onPress={press} size="large" />;
}

const useStyles = themedStyles((colours) => ({
  header: { backgroundColor: colours.header },
  content: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.md, paddingHorizontal: space.lg },
  titleRow: { minHeight: target.normal },
}));
