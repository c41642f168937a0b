import type AnyIcon from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColours } from "../theme/theme";
import { type Tone, toneColours } from "./Text";

/** Import each one by itself: `import Phone from "lucide-react-native/icons/phone"`. */
export type Glyph = typeof AnyIcon;

type IconProps = { glyph: Glyph; size?: number; tone?: Tone };

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ glyph: Drawing, size = 20, tone = "body" }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColours()[toneColours[tone]]} size={size} />
    </View>
  );
}
