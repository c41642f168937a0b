import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { requestEmergency, usePendingEmergency } from "@/navigation/pending-emergency";
import { useColours } from "@/theme/theme";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { Call112 } from "@/widgets/Call112";
import { appName, AppHeader, EmergencyButton } from "./AppHeader";

/** The first frame on a phone. It needs no session, storage or network. */
export function Cover({ appIsReady }: { appIsReady: boolean }): ReactNode {
  const [touched, setTouched] = useState(false);
  const emergencyPending = usePendingEmergency();
  const { page } = useColours();

  // Unmounting would cancel a press under way, so the cover is only transparent until the finger lifts.
  if (appIsReady && !touched) return null;
  return (
    <View
      onTouchCancel={() => setTouched(false)}
      onTouchEnd={() => setTouched(false)}
      onTouchStart={() => setTouched(true)}
      style={[StyleSheet.absoluteFill, { backgroundColor: page, opacity: appIsReady ? 0 : 1 }]}
      testID="cover"
    >
      <AppHeader title={appName()}>
        <EmergencyButton onPress={requestEmergency} />
      </AppHeader>
      <Screen centred>
        <Text aria-live="polite" centred>
          {emergencyPending ? t("Emergency opens in a moment. You can call 112 now.") : t("Opening the app…")}
        </Text>
        <Call112 />
      </Screen>
    </View>
  );
}
