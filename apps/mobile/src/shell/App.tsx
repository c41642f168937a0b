import { SessionContext } from "@watch/client-core/session/hooks";
import { type Session, startSession } from "@watch/client-core/session/session";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { Appearance, Platform, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { watchAppState } from "../device/app-state";
import { builtInServerUrl } from "../device/built-in-server";
import { watchConnectivity } from "../device/connectivity";
import { KeyboardRoot } from "../device/keyboard";
import { photoStore } from "../device/photo-store";
import { randomId } from "../device/random-id";
import { secureStorage } from "../device/secure-storage";
import { storage } from "../device/storage";
import { useColours, useScheme, useThemeChoice } from "../theme/theme";
import { ToastHost } from "../ui/toast";
import { OnlineContext } from "./ConnectionStrip";
import { Fence } from "./Fence";
import { followLinks } from "./pending-link";
import { Stages } from "./Stages";

/** Has the session try again whenever the network or the person comes back. Returns whether there is a network. */
function useWakeUps(session: Session): boolean {
  const [online, setOnline] = useState(true);

  useEffect(() => watchAppState((inFront) => inFront && session.wake()), [session]);
  useEffect(() => {
    let wasOnline = true;
    return watchConnectivity((isOnline) => {
      if (isOnline && !wasOnline) session.wake();
      wasOnline = isOnline;
      setOnline(isOnline);
    });
  }, [session]);

  return online;
}

export function App(): ReactNode {
  const [session] = useState(() =>
    startSession({ storage, vault: secureStorage, photos: photoStore, newId: randomId }, builtInServerUrl()),
  );
  const online = useWakeUps(session);
  const themeChoice = useThemeChoice((state) => state.choice);

  useEffect(() => () => session.stop(), [session]);
  useEffect(() => followLinks(), []);
  useEffect(() => {
    // The system's own parts, such as pickers and Android's navigation bar, follow the choice too.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(themeChoice === "system" ? "unspecified" : themeChoice);
  }, [themeChoice]);

  return (
    <View style={{ flex: 1, backgroundColor: useColours().page }}>
      <StatusBar style={useScheme() === "dark" ? "light" : "dark"} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <SessionContext value={session}>
            <OnlineContext value={online}>
              <Fence>
                <Stages />
              </Fence>
            </OnlineContext>
          </SessionContext>
          <ToastHost />
        </KeyboardRoot>
      </SafeAreaProvider>
    </View>
  );
}
