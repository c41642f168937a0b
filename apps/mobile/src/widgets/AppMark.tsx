import type { ReactNode } from "react";
import { Image, View } from "react-native";
import mark from "@assets/favicon.png";

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image accessibilityLabel="" source={mark} style={{ width: size, height: size }} />
    </View>
  );
}
