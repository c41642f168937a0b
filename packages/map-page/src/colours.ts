import { palettes } from "@watch/shared/design/colours";
import { paletteFor } from "./street-style";

/** Sets the variables that page.css uses. */
export function applyColours(dark: boolean): void {
  const app = dark ? palettes.dark : palettes.light;
  const { land, water } = paletteFor(dark);
  const variables = {
    land,
    sea: water,
    border: app.fieldEdge,
    panel: app.page,
    text: app.textStrong,
    report: app.blueFill,
    alert: app.emergencyFill,
    ended: palettes.light.textMuted,
    "on-pin": app.onFill,
  };
  for (const [name, colour] of Object.entries(variables))
    document.body.style.setProperty(`--${name}`, colour);
}
