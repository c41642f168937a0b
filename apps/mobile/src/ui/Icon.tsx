import type AnyIcon from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { useColours } from "@/theme/theme";
import { type Tone, toneColours } from "./Text";

/** Import each one by itself: `import Phone from "lucide-react-native/icons/phone"`. */
export type Glyph = typeof AnyIcon;

type IconProps = { glyph: Glyph; size?: number; tone?: Tone };

// In a browser it goes straight to an <svg>, so it must be a plain object.
const keepsItsSize = { flexShrink: 0 };

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ glyph: Drawing, size = 20, tone = "body" }: IconProps): ReactNode {
  return <Drawing aria-hidden color={useColours()[toneColours[tone]]} size={size} style={keepsItsSize} />;
}
