import type { NavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { placeOf } from "@/navigation/place";
import { useWide } from "@/ui/use-wide";
import { features } from "./features";
import { Rail } from "./Rail";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

const sidePanes = features.flatMap((feature) => feature.sidePane ?? []);

export type DeskProps = {
  state: NavigationState;
  descriptors: Record<string, { options: { headerShown?: boolean } }>;
  children: ReactNode;
};

/** Puts the rail and a pane beside the screens in a wide window. The screens stay mounted when it is resized. */
export function Desk({ state, descriptors, children }: DeskProps): ReactNode {
  const place = placeOf(state);
  const { headerShown } = descriptors[state.routes[state.index]!.key]!.options;
  // Screens that draw their own bar, such as the emergency flow, have the whole window.
  const hasRail = useWide() && (place.inFront === "Tabs" || headerShown !== false);
  return (
    <View style={styles.desk}>
      {hasRail && <Rail place={place} />}
      {hasRail && (
        <ScreenErrorBoundary>
          {sidePanes.map((Pane, index) => (
            <Pane key={index} place={place} />
          ))}
        </ScreenErrorBoundary>
      )}
      <View role="main" style={styles.screens}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, flexDirection: "row" }, screens: { flex: 1 } });
