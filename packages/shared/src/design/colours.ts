const light = {
  page: "#ffffff",
  card: "#f9fafb",
  tile: "#f3f4f6",
  selected: "#eff6ff",
  textStrong: "#111827",
  textBody: "#374151",
  textMuted: "#626875",
  lineSoft: "#f3f4f6",
  line: "#e5e7eb",
  fieldEdge: "#8892a4",
  header: "#111827",
  headerText: "#ffffff",
  headerSelected: "#374151",
  blueFill: "#1264a3",
  blueText: "#1264a3",
  greenFill: "#007a5a",
  greenText: "#007a5a",
  /** Solid red means an emergency and nothing else. */
  emergencyFill: "#b91c1c",
  /** Labels on the blue, green and red fills. */
  onFill: "#ffffff",
  dangerFill: "#fef2f2",
  dangerLine: "#fecaca",
  dangerText: "#b91c1c",
  pinnedFill: "#fefce8",
  pinnedText: "#a16207",
  warningFill: "#f59e0b",
  warningText: "#000000",
  avatarFill: "#e5e7eb",
  scrim: "#00000080",
  /** The page of Night watch. */
  night: "#000000",
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  page: "#1a1d21",
  card: "#222529",
  tile: "#2c2f33",
  selected: "#1e3a5f",
  textStrong: "#e5e7eb",
  textBody: "#d1d5db",
  textMuted: "#a5acb7",
  lineSoft: "#2c2d30",
  line: "#374151",
  fieldEdge: "#5e6f8a",
  header: "#0d0f12",
  headerText: "#e5e7eb",
  headerSelected: "#2c2f33",
  blueFill: "#136bae",
  blueText: "#54abed",
  greenFill: "#007a5a",
  greenText: "#00aa7d",
  emergencyFill: "#dc2626",
  onFill: "#ffffff",
  dangerFill: "#450a0a",
  dangerLine: "#7f1d1d",
  dangerText: "#fca5a5",
  pinnedFill: "#2a251e",
  pinnedText: "#fbbf24",
  warningFill: "#f59e0b",
  warningText: "#000000",
  avatarFill: "#374151",
  scrim: "#000000b3",
  night: "#000000",
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
