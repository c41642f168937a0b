import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radius = { field: 8, button: 10, card: 12, sheet: 16, capsule: 24, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const target = { normal: 48, emergency: 64 } as const;

/** The rail and the side panes of a wide window. */
export const paneWidth = { rail: 208, menu: 232, list: 320 } as const;

/** The title bar of each, level with the navigator's. */
export const barHeight = 64;

/** A screen keeps to a centred column, however much room it has. */
export const columnWidth = { normal: 640, wide: 960 } as const;

export const typeScale = {
  digits: { fontSize: 72, fontWeight: "800" },
  display: { fontSize: 30, fontWeight: "700" },
  title: { fontSize: 24, fontWeight: "700" },
  heading: { fontSize: 22, fontWeight: "700" },
  large: { fontSize: 18, fontWeight: "700" },
  subheading: { fontSize: 17, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  action: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  message: { fontSize: 15, lineHeight: 21 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16 },
  capitals: { fontSize: 12, fontWeight: "600", letterSpacing: 0.5, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;
