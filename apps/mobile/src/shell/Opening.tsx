import { expectsSignedInApp } from "@watch/client-core/platform/session/session-hint";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { secureStorage } from "@/device/storage/secure-storage";
import { type EarlyProgress, useEarlyProgress } from "@/features/emergency/early/early-flow";
import { EarlyFlow } from "@/features/emergency/early/EarlyFlow";
import { useColours } from "@/theme/theme";
import { APP_NAME, Band, EmergencyButton } from "./Band";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";
import { SlowOpening } from "./SlowOpening";
import { useTouching } from "./use-touching";

/** A tab in the background draws no frame, and a keychain may be slow. Neither may hold up the start. */
const DRAWN_AT_THE_LATEST_MS = 500;
const SLOW_AFTER_MS = 1000;
/** A resting thumb, or impatient tapping, must not keep the app away. */
const WAITS_FOR_FINGER_MS = 2000;

type OpeningProps = { appIsReady: boolean; onDrawn: () => void; onOver: () => void };

/** Covers the app while it starts: the Emergency button if someone is signed in, and 112 if it takes long. */
export function Opening({ appIsReady, onDrawn, onOver }: OpeningProps): ReactNode {
  const [signedIn, setSignedIn] = useState(false);
  const [slow, setSlow] = useState(false);
  const [progress, setProgress] = useState<EarlyProgress | null>(null);
  const [touching, watchTouches] = useTouching();
  const { page } = useColours();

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

  useLayoutEffect(() => {
    function handOver(): void {
      useEarlyProgress.setState(progress, true);
      onOver();
    }
    if (!appIsReady) return;
    // A press is lost if its button is replaced under the finger.
    if (!touching) return handOver();
    const timer = setTimeout(handOver, WAITS_FOR_FINGER_MS);
    return () => clearTimeout(timer);
  }, [appIsReady, touching, progress, onOver]);

  return (
    <View {...watchTouches} style={[StyleSheet.absoluteFill, { backgroundColor: page }]} testID="opening">
      {progress ? (
        <ScreenErrorBoundary>
          <EarlyFlow onProgress={setProgress} progress={progress} />
        </ScreenErrorBoundary>
      ) : (
        <>
          {signedIn && (
            <Band title={APP_NAME}>
              <EmergencyButton onPress={() => setProgress({ kind: null })} />
            </Band>
          )}
          {slow && <SlowOpening />}
        </>
      )}
    </View>
  );
}
