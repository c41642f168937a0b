import { SessionContext } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardRoot } from "@/device/controls/keyboard";
import { followLanguage, useShownLanguage } from "@/device/language/language";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { ToastHost } from "@/ui/toast";
import { CrampedProvider } from "@/ui/use-cramped";
import { AccountProvider } from "./AccountProvider";
import { Cover } from "./Cover";
import { OnlineProvider } from "./OnlineProvider";
import { RootScreen } from "./RootScreen";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { SetUpProvider } from "./SetUpProvider";
import { useRestoredSession } from "./use-restored-session";
import { DoubleTapShield } from "@/ui/double-tap";
import { WideProvider } from "@/ui/use-wide";

export function App(): ReactNode {
  const session = useRestoredSession();
  const language = useShownLanguage();
  useEffect(() => followLanguage(), []);

  return (
    <ThemeProvider>
      <CrampedProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardRoot>
            {session && language && (
              <SessionContext value={session}>
                <OnlineProvider>
                  <SetUpProvider>
                    <AccountProvider>
                      <ScreenErrorBoundary>
                        <WideProvider>
                          <RootScreen />
                        </WideProvider>
                      </ScreenErrorBoundary>
                    </AccountProvider>
                  </SetUpProvider>
                </OnlineProvider>
              </SessionContext>
            )}
            <Cover appIsReady={session !== null && language !== null} />
            <ToastHost />
            <DoubleTapShield />
          </KeyboardRoot>
        </SafeAreaProvider>
      </CrampedProvider>
    </ThemeProvider>
  );
}
