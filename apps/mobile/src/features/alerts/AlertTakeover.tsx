import { occurrenceOf } from "@watch/client-core/features/alerts/merge";
import { takeoverOf, useTakeover } from "@watch/client-core/features/alerts/takeover";
import { useMayBeHiding, useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { doorWords } from "@watch/shared/rules/home";
import { type ReactNode, useCallback, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { themedStyles } from "@/theme/theme";
import { Overlay } from "@/ui/Overlay";
import { Screen } from "@/ui/Screen";
import { TapGuard } from "@/ui/TapGuard";
import { Text } from "@/ui/Text";
import { headlineOf } from "@watch/shared/rules/alert-display";
import { useSiren } from "@/widgets/alerts/use-siren";
import { Call112 } from "@/widgets/Call112";
import { AlertDetails } from "./AlertDetails";
import { TakeoverBar } from "./TakeoverBar";

/** A phone in an empty flat should not ring all night. The alert stays on its screen. */
const RING_FOR_MS = 5 * 60_000;

type CoverProps = { front: AlertView; stack: AlertView[]; ringing: boolean };

function Cover({ front, stack, ringing }: CoverProps): ReactNode {
  const styles = useStyles();
  const spoken = [headlineOf(front), front.status === "active" && doorWords(front)]
    .filter(Boolean)
    .join(". ");

  useEffect(() => announce(spoken), [spoken]);

  return (
    <View style={styles.cover}>
      <TakeoverBar behind={stack.slice(1)} front={front} ringing={ringing} />
      {/* The alerts behind stay mounted, so that a half-written reply survives. */}
      {stack.map((alert) => (
        <View key={alert.id} style={alert === front ? styles.fill : styles.behind}>
          <ErrorBoundary
            fallback={
              <Screen>
                <Text variant="title">{headlineOf(alert)}</Text>
                <Call112 practice={alert.drill} />
              </Screen>
            }
          >
            <AlertDetails alert={alert} />
          </ErrorBoundary>
        </View>
      ))}
      {/* A tap meant for the screen underneath must not answer, dial or close. */}
      <TapGuard key={front.id} />
    </View>
  );
}

/** Covers the app with a neighbour's alert and rings, unless this person is in trouble themselves. */
export function AlertTakeover(): ReactNode {
  const takeover = takeoverOf(useAccount());
  const { stack, ringing } = useTakeover();
  const ownFlowOpen = useOwnFlowOpen();
  const silent = useMayBeHiding() || ownFlowOpen;
  const [front] = stack;
  const frontId = front?.id;
  const close = useCallback(() => frontId && takeover.close(frontId), [takeover, frontId]);
  useSiren(
    ringing && !silent ? occurrenceOf(ringing) : undefined,
    ringing?.drill ? "drill" : "emergency",
    RING_FOR_MS,
  );

  if (!front || ownFlowOpen) return null;
  return (
    <Overlay label={headlineOf(front)} onDismiss={close} urgent>
      <Cover front={front} ringing={ringing !== undefined && !silent} stack={stack} />
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  behind: { display: "none" },
}));
