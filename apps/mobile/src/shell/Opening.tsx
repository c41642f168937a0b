import { expectsSignedInApp } from "@watch/client-core/session/vault-glance";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { secureStorage } from "../device/secure-storage";
import { Stack } from "../ui/Stack";
import { APP_NAME, Band, EmergencyButton } from "./Band";
import { noteEarlyTap } from "./early-tap";
import { SlowOpening } from "./SlowOpening";

/** A tab in the background draws no frame, and a keychain may be slow. Neither may hold up the start. */
const DRAWN_AT_THE_LATEST_MS = 500;
const SLOW_AFTER_MS = 1000;

/** What shows until the session is back: the Emergency button if someone is signed in, and 112 if it takes long. */
export function Opening({ onDrawn }: { onDrawn: () => void }): ReactNode {
  const [signedIn, setSignedIn] = useState(false);
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    void expectsSignedInApp(secureStorage).then((expected) => (expected ? setSignedIn(true) : onDrawn()));
    const timers = [
      setTimeout(onDrawn, DRAWN_AT_THE_LATEST_MS),
      setTimeout(() => setSlow(true), SLOW_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [onDrawn]);

  useEffect(() => {
    if (signedIn) requestAnimationFrame(onDrawn);
  }, [signedIn, onDrawn]);

  return (
    <Stack gap="none" grow testID="opening">
      {signedIn && (
        <Band title={APP_NAME}>
          {/* The touch itself counts, since the tabs' own button may take this one's place before the finger lifts. */}
          <View onPointerDown={noteEarlyTap} onTouchStart={noteEarlyTap}>
            <EmergencyButton onPress={noteEarlyTap} />
          </View>
        </Band>
      )}
      {slow && <SlowOpening />}
    </Stack>
  );
}
